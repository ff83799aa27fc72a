const unbroken = (text) => text.replace(/ /g, '\u00a0');

/** "815 Capp St · +1 address · 0.4 mi". A line breaks within the first fact, or after a dot. */
export const joinFacts = (first, ...others) =>
  [first, ...others.filter(Boolean).map(unbroken)].filter(Boolean).join('\u00a0· ');
