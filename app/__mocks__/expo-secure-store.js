const VALID_KEY = /^[\w.-]+$/;
const MAX_VALUE_LENGTH = 2048;

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

const entries = new Map();

/** While `locked`, an entry written with the default accessibility can't be read, as on iOS. */
export const fakeSecureStore = {
  entries,
  locked: false,
  reset() {
    entries.clear();
    fakeSecureStore.locked = false;
  },
};

function checked(key) {
  if (!VALID_KEY.test(key)) throw new Error('Invalid key provided to SecureStore');
  return key;
}

export async function getItemAsync(key) {
  const entry = entries.get(checked(key));
  if (entry && fakeSecureStore.locked && entry.access !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
    throw new Error('User interaction is not allowed');
  }
  return entry?.value ?? null;
}

export async function setItemAsync(key, value, { keychainAccessible } = {}) {
  if (typeof value !== 'string' || value.length > MAX_VALUE_LENGTH) {
    throw new Error('Invalid value provided to SecureStore');
  }
  entries.set(checked(key), { value, access: keychainAccessible });
}

export async function deleteItemAsync(key) {
  entries.delete(checked(key));
}
