import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import { fromRoot } from '../lib/paths.js';

const require = createRequire(import.meta.url);

const FACES = {
  regular: '@expo-google-fonts/tinos/400Regular/Tinos_400Regular.ttf',
  bold: '@expo-google-fonts/tinos/700Bold/Tinos_700Bold.ttf',
};

const CODE_POINTS = [
  [0x0020, 0x007e], // ASCII
  [0x00a1, 0x021b], // Latin with accents
  [0x0250, 0x0259], // Letters of African and Turkic alphabets
  [0x02b9, 0x02bc], // The ʻokina and other letter-like apostrophes
  [0x0384, 0x03ce], // Greek
  [0x0400, 0x04e9], // Cyrillic
  [0x1e00, 0x1ef9], // Vietnamese and transliterations
  [0x2010, 0x2044], // Punctuation
  [0x20a0, 0x20bf], // Currencies
  [0x2105, 0x2122], // ℅ № ™
  [0x2190, 0x2194], // Arrows
  [0x2212, 0x2212], // Minus
  [0x2248, 0x2248], // ≈
  [0x2260, 0x2265], // ≠ ≤ ≥
  [0x25a1, 0x25a1], // □, which stands for any other character
];

const CHARACTERS = CODE_POINTS.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, step) => String.fromCodePoint(first + step)),
).join('');

// pdf-lib's own subsetting drops letters, so each affidavit embeds whole fonts. Trimming them here
// keeps that quick on a phone, and leaves out right-to-left scripts, which we cannot lay out.
export const trimFont = async (face) =>
  subsetFont(await readFile(require.resolve(FACES[face])), CHARACTERS, {
    targetFormat: 'sfnt',
    noHinting: true,
    noLayoutClosure: true,
    dropTables: ['GSUB', 'GPOS', 'GDEF'],
  });

export default async function writeAffidavitFonts() {
  for (const face of Object.keys(FACES)) {
    await writeFile(fromRoot(`app/generated/affidavit-${face}.ttf`), await trimFont(face));
  }
}
