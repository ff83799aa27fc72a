import { compareByDue, sortByDue } from '../jobs/order.js';
import { firstIndexPast } from '../jobs/sections.js';
import { JOB_STATUSES } from '../jobs/status.js';
import { foldAll } from './fold.js';
import { asNameLine } from './words.js';

// Past this many changed jobs, sorting everything again beats moving them one by one.
const MOST_TO_PATCH = 200;

const STATUS_INDEXES = Object.fromEntries(JOB_STATUSES.map((status, index) => [status, index]));

const streetLines = (addresses) => addresses.map(({ line1 }) => asNameLine(line1)).join('\n');

// Jobs are large and scattered in memory, so each is visited once, for all that is needed of it.
function toEntries(jobs) {
  const { length } = jobs;
  // Hermes overwrites an element much faster than it appends one.
  const [entries, titles, streets] = [jobs.slice(), jobs.slice(), jobs.slice()];
  // Descriptions are mostly stock wording, so jobs share them, and each is searched once.
  const descriptions = new Map();
  for (let at = 0; at < length; at += 1) {
    const job = jobs[at];
    const { addresses, status, dueDate, number } = job;
    titles[at] = job.recipientName + '\n' + number;
    streets[at] = addresses.length === 1 ? asNameLine(addresses[0].line1) : streetLines(addresses);
    let description = descriptions.get(job.description);
    if (!description) {
      description = { text: '', lastWord: '', hasLastWord: true };
      descriptions.set(job.description, description);
    }
    const statusIndex = STATUS_INDEXES[status];
    const client = job.client?.name ?? '';
    entries[at] = {
      job,
      status,
      statusIndex,
      dueDate,
      number,
      client,
      description,
      title: '',
      streets: '',
    };
  }

  const foldedDescriptions = foldAll([...descriptions.keys()]);
  [...descriptions.values()].forEach((shared, at) => (shared.text = foldedDescriptions[at]));
  const foldedTitles = foldAll(titles);
  const foldedStreets = foldAll(streets);
  for (let at = 0; at < length; at += 1) {
    const entry = entries[at];
    entry.title = foldedTitles[at];
    entry.streets = foldedStreets[at];
  }
  return entries;
}

/** The jobs, by identity, that only one of two lists has. Most keep their place, which is cheap. */
function difference(before, after) {
  const left = new Set();
  if (before.length === 0) return { came: after, left };
  const moved = [];
  for (let at = 0, end = Math.max(before.length, after.length); at < end; at += 1) {
    if (before[at] === after[at]) continue;
    if (at < before.length) left.add(before[at]);
    if (at < after.length) moved.push(after[at]);
  }
  return { came: moved.filter((job) => !left.delete(job)), left };
}

function insertInOrder(entries, added) {
  for (const entry of added) {
    const at = firstIndexPast(entries, 0, (other) => compareByDue(other, entry) > 0);
    entries.splice(at, 0, entry);
  }
  return entries;
}

/**
 * Gives `(jobs) => entries`: each job with its folded text, in due order. A job is folded once,
 * and again only when its object is replaced.
 */
export function createCatalog() {
  let known = [];
  let entries = [];
  return (jobs) => {
    if (jobs === known) return entries;
    const { came, left } = difference(known, jobs);
    known = jobs;
    const kept = entries.filter(({ job }) => !left.has(job));
    const added = toEntries(came);
    entries =
      added.length > MOST_TO_PATCH ? sortByDue(kept.concat(added)) : insertInOrder(kept, added);
    return entries;
  };
}
