import { ConfirmDialog } from '../../components/molecules/ConfirmDialog';
import { t } from '../../core/i18n.js';
import { useSession } from '../../hooks/useSession.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';

export function SignOutDialog({ onDismiss }) {
  const { signOut } = useSession();
  const { unsentCount } = useSyncStatus();
  const unsent = unsentCount > 0 && t('signOut.unsent', { count: unsentCount });
  return (
    <ConfirmDialog
      title={t('signOut.title')}
      message={[unsent, t('signOut.clears')].filter(Boolean).join(' ')}
      onDismiss={onDismiss}
      actions={[
        { label: t('signOut.button'), danger: unsentCount > 0, onPress: () => signOut() },
        { label: t('action.cancel'), onPress: onDismiss },
      ]}
    />
  );
}
