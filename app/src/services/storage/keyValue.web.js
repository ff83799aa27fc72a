import { createStore, delMany, get, keys, set } from 'idb-keyval';

const store = createStore('psj-values', 'values');

export const keyValue = {
  get: async (key) => (await get(key, store)) ?? null,
  set: (key, text) => set(key, text, store),
  remove: (doomed) => delMany(doomed, store),
  keys: async (prefix) => (await keys(store)).filter((key) => key.startsWith(prefix)),
};
