import { Buffer } from 'node:buffer';

const MB = 1024 * 1024;
const DEFAULT_CAPACITY = 6 * MB;
const MAX_READABLE_ROW = 2 * MB;

const rows = new Map();
let usedBytes = 0;

/** Android's limits: a cap on the whole database, and rows that can be written but not read. */
export const fakeAsyncStorage = {
  rows,
  capacityBytes: DEFAULT_CAPACITY,
  usedBytes: () => usedBytes,
  /** Also what Android does by itself after one failed open. */
  reset() {
    rows.clear();
    usedBytes = 0;
    fakeAsyncStorage.capacityBytes = DEFAULT_CAPACITY;
  },
};

const sizeOf = (key, value) => (value === undefined ? 0 : Buffer.byteLength(key + value));

export default {
  async getItem(key) {
    if (sizeOf(key, rows.get(key)) > MAX_READABLE_ROW) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return rows.get(key) ?? null;
  },
  async setItem(key, value) {
    if (typeof value !== 'string') throw new Error('[AsyncStorage] The value must be a string');
    const growth = sizeOf(key, value) - sizeOf(key, rows.get(key));
    if (growth > 0 && usedBytes + growth > fakeAsyncStorage.capacityBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    rows.set(key, value);
    usedBytes += growth;
  },
  async multiRemove(keys) {
    if (keys.length === 0) throw new Error('Invalid key');
    for (const key of keys) {
      usedBytes -= sizeOf(key, rows.get(key));
      rows.delete(key);
    }
  },
  getAllKeys: async () => [...rows.keys()],
};
