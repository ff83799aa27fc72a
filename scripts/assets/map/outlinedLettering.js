import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import fontkit from '@pdf-lib/fontkit';
import { fromRoot } from '../../lib/paths.js';

const require = createRequire(fromRoot('app/package.json'));
const openFont = (name) => fontkit.create(readFileSync(require.resolve(name)));

const ICON_SET = '@react-native-vector-icons/material-design-icons';
const roboto = openFont('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf');
const icons = openFont(`${ICON_SET}/fonts/MaterialDesignIcons.ttf`);
const codePoints = require(`${ICON_SET}/glyphmaps/MaterialDesignIcons.json`);

function outline(font, characters, middle, { x, y, size, color }) {
  const scale = size / font.unitsPerEm;
  let width = 0;
  const paths = font.glyphsForString(characters).map((glyph) => {
    const path = `<path transform="translate(${width})" d="${glyph.path.toSVG()}"/>`;
    width += glyph.advanceWidth;
    return path;
  });
  const origin = `${x - (width * scale) / 2} ${y + middle * scale}`;
  return `<g fill="${color}" transform="translate(${origin}) scale(${scale} ${-scale})">${paths.join('')}</g>`;
}

/** Letters as paths, so that the images do not depend on the fonts of the machine. */
export const outlinedLettering = {
  text: (label, place) => outline(roboto, label, roboto.capHeight / 2, place),
  icon: (name, place) =>
    outline(
      icons,
      String.fromCodePoint(codePoints[name]),
      (icons.ascent + icons.descent) / 2,
      place,
    ),
};
