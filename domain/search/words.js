import { fold } from './fold.js';

/** Whether folded text holds every word, in any order, even in the middle of another. */
export function hasWords(folded, words) {
  for (let at = 0; at < words.length; at += 1) {
    if (!folded.includes(words[at])) return false;
  }
  return true;
}

// Streets and clients match from the start of a word: "ari" is no reason to offer Marin Street.
// A space goes before each word and before each line to say so.

export const asWordStarts = (words) => words.map((word) => ` ${word}`);

export const foldName = (name) => ` ${fold(name)}`;

/**
 * Gives `(words) => items` whose folded `field` holds the words. Typing on can only lose matches,
 * so each keystroke looks through the results of the one before.
 */
export function createNarrower(items, field) {
  let lastWords = [];
  let lastMatches = items;
  return (words) => {
    const narrows = lastWords.every((old) => words.some((word) => word.includes(old)));
    let matches = narrows ? lastMatches : items;
    for (const word of words) {
      if (narrows && lastWords.includes(word)) continue;
      matches = withWord(matches, field, word);
    }
    lastWords = words;
    lastMatches = matches;
    return matches;
  };
}

function withWord(items, field, word) {
  const matches = [];
  for (let at = 0, end = items.length; at < end; at += 1) {
    if (items[at][field].includes(word)) matches.push(items[at]);
  }
  return matches;
}
