import { ConfirmDialog } from '../../../components/molecules/ConfirmDialog';
import { t } from '../../../core/i18n.js';
import { startTime } from '../wording.js';

/** Confirms the time of an attempt whose first photo is ten minutes old or more. */
export function LateSaveDialog({ photos, onConfirm, onStartNew, onDismiss }) {
  const time = startTime(photos);
  const actions = [
    { label: t('record.late.confirm', { time }), onPress: onConfirm },
    { label: t('record.startNew'), onPress: onStartNew },
    { label: t('action.cancel'), mode: 'text', onPress: onDismiss },
  ];
  return (
    <ConfirmDialog
      title={t('record.late.title', { time })}
      message={t('record.late.message')}
      actions={actions.filter(({ onPress }) => onPress)}
      onDismiss={onDismiss}
    />
  );
}
