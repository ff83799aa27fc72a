import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/atoms/IconButton';
import { t } from '../../../core/i18n.js';
import { TOUCH_TARGET, colors, radius, shadows, space } from '../../../core/theme.js';
import { layout } from '../../../styles/layout.js';

/** How far down the map the buttons reach. */
export const CONTROLS_HEIGHT = space.md + 2 * TOUCH_TARGET + 10;

export function MapControls({ denied, locating, onFit, onLocate }) {
  return (
    <View style={styles.controls}>
      <IconButton
        icon="fit-to-screen-outline"
        label={t('map.fit')}
        style={styles.control}
        onPress={onFit}
      />
      {locating ? (
        <View style={[layout.centered, styles.control]}>
          <ActivityIndicator aria-label={t('map.locating')} color={colors.primary} />
        </View>
      ) : (
        <IconButton
          icon={denied ? 'crosshairs-off' : 'crosshairs-gps'}
          label={t('map.locate')}
          style={styles.control}
          onPress={onLocate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: space.md, right: space.md, gap: 10 },
  control: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.md,
    backgroundColor: colors.page,
    boxShadow: shadows.raised,
  },
});
