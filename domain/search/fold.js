// Letters that Unicode does not decompose into a base letter and an accent.
const PLAIN_LETTERS = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ĳ: 'ij',
  ŀ: 'l',
  ł: 'l',
  ŋ: 'n',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ſ: 's',
  þ: 'th',
  ŧ: 't',
  ς: 'σ',
  ﬁ: 'fi',
  ﬂ: 'fl',
};

// Control codes, punctuation, the apostrophe-like modifier letters, accents and invisible marks.
const IGNORED =
  /[^ -\uffff]|[!-/:-@[-`{-¿×÷\u02b0-\u036f\u2000-\u206f\u2212\u3001-\u3003]|[\ufe00-\ufe0f]/g;

const AROUND_UNUSUAL = /([^a-z0-9 \n])/;

const foldedCharacters = new Map();

function foldCharacter(character) {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    const bare = character.normalize('NFD').replace(IGNORED, '');
    folded = /\s/.test(character) ? ' ' : (PLAIN_LETTERS[bare] ?? bare);
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** `text` without case, accents or punctuation. Spaces and line breaks stay. */
export function fold(text) {
  // On Hermes, splitting is three times as fast as `replace`.
  const parts = text.toLowerCase().split(AROUND_UNUSUAL);
  for (let at = 1; at < parts.length; at += 2) parts[at] = foldCharacter(parts[at]);
  return parts.join('');
}

export const foldedWords = (text) => [...new Set(fold(text).split(/[ \n]/).filter(Boolean))];
