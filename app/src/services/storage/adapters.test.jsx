import 'fake-indexeddb/auto';
import { fakeAsyncStorage } from '@react-native-async-storage/async-storage';
import { fakeFileSystem, File, Paths } from 'expo-file-system';
import { MissingFileError } from './errors.js';
import { files } from './files.js';
import { files as webFiles } from './files.web.js';
import { keyValue } from './keyValue.js';
import { keyValue as webKeyValue } from './keyValue.web.js';
import { secret } from './secret.js';
import { secret as webSecret } from './secret.web.js';

const bytesOf = async (pending) => [...(await pending)];

async function phoneShot(bytes) {
  const shot = new File(Paths.cache, 'shot.jpg');
  if (bytes) await shot.write(bytes);
  return shot.uri;
}

// Jest has neither a browser's object URLs nor its fetch of them.
function browserShot(bytes) {
  URL.revokeObjectURL = () => {};
  global.fetch = async () => {
    if (!bytes) throw new TypeError('Failed to fetch');
    return { arrayBuffer: async () => bytes.buffer };
  };
  return 'blob:shot';
}

beforeEach(() => [fakeAsyncStorage, fakeFileSystem].forEach((fake) => fake.reset()));

describe.each([
  ['a phone', { keyValue, files, secret, shoot: phoneShot }],
  ['a browser', { keyValue: webKeyValue, files: webFiles, secret: webSecret, shoot: browserShot }],
])('storage on %s', (_name, { keyValue, files, secret, shoot }) => {
  test('values are set, listed by prefix and removed', async () => {
    await Promise.all(['a/1', 'a/2', 'ab'].map((key) => keyValue.set(key, `Núñez ${key}`)));
    await keyValue.remove([]);
    await keyValue.remove(['a/2', 'never set']);
    expect(await keyValue.keys('a/')).toEqual(['a/1']);
    expect([await keyValue.get('a/1'), await keyValue.get('a/2')]).toEqual(['Núñez a/1', null]);
  });

  test('the secret is set and removed', async () => {
    await secret.set('token');
    expect(await secret.get()).toBe('token');
    await secret.remove();
    expect(await secret.get()).toBeNull();
  });

  test('a file is replaced whole, and a view stores only its own bytes', async () => {
    await files.write('new/folder/a.bin', new Uint8Array([9, 9, 9, 9]));
    await files.write('new/folder/a.bin', new Uint8Array([1, 2, 3, 4]).subarray(1, 3));
    expect(await bytesOf(files.read('new/folder/a.bin'))).toEqual([2, 3]);
    expect(await files.size('new/folder/a.bin')).toBe(2);
  });

  test('a folder lists its children, and goes with all that is in it', async () => {
    for (const name of ['jobs/1/a', 'jobs/1/deep/b', 'jobs/10/c']) {
      await files.write(name, new Uint8Array(1));
    }
    expect((await files.list('jobs/1')).sort()).toEqual(['a', 'deep']);
    await files.remove('jobs/1');
    expect(await files.list('jobs')).toEqual(['10']);
  });

  test('a temporary file is adopted', async () => {
    await expect(files.adopt(await shoot(), 'photos/a.jpg')).rejects.toThrow(MissingFileError);
    await files.adopt(await shoot(new Uint8Array([7, 8])), 'photos/a.jpg');
    expect(await bytesOf(files.read('photos/a.jpg'))).toEqual([7, 8]);
  });

  test('what is missing has no size or children, can be removed, and cannot be used', async () => {
    expect([await files.size('gone'), await files.list('gone')]).toEqual([null, []]);
    await files.remove('gone');
    for (const use of [files.read, files.uri, files.uploadPart]) {
      await expect(use('gone', { fileName: 'a.jpg' })).rejects.toThrow(MissingFileError);
    }
  });
});

test('a write that fills the phone leaves the earlier file whole, and no part of itself', async () => {
  await files.write('a.pdf', new Uint8Array([1, 2]));
  fakeFileSystem.capacityBytes = 5;
  await expect(files.write('a.pdf', new Uint8Array(9))).rejects.toThrow('No space');
  expect(await bytesOf(files.read('a.pdf'))).toEqual([1, 2]);
  expect(fakeFileSystem.uris()).toHaveLength(1);
});
