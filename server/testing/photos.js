import sharp from 'sharp';

let made = 0;

/** A small JPEG, different from every other that this process made. */
export function makePhoto({ width = 64, height = 48 } = {}) {
  made += 1;
  const background = { r: (made * 37) % 256, g: (made * 91) % 256, b: 120 };
  return sharp({ create: { width, height, channels: 3, background } })
    .withExif({ IFD0: { ImageDescription: `photo ${made}` } })
    .jpeg()
    .toBuffer();
}
