import { hasCoordinates, metresBetween } from '../geo/distance.js';
import { isOpen } from './status.js';

const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

/** Open jobs first, soonest due first; then closed jobs, latest due first; then by number. */
export function compareByDue(a, b) {
  const open = isOpen(a.status);
  if (open !== isOpen(b.status)) return open ? -1 : 1;
  const days = open ? compareText(a.dueDate, b.dueDate) : compareText(b.dueDate, a.dueDate);
  return days || compareText(a.number, b.number);
}

const compareByNumber = (a, b) => (a.number < b.number ? -1 : 1);

/** Sorts as `compareByDue` would. Grouping by day first saves most of the comparisons. */
export function sortByDue(jobs) {
  const openDays = new Map();
  const closedDays = new Map();
  for (let at = 0; at < jobs.length; at += 1) {
    const job = jobs[at];
    const days = isOpen(job.status) ? openDays : closedDays;
    const day = days.get(job.dueDate);
    if (day) day.push(job);
    else days.set(job.dueDate, [job]);
  }
  const days = [...openDays.values(), ...closedDays.values()];
  days.sort((a, b) => compareByDue(a[0], b[0]));
  return [].concat(...days.map((day) => day.sort(compareByNumber)));
}

/** The job's located address that is nearest to `here`, as `{ address, metres }`, or null. */
export function nearestAddress(addresses, here) {
  let nearest = null;
  for (const address of addresses) {
    if (!hasCoordinates(address)) continue;
    const metres = metresBetween(here, address);
    if (!nearest || metres < nearest.metres) nearest = { address, metres };
  }
  return nearest;
}

/** The section of the list that a job is in when sorted by distance. */
export function distanceSection(job) {
  if (!isOpen(job.status)) return 'closed';
  return job.addresses.some(hasCoordinates) ? 'nearest' : 'unlocated';
}

/** Brings the open, located `{ job }` items to the front, nearest first. The rest keep their order. */
export function sortByDistance(itemsByDue, here) {
  const located = [];
  const rest = [];
  itemsByDue.forEach((item, rank) => {
    const nearest = isOpen(item.job.status) && nearestAddress(item.job.addresses, here);
    if (nearest) located.push({ item, rank, metres: nearest.metres });
    else rest.push(item);
  });
  located.sort((a, b) => a.metres - b.metres || a.rank - b.rank);
  return located.map(({ item }) => item).concat(rest);
}
