import { Buffer } from 'node:buffer';
import { File, Paths } from 'expo-file-system';

// Reads the fake camera's photos. Output lands in the cache with no size reported, and native
// memory is held until `release()`. On Android a full disk cuts the file off without an error.

const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

const initialState = () => ({
  /** Resolves when a decode may finish. */
  decode: async () => {},
  unreleased: new Set(),
  mostDecodedAtOnce: 0,
});

export const fakeManipulator = initialState();

beforeEach(() => {
  Object.assign(fakeManipulator, initialState());
});

function held(object) {
  const { unreleased } = fakeManipulator;
  unreleased.add(object);
  return Object.assign(object, { release: () => unreleased.delete(object) });
}

let imagesSaved = 0;

function imageOf({ width, height, detail }) {
  const image = held({
    width,
    height,
    async saveAsync({ compress = 1 } = {}) {
      if (!fakeManipulator.unreleased.has(image)) throw new Error('The image was released');
      const file = new File(Paths.cache, `manipulated-${(imagesSaved += 1)}.jpg`);
      const size = Math.round(width * height * detail * compress);
      const content = JSON.stringify({ width, height, compress }).padEnd(size);
      await file.write(Buffer.concat([Buffer.from(content), END_OF_IMAGE]));
      return { uri: file.uri, width, height };
    },
  });
  const decoded = [...fakeManipulator.unreleased].filter((object) => object.saveAsync).length;
  fakeManipulator.mostDecodedAtOnce = Math.max(fakeManipulator.mostDecodedAtOnce, decoded);
  return image;
}

export const ImageManipulator = {
  manipulate: (uri, { maxWidth = Infinity, maxHeight = Infinity } = {}) =>
    held({
      async renderAsync() {
        await fakeManipulator.decode();
        const { width, height, detail } = JSON.parse(await new File(uri).text());
        const scale = Math.min(1, maxWidth / width, maxHeight / height);
        return imageOf({
          width: Math.round(width * scale),
          height: Math.round(height * scale),
          detail,
        });
      },
    }),
};
