import { dueSection } from '../jobs/due.js';
import { countSections } from '../jobs/sections.js';
import { isOpen } from '../jobs/status.js';

const FORMAT = 2;
const SCREENFUL = 12;
const CLOSED = 'closed';

// The order of the jobs is the same on any day. Only a due preset makes the day choose the jobs.
const queryOf = (filters, today) => JSON.stringify([filters, filters.duePreset && today]);

// Only what a card shows, so that the snapshot stays small whatever else the jobs hold.
const forCard = ({ attempts, attachments, client, description, instructions, ...job }) => ({
  ...job,
  attempts: attempts.map(({ syncState }) => ({ syncState })),
});

/** The first screenful of an unsearched result, with its counts, to show at the next start. */
export const toOpening = ({ jobs, sections, ...result }, filters, today) => ({
  format: FORMAT,
  query: queryOf(filters, today),
  result: { ...result, jobs: jobs.slice(0, SCREENFUL).map(forCard) },
  dueDays: countSections(jobs, (job) => (isOpen(job.status) ? job.dueDate : CLOSED)),
});

function sectionsOn(today, dueDays) {
  const counts = new Map();
  for (const { name: dueDate, count } of dueDays) {
    const name = dueDate === CLOSED ? CLOSED : dueSection({ status: 'pending', dueDate }, today);
    counts.set(name, (counts.get(name) ?? 0) + count);
  }
  return [...counts].map(([name, count]) => ({ name, count }));
}

/** The result in a snapshot as it stands today, or null when it was made for other filters. */
export const openingResult = (opening, filters, today) =>
  opening?.format === FORMAT && opening.query === queryOf(filters, today)
    ? { ...opening.result, sections: sectionsOn(today, opening.dueDays) }
    : null;
