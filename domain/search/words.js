import { fold } from './fold.js';

/** Whether folded text holds every word, in any order, even in the middle of another. */
export function hasWords(folded, words) {
  for (let at = 0; at < words.length; at += 1) {
    if (!folded.includes(words[at])) return false;
  }
  return true;
}

/** As `hasWords`, within any one line. Few texts hold the words at all, so that is asked first. */
export const hasWordsOnOneLine = (folded, words) =>
  hasWords(folded, words) && folded.split('\n').some((line) => hasWords(line, words));

// Streets and clients match from the start of a word: "ari" is no reason to offer Marin Street.
// A space goes before each word and before each line to say so.

export const asWordStarts = (words) => words.map((word) => ` ${word}`);

export const asNameLine = (name) => ' ' + (name.includes('\n') ? name.split('\n').join(' ') : name);

export const foldName = (name) => fold(asNameLine(name));

/**
 * Gives `(words) => items` that `withWord(items, word)` keeps for every word. Typing on can only lose
 * matches, so each keystroke looks through the results of the one before.
 */
export function createNarrower(items, withWord) {
  let lastWords = [];
  let lastMatches = items;
  return (words) => {
    const narrows = lastWords.every((old) => words.some((word) => word.includes(old)));
    const untried = narrows ? words.filter((word) => !lastWords.includes(word)) : words;
    const before = narrows ? lastMatches : items;
    const matches = untried.reduce(withWord, before);
    // The same array, when none was lost, spares the stages that follow.
    lastMatches = matches.length === before.length ? before : matches;
    lastWords = words;
    return lastMatches;
  };
}
