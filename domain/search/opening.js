const FORMAT = 1;
const SCREENFUL = 12;

const sameFilters = (a, b) => JSON.stringify(a) === JSON.stringify(b);

// Only what a card shows, so that the snapshot stays small whatever else the jobs hold.
const forCard = ({ attempts, attachments, client, description, instructions, ...job }) => ({
  ...job,
  attempts: attempts.map(({ syncState }) => ({ syncState })),
});

/** The first screenful of an unsearched result, with its counts, to show at the next start. */
export const toOpening = (result, filters, today) => ({
  format: FORMAT,
  filters,
  today,
  result: { ...result, jobs: result.jobs.slice(0, SCREENFUL).map(forCard) },
});

/** The result in a snapshot, or null when it was made for other filters or on another day. */
export const openingResult = (opening, filters, today) =>
  opening?.format === FORMAT && opening.today === today && sameFilters(opening.filters, filters)
    ? opening.result
    : null;
