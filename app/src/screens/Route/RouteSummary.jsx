import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Text } from '../../components/atoms/Text';
import { Notice } from '../../components/molecules/Notice';
import { joinFacts } from '../../core/format.js';
import { t } from '../../core/i18n.js';
import { TOUCH_TARGET, colors, space } from '../../core/theme.js';
import { layout } from '../../styles/layout.js';
import { describeDrive } from './describeDrive.js';

export function RouteSummary({ plan }) {
  const { stops, here, totalMeters, totalSeconds } = plan;
  if (stops.length === 0) return null;

  const count = stops.filter(({ attempted }) => !attempted).length;
  const left = t(count < stops.length ? 'route.stopsLeft' : 'route.stops', { count });
  const drive = describeDrive({ metres: totalMeters, seconds: totalSeconds });
  const basis = here
    ? 'route.fromHere'
    : plan.awaitsPosition
      ? 'map.locating'
      : 'route.withoutHere';
  return (
    <View style={styles.summary}>
      <Text variant="title" color="primary" aria-live="polite">
        {count > 0 ? joinFacts(left, ...drive) : t('route.allAttempted')}
      </Text>
      {count > 0 && (
        <View style={[layout.wrap, styles.basis]}>
          <Text variant="detail" color="secondary" style={styles.words}>
            {t(basis)}
          </Text>
          {plan.canOptimise && (
            <Button mode="text" label={t('route.optimise')} onPress={plan.optimise} />
          )}
        </View>
      )}
      {count > 0 && !here && !plan.awaitsPosition && (
        <Notice
          icon="crosshairs-gps"
          text={t('route.noLocation')}
          action={{ label: t('route.useLocation'), busy: plan.locating, onPress: plan.locate }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.md, paddingBottom: space.sm, backgroundColor: colors.groupedPage },
  // As tall without its button, so that the stops do not jump after a drag.
  basis: { minHeight: TOUCH_TARGET, alignContent: 'center', marginTop: -space.xs },
  words: { flexGrow: 1, flexBasis: 150 },
});
