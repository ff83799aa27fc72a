import { currentAccount } from '../store/runtime.js';
import { useSaveToDevice } from './useSaveToDevice.js';

/** A function that saves a zip of the photos and facts of an attempt that this phone holds. */
export function useExportAttempt() {
  const { save } = useSaveToDevice();
  return (attemptId) => save(() => currentAccount().queue.exportAttempt(attemptId));
}
