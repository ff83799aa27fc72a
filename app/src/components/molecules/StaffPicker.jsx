import { t } from '../../core/i18n.js';
import { SelectField } from './SelectField';

/** Chooses an assignee, with the user first. With `allowNobody`, null is a choice too. */
export function StaffPicker({ user, staff, allowNobody, ...props }) {
  const options = [
    { value: user.id, label: t('assign.me', { name: user.displayName }), detail: user.email },
    ...staff
      .filter(({ id }) => id !== user.id)
      .map(({ id, displayName, email }) => ({ value: id, label: displayName, detail: email })),
    ...(allowNobody ? [{ value: null, label: t('assign.nobody') }] : []),
  ];
  return <SelectField label={t('assign.label')} options={options} {...props} />;
}
