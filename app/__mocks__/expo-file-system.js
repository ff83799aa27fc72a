import { Buffer } from 'node:buffer';
import { Platform } from 'react-native';

// As strict as the real one: `create` throws if the entry is there or its folder isn't, `delete`
// throws if it is missing, and what is asynchronous takes effect only later.

const PICKED_FOLDER = 'content://documents/tree/Download';
const FOLDER = 'folder';

const entries = new Map();
let installs = 0;

const container = () => `file:///containers/${installs}`;
const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));
const pathsUnder = (path) => [...entries.keys()].filter((other) => other.startsWith(`${path}/`));
const later = () => Promise.resolve();

export const fakeFileSystem = {
  capacityBytes: Infinity,
  usedBytes: () =>
    [...entries.values()].reduce((sum, entry) => sum + (entry === FOLDER ? 0 : entry.length), 0),
  /** The URI of every file. */
  uris: () => [...entries.keys()].filter((path) => entries.get(path) !== FOLDER),

  /** As iOS does: the documents get a new path, and the cache is emptied. */
  updateApp() {
    const before = `${container()}/Documents`;
    const documents = pathsUnder(before).map((path) => [path, entries.get(path)]);
    fakeFileSystem.reset();
    for (const [path, entry] of documents) {
      entries.set(path.replace(before, `${container()}/Documents`), entry);
    }
  },

  reset() {
    installs += 1;
    entries.clear();
    fakeFileSystem.capacityBytes = Infinity;
    [`${container()}/Documents`, `${container()}/Caches`, PICKED_FOLDER].forEach((path) =>
      entries.set(path, FOLDER),
    );
  },
};
fakeFileSystem.reset();

class Entry {
  constructor(...parts) {
    this.path = parts.map((part) => part.path ?? part.replace(/\/$/, '')).join('/');
    if (!/^(file|content):\/\//.test(this.path)) throw new Error('URI is not absolute');
  }

  get name() {
    return this.path.slice(parentOf(this.path).length + 1);
  }

  get parentDirectory() {
    return new Directory(parentOf(this.path));
  }

  assertExists() {
    if (!this.exists) throw new Error(`${this.path} does not exist`);
  }

  assertCreatable({ intermediates, overwrite } = {}) {
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    this.parentDirectory.assertExists();
    if (entries.has(this.path) && !overwrite) throw new Error(`${this.path} already exists`);
  }

  delete() {
    this.assertExists();
    [this.path, ...pathsUnder(this.path)].forEach((path) => entries.delete(path));
  }
}

export class File extends Entry {
  get uri() {
    return this.path;
  }

  get exists() {
    return entries.has(this.path) && entries.get(this.path) !== FOLDER;
  }

  get size() {
    return this.exists ? entries.get(this.path).length : 0;
  }

  create(options) {
    this.assertCreatable(options);
    entries.set(this.path, new Uint8Array());
  }

  /** A full disk leaves the part that fitted. Android reports no error if some bytes did. */
  async write(content) {
    await later();
    this.create({ overwrite: true });
    const bytes = new Uint8Array(Buffer.from(content));
    const room = Math.max(0, fakeFileSystem.capacityBytes - fakeFileSystem.usedBytes());
    entries.set(this.path, bytes.slice(0, room));
    const isChannel = typeof content !== 'string' && this.path.startsWith('file:');
    if (Platform.OS === 'android' && isChannel && room > 0) return;
    if (bytes.length > room) throw new Error('ENOSPC (No space left on device)');
  }

  async bytes() {
    await later();
    this.assertExists();
    return entries.get(this.path).slice();
  }

  open() {
    this.assertExists();
    const handle = {
      offset: 0,
      close() {
        handle.offset = null;
      },
      readBytes: async (length) => {
        const bytes = await this.bytes();
        if (handle.offset === null) throw new Error('file handle is closed');
        return bytes.slice(handle.offset, (handle.offset += length));
      },
    };
    return handle;
  }

  async text() {
    return Buffer.from(await this.bytes()).toString();
  }

  async move(destination, { overwrite } = {}) {
    const bytes = await this.bytes();
    destination.assertCreatable({ overwrite });
    entries.delete(this.path);
    entries.set(destination.path, bytes);
    this.path = destination.path;
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn(async () => new Directory(PICKED_FOLDER));

  get uri() {
    return `${this.path}/`;
  }

  get exists() {
    return entries.get(this.path) === FOLDER;
  }

  create({ intermediates, idempotent } = {}) {
    if (idempotent && this.exists) return;
    this.assertCreatable({ intermediates });
    entries.set(this.path, FOLDER);
  }

  createFile(name) {
    const file = new File(this, name);
    file.create();
    return file;
  }

  list() {
    this.assertExists();
    return pathsUnder(this.path)
      .filter((path) => parentOf(path) === this.path)
      .map((path) => (entries.get(path) === FOLDER ? new Directory(path) : new File(path)));
  }
}

export const Paths = {
  get document() {
    return new Directory(container(), 'Documents');
  },
  get cache() {
    return new Directory(container(), 'Caches');
  },
};
