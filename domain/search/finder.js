import { applyFilters } from '../filters/match.js';
import { dueSection } from '../jobs/due.js';
import { distanceSection, sortByDistance } from '../jobs/order.js';
import { countSections } from '../jobs/sections.js';
import { JOB_STATUSES } from '../jobs/status.js';
import { rememberLast } from '../rememberLast.js';
import { closeMatches } from './closeMatches.js';
import { foldedWords } from './fold.js';
import { createSuggester } from './suggestions.js';
import { createNarrower } from './words.js';

const MOST_CLOSE_MATCHES = 20;

/** Counts every status, since a chip says what tapping it would add, and keeps the chosen ones. */
function tally(entries, statuses) {
  const statusCounts = Object.fromEntries(JOB_STATUSES.map((status) => [status, 0]));
  const chosen = Object.fromEntries(
    JOB_STATUSES.map((status) => [status, statuses.length === 0 || statuses.includes(status)]),
  );
  const jobs = [];
  for (let at = 0, end = entries.length; at < end; at += 1) {
    const { job, status } = entries[at];
    statusCounts[status] += 1;
    if (chosen[status]) jobs.push(job);
  }
  return { jobs, statusCounts };
}

function prepare(entries, filters, today) {
  const { statuses } = filters;
  const passed = applyFilters(entries, filters, today);
  const listed = statuses.length
    ? passed.filter(({ status }) => statuses.includes(status))
    : passed;
  return { listed, search: createNarrower(passed, 'text'), suggest: createSuggester(listed) };
}

/**
 * Gives `find(entries, { text, filters, today, nearestTo })`, which works out all that the Jobs
 * screen shows. Each stage is kept while its inputs stay the same, so a keystroke only searches.
 */
export function createFinder() {
  const ordered = rememberLast((entries, here) => (here ? sortByDistance(entries, here) : entries));
  const prepared = rememberLast(prepare);

  return (entries, { text, filters, today, nearestTo = null }) => {
    const { listed, search, suggest } = prepared(ordered(entries, nearestTo), filters, today);
    const words = foldedWords(text);
    const matches = search(words);
    const { jobs, statusCounts } = tally(matches, filters.statuses);
    const close = matches.length === 0 ? closeMatches(listed, words, MOST_CLOSE_MATCHES) : [];
    return {
      words,
      jobs,
      count: jobs.length,
      total: entries.length,
      statusCounts,
      sections: countSections(jobs, nearestTo ? distanceSection : (job) => dueSection(job, today)),
      suggestions: suggest(words, filters),
      closeMatches: close.map(({ job }) => job),
    };
  };
}
