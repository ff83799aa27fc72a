import { Chip } from '../../../components/atoms/Chip';
import { t } from '../../../core/i18n.js';

export function RemovableChip({ label, onRemove }) {
  return (
    <Chip
      filled
      label={label}
      aria-label={t('filters.remove', { label })}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}
