import AsyncStorage from '@react-native-async-storage/async-storage';

export const keyValue = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, text) => AsyncStorage.setItem(key, text),
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
