import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { countFilters } from '../../../../domain/filters/filters.js';
import { Notice } from '../../components/molecules/Notice';
import { t } from '../../core/i18n.js';
import { space } from '../../core/theme.js';
import { useHeld } from '../../hooks/useHeld.js';
import { useHere } from '../../hooks/useHere.js';
import { useJobResults } from '../../hooks/useJobResults.js';
import { useOpening } from '../../hooks/useOpening.js';
import { useToday } from '../../hooks/useToday.js';
import { layout } from '../../styles/layout.js';
import { ChipRow } from './controls/ChipRow';
import { CountLine, CountLineLink } from './controls/CountLine';
import { NotOnMapLink } from './controls/NotOnMapLink';
import { SortMenu } from './controls/SortMenu';
import { ListPane } from './list/ListPane';
import { Pane } from './Pane';
import { useCardProps } from './useCardProps.js';

/** One result, as chips, a count, and a list or a map. */
export function JobResults({ search, focused, navigation }) {
  const { text, filters, view, sort } = search;
  const today = useToday();
  const { here, denied, locate } = useHere();
  const [sortMenuOpen, setSortMenuOpen] = useState(false);
  const card = useCardProps(navigation, today);

  const query = { text, filters, today, nearestTo: sort === 'nearest' ? here : null };
  const found = useJobResults({ ...query, live: focused });
  const result = useOpening(found, query);
  const resultKey = JSON.stringify([result?.words, filters]);

  // With nothing to pin, the list's side explains why.
  const showsMap = view === 'map' && found?.count > 0;
  const mapped = useHeld(
    useMemo(() => ({ jobs: found?.jobs, filters, resultKey }), [found, filters, resultKey]),
    showsMap,
  );

  function chooseSort(chosen) {
    setSortMenuOpen(false);
    search.setSort(chosen);
    if (chosen === 'nearest') locate();
  }

  const sortLabel = t(`jobs.sort.${sort}`);
  const showsSort = view === 'list' && result?.count > 0;

  return (
    <>
      {result?.total !== 0 && (
        <>
          <ChipRow search={search} result={result} today={today} />
          <CountLine
            result={result}
            narrowed={result?.words.length > 0 || countFilters(filters) > 0}
          >
            {showsSort && (
              <CountLineLink
                label={sortLabel}
                icon="menu-down"
                aria-label={t('jobs.sort.button', { order: sortLabel })}
                aria-expanded={sortMenuOpen}
                onPress={() => setSortMenuOpen(!sortMenuOpen)}
              />
            )}
            {showsMap && (
              <NotOnMapLink {...mapped} onPress={() => navigation.navigate('NotOnMap')} />
            )}
          </CountLine>
        </>
      )}
      {showsSort && sort === 'nearest' && !here && (
        <Notice
          icon="crosshairs-gps"
          text={t(denied ? 'jobs.sort.denied' : 'jobs.sort.locating')}
          action={{ label: t('action.retry'), onPress: () => locate() }}
          style={styles.notice}
        />
      )}
      <View style={layout.fill}>
        <Pane shown={!showsMap}>
          <ListPane
            result={view === 'map' ? found : result}
            resultKey={JSON.stringify([resultKey, query.nearestTo])}
            search={search}
            card={{ ...card, here, filters }}
          />
        </Pane>
        {showsSort && sortMenuOpen && (
          <SortMenu sort={sort} onChoose={chooseSort} onDismiss={() => setSortMenuOpen(false)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.md, marginBottom: space.xs },
});
