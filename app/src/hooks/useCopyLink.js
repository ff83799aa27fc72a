import { setStringAsync } from 'expo-clipboard';
import { t } from '../core/i18n.js';
import { showErrorToast, showToast } from '../core/toast.js';

export const useCopyLink = (url) => async () => {
  const copied = await setStringAsync(url).catch(() => false);
  if (copied) showToast(t('link.copied'));
  else showErrorToast(t('link.notCopied'));
};
