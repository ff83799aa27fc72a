import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Text } from '../../components/atoms/Text';
import { Notice } from '../../components/molecules/Notice';
import { t } from '../../core/i18n.js';
import { colors, space } from '../../core/theme.js';
import { describeDrive } from './describeDrive.js';

export function RouteSummary({ plan }) {
  const { stops, here, totalMeters, totalSeconds } = plan;
  if (stops.length === 0) return null;

  const count = stops.filter(({ attempted }) => !attempted).length;
  const left = t(count < stops.length ? 'route.stopsLeft' : 'route.stops', { count });
  const drive = describeDrive({ metres: totalMeters, seconds: totalSeconds });
  return (
    <View style={styles.summary}>
      <View aria-live="polite">
        <Text variant="title" color="primary">
          {count > 0 ? `${left} · ${drive}` : t('route.allAttempted')}
        </Text>
        {count > 0 && (
          <Text variant="detail" color="secondary">
            {t(here ? 'route.fromHere' : 'route.withoutHere')}
          </Text>
        )}
      </View>
      {count > 0 && !here && (
        <Notice
          icon="crosshairs-gps"
          text={t('route.noLocation')}
          action={{ label: t('route.useLocation'), busy: plan.locating, onPress: plan.locate }}
        />
      )}
      {plan.canOptimise && (
        <Button
          mode="outlined"
          icon="map-marker-path"
          label={t('route.optimise')}
          onPress={plan.optimise}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm, padding: space.md, backgroundColor: colors.groupedPage },
});
