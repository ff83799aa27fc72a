import { create } from 'zustand';
import { ignoreFailure } from '../services/storage/accountStorage.js';
import { currentAccount, onAccountChange } from './runtime.js';

const KEY = 'photoQuality';

/** The JPEG quality that each choice starts from. Every photo stays within the size limits. */
export const JPEG_QUALITY = { low: 0.5, standard: 0.75, high: 0.9 };

export const usePhotoQualityStore = create(() => ({ quality: 'standard' }));

async function load(account) {
  usePhotoQualityStore.setState(usePhotoQualityStore.getInitialState());
  const quality = await account?.kept.getJson(KEY).catch(ignoreFailure);
  if (quality in JPEG_QUALITY && account === currentAccount()) {
    usePhotoQualityStore.setState({ quality });
  }
}

let loading;
onAccountChange((account) => {
  loading = load(account);
});

export async function jpegQuality() {
  await loading;
  return JPEG_QUALITY[usePhotoQualityStore.getState().quality];
}

export function setQuality(quality) {
  usePhotoQualityStore.setState({ quality });
  return currentAccount().kept.setJson(KEY, quality).catch(ignoreFailure);
}
