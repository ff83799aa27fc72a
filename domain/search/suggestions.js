import { asWordStarts, createNarrower, foldName, hasWords, hasWordsOnOneLine } from './words.js';

const FEWEST_LETTERS = 3;

function streetCounter(entries) {
  const narrow = createNarrower(entries, (some, start) =>
    some.filter((entry) => entry.streets.includes(start)),
  );
  return (starts) => {
    const matches = narrow(starts);
    if (starts.length === 1) return matches.length;
    return matches.filter(({ streets }) => hasWordsOnOneLine(streets, starts)).length;
  };
}

function clientCounter(entries) {
  const clients = new Map();
  for (let at = 0; at < entries.length; at += 1) {
    const name = entries[at].client;
    const client = clients.get(name);
    if (client) client.count += 1;
    else clients.set(name, { folded: foldName(name), count: 1 });
  }
  return (starts) =>
    [...clients.values()].reduce(
      (sum, { folded, count }) => (hasWords(folded, starts) ? sum + count : sum),
      0,
    );
}

/**
 * Gives `(words, filters) => [{ filter, count }]`: the street and client filters that the words
 * would make, with the number of the entries that each would list.
 */
export function createSuggester(entries) {
  const counters = { street: streetCounter(entries), client: clientCounter(entries) };
  return (words, filters) => {
    if (words.join('').length < FEWEST_LETTERS) return [];
    const starts = asWordStarts(words);
    return Object.keys(counters)
      .filter((filter) => !filters[filter])
      .map((filter) => ({ filter, count: counters[filter](starts) }))
      .filter(({ count }) => count > 0);
  };
}
