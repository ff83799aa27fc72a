import { Button } from '../../components/atoms/Button';
import { describeError } from '../../core/format.js';
import { t } from '../../core/i18n.js';
import { showErrorToast } from '../../core/toast.js';
import { useSession } from '../../hooks/useSession.js';
import { AuthLayout } from './AuthLayout';
import { KeptAttempts } from './KeptAttempts';

export function NoAccessScreen() {
  const { refreshUser, signOut } = useSession();
  const checkAgain = () => refreshUser().catch((error) => showErrorToast(describeError(error)));
  return (
    <AuthLayout heading={t('noAccess.heading')} lead={t('noAccess.lead')}>
      <KeptAttempts />
      <Button label={t('noAccess.checkAgain')} onPress={checkAgain} />
      <Button mode="outlined" label={t('signOut.button')} onPress={() => signOut()} />
    </AuthLayout>
  );
}
