import { Pressable, StyleSheet, View } from 'react-native';
import { ChoiceRow } from '../../../components/molecules/ChoiceRow';
import { t } from '../../../core/i18n.js';
import { colors, radius, shadows, space } from '../../../core/theme.js';

const SORTS = ['due', 'nearest'];

/** Drops down over the list. Paper's Menu is unreliable on phones. */
export function SortMenu({ sort, onChoose, onDismiss }) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={onDismiss}
      />
      <View role="radiogroup" aria-label={t('jobs.sort.title')} style={styles.menu}>
        {SORTS.map((option) => (
          <ChoiceRow
            key={option}
            role="radio"
            label={t(`jobs.sort.${option}`)}
            checked={option === sort}
            onPress={() => onChoose(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    width: 220,
    alignSelf: 'flex-end',
    marginTop: space.xs,
    marginRight: space.md,
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.page,
    boxShadow: shadows.raised,
  },
});
