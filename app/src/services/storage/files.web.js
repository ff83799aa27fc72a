import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { MissingFileError } from './errors.js';

const store = createStore('psj-files', 'files');
const objectUrls = new Map();

function revoke(name) {
  if (objectUrls.has(name)) URL.revokeObjectURL(objectUrls.get(name));
  objectUrls.delete(name);
}

async function existing(name) {
  const bytes = await get(name, store);
  if (!bytes) throw new MissingFileError();
  return bytes;
}

const namesIn = async (folder) =>
  (await keys(store)).filter((name) => name.startsWith(`${folder}/`));

export const files = {
  async write(name, bytes) {
    // A copy, since storing a view would store the whole buffer behind it.
    await set(name, new Uint8Array(bytes), store);
    revoke(name);
  },
  read: existing,
  async adopt(temporaryUri, name) {
    const response = await fetch(temporaryUri).catch(() => {
      throw new MissingFileError();
    });
    await files.write(name, await response.arrayBuffer());
    URL.revokeObjectURL(temporaryUri);
  },
  size: async (name) => (await get(name, store))?.length ?? null,
  async list(folder) {
    const names = await namesIn(folder);
    return [...new Set(names.map((name) => name.slice(folder.length + 1).split('/')[0]))];
  },
  async remove(name) {
    const names = [name, ...(await namesIn(name))];
    await delMany(names, store);
    names.forEach(revoke);
  },
  async uri(name) {
    const bytes = await existing(name);
    if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(new Blob([bytes])));
    return objectUrls.get(name);
  },
  uploadPart: async (name, { fileName, mimeType }) =>
    new File([await existing(name)], fileName, { type: mimeType }),
};
