import * as SecureStore from 'expo-secure-store';

const KEY = 'psj.session';

// The iOS default can't be read while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secret = {
  get: () => SecureStore.getItemAsync(KEY, OPTIONS),
  set: (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
