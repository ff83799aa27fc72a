import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/atoms/IconButton';
import { Text } from '../../../components/atoms/Text';
import { t } from '../../../core/i18n.js';
import { colors, radius } from '../../../core/theme.js';
import { layout } from '../../../styles/layout.js';

export function FilterButton({ count, onPress }) {
  return (
    <View>
      <IconButton
        icon="filter-variant"
        label={t('filters.title')}
        accessibilityHint={count > 0 ? t('filters.active', { count }) : undefined}
        onPress={onPress}
      />
      {count > 0 && (
        <View aria-hidden testID="filter-badge" style={[layout.centered, styles.badge]}>
          <Text variant="caption" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    pointerEvents: 'none',
    top: 2,
    right: 2,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
});
