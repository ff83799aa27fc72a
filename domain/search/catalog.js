import { compareByDue, sortByDue } from '../jobs/order.js';
import { firstIndexPast } from '../jobs/sections.js';
import { fold } from './fold.js';
import { foldName } from './words.js';

// Past this many changed jobs, sorting everything again beats moving them one by one.
const MOST_TO_PATCH = 200;

function toEntries(jobs) {
  const clients = new Map();
  return jobs.map((job) => {
    const clientName = job.client?.name ?? '';
    if (!clients.has(clientName)) clients.set(clientName, foldName(clientName));
    return {
      job,
      status: job.status,
      text: fold(`${job.recipientName}\n${job.number}\n${job.description}`),
      streets: foldName(job.addresses.map((address) => address.line1).join('\n ')),
      client: clients.get(clientName),
    };
  });
}

/** The jobs, by identity, that only one of two lists has. Most keep their place, which is cheap. */
function difference(before, after) {
  const left = new Set();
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
    const at = firstIndexPast(entries, 0, ({ job }) => compareByDue(job, entry.job) > 0);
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
