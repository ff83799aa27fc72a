const MISSING = '□';
const INVISIBLE = /[\ufe00-\ufe0f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** Fits text to an embedded font, and adds each character that the font lacks to `unprintable`. */
export function createTypeface(font, unprintable) {
  const printable = new Set(font.getCharacterSet());
  const unitWidths = new Map();

  // pdf-lib does not kern, so widths add up, and the font is asked once for each character.
  function widthOf(text, size) {
    let total = 0;
    for (const character of text) {
      if (!unitWidths.has(character)) {
        unitWidths.set(character, font.widthOfTextAtSize(character, 1));
      }
      total += unitWidths.get(character);
    }
    return total * size;
  }

  const printed = (word) =>
    Array.from(word, (character) => {
      if (printable.has(character.codePointAt(0))) return character;
      unprintable.add(character);
      return MISSING;
    }).join('');

  function wrapParagraph(paragraph, size, width) {
    const lines = [''];
    let used = 0;
    const append = (piece, gap) => {
      const needed = widthOf(gap + piece, size);
      if (used + needed <= width) {
        lines[lines.length - 1] += gap + piece;
        used += needed;
      } else {
        lines.push(piece);
        used = widthOf(piece, size);
      }
    };
    for (const word of paragraph.split(/\s+/).filter(Boolean).map(printed)) {
      const pieces = widthOf(word, size) > width ? [...word] : [word];
      pieces.forEach((piece, index) => append(piece, index === 0 && used > 0 ? ' ' : ''));
    }
    return lines;
  }

  const wrap = (text, size, width) =>
    text
      .normalize('NFC')
      .replace(INVISIBLE, '')
      .split(LINE_BREAK)
      .flatMap((paragraph) => wrapParagraph(paragraph, size, width));

  return { font, widthOf, wrap };
}
