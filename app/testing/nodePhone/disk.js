import { MissingFileError } from '../../src/services/storage/errors.js';

/** The storage adapters over memory. Values and files share `capacity`, as on a phone. */
export function createDisk() {
  const values = new Map();
  const blobs = new Map();
  const secrets = new Map();
  const under = (folder) => [...blobs.keys()].filter((name) => name.startsWith(`${folder}/`));

  const usedBytes = () =>
    [...values.values(), ...blobs.values()].reduce((sum, { length }) => sum + length, 0);

  function put(map, name, content) {
    const growth = content.length - (map.get(name)?.length ?? 0);
    if (disk.capacity < Infinity && growth > 0 && usedBytes() + growth > disk.capacity) {
      throw new Error('No space left on device');
    }
    map.set(name, content);
    disk.writtenBytes += content.length;
  }

  function existing(name) {
    if (!blobs.has(name)) throw new MissingFileError();
    return blobs.get(name);
  }

  const disk = {
    values,
    blobs,
    usedBytes,
    capacity: Infinity,
    writtenBytes: 0,
    keyValue: {
      get: async (key) => values.get(key) ?? null,
      set: async (key, text) => put(values, key, text),
      remove: async (keys) => keys.forEach((key) => values.delete(key)),
      keys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    },
    secret: {
      get: async () => secrets.get('session') ?? null,
      set: async (text) => void secrets.set('session', text),
      remove: async () => void secrets.clear(),
    },
    files: {
      write: async (name, bytes) => put(blobs, name, new Uint8Array(bytes)),
      read: async (name) => existing(name),
      size: async (name) => blobs.get(name)?.length ?? null,
      list: async (folder) => [
        ...new Set(under(folder).map((name) => name.slice(folder.length + 1).split('/')[0])),
      ],
      remove: async (name) => [name, ...under(name)].forEach((other) => blobs.delete(other)),
      uri: async (name) => existing(name) && `memory:${name}`,
      uploadPart: async (name, { fileName, mimeType }) =>
        new File([existing(name)], fileName, { type: mimeType }),
    },
  };
  return disk;
}
