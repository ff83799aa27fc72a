import { countFilters, NO_FILTERS } from '../../../../../domain/filters/filters.js';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { Notice } from '../../../components/molecules/Notice';
import { t } from '../../../core/i18n.js';
import { space } from '../../../core/theme.js';

function wording(searching, filtering, suggested) {
  if (!searching) return { hint: 'filtersHint', clear: 'clearFilters' };
  if (filtering) return { hint: suggested ? 'suggestedHint' : 'bothHint', clear: 'clearBoth' };
  return { hint: suggested ? 'suggestedHint' : 'searchHint', clear: 'showAll' };
}

/** Says that nothing matches, with one tap to clear. It is `brief` above close matches. */
export function NoMatches({ search: { text, filters, setText, setFilters }, suggested, brief }) {
  const searched = text.trim();
  const { hint, clear } = wording(searched !== '', countFilters(filters) > 0, suggested);
  const title = t(searched ? 'jobs.empty.noMatchesFor' : 'jobs.empty.noMatches', {
    text: searched,
  });
  const action = {
    label: t(`jobs.empty.${clear}`),
    onPress() {
      setText('');
      setFilters(NO_FILTERS);
    },
  };

  return brief ? (
    <Notice icon="magnify" text={title} action={action} style={BRIEF} />
  ) : (
    <EmptyState icon="magnify" title={title} hint={t(`jobs.empty.${hint}`)} action={action} />
  );
}

const BRIEF = { marginHorizontal: space.md, marginBottom: space.sm };
