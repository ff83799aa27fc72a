import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, colors, radius } from '../../core/theme.js';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

/** Switches between `options`, each `{ value, label, icon }`. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  return (
    <View role="tablist" aria-label={label} style={[styles.control, style]}>
      {options.map((option, index) => {
        const selected = option.value === value;
        const ink = selected ? 'onPrimary' : 'primary';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={selected}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View
              style={[
                styles.segment,
                index === 0 && styles.first,
                index === options.length - 1 && styles.last,
                selected && styles.selected,
              ]}
            >
              <Icon name={option.icon} color={ink} size={18} />
              <Text weight="medium" color={ink} maxFontSizeMultiplier={1.5}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row' },
  target: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  segment: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.primary,
  },
  first: { borderLeftWidth: 1, borderTopLeftRadius: radius.md, borderBottomLeftRadius: radius.md },
  last: { borderTopRightRadius: radius.md, borderBottomRightRadius: radius.md },
  selected: { backgroundColor: colors.primary },
});
