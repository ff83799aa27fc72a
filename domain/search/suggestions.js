import { asWordStarts, createNarrower, hasWords } from './words.js';

const FEWEST_LETTERS = 3;

const onOneLine = (lines, starts) => lines.split('\n').some((line) => hasWords(line, starts));

/**
 * Gives `(words, filters) => [{ filter, count }]`: the street and client filters that the words
 * would make, with the number of jobs that each would list.
 */
export function createSuggester(entries) {
  const byStreet = createNarrower(entries, 'streets');
  const byClient = createNarrower(entries, 'client');
  const matchers = {
    street: (starts) =>
      starts.length === 1
        ? byStreet(starts)
        : byStreet(starts).filter(({ streets }) => onOneLine(streets, starts)),
    client: byClient,
  };

  return (words, filters) => {
    if (words.join('').length < FEWEST_LETTERS) return [];
    const starts = asWordStarts(words);
    return Object.keys(matchers)
      .filter((filter) => !filters[filter])
      .map((filter) => ({ filter, count: matchers[filter](starts).length }))
      .filter(({ count }) => count > 0);
  };
}
