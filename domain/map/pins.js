import { addressMatches } from '../filters/match.js';
import { hasCoordinates } from '../geo/distance.js';
import { JOB_STATUSES } from '../jobs/status.js';
import { project } from './projection.js';

// A job keeps its identity until it changes, so each address is projected once. A job's pins are
// chained by `next`: most jobs have one, and an array for each would double the cost of a filter.
const firstPins = new WeakMap();

function placeOf(address) {
  if (hasCoordinates(address)) return address;
  return hasCoordinates(address.area) ? address.area : null;
}

function chainPins(job) {
  const { status, addresses } = job;
  const statusIndex = JOB_STATUSES.indexOf(status);
  const sole = addresses.length === 1;
  let next = null;
  for (let index = addresses.length - 1; index >= 0; index -= 1) {
    const address = addresses[index];
    const place = placeOf(address);
    if (place === null) continue;
    const { x, y } = project(place);
    const approximate = place !== address;
    next = { x, y, statusIndex, sole, next, status, job, address, approximate };
  }
  firstPins.set(job, next);
  return next;
}

/** Whether a job that matches the filters has any pin under them. */
export function isOnMap(job, filters) {
  let pin = firstPins.get(job) ?? chainPins(job);
  while (pin !== null && !addressMatches(pin.address, filters)) pin = pin.next;
  return pin !== null;
}

/**
 * A pin for each address that can be placed, of jobs that match the filters. An address known
 * only by its ZIP code is `approximate`.
 */
export function pinsOf(jobs, filters) {
  // Hermes overwrites an element much faster than it appends one.
  const pins = jobs.slice();
  let count = 0;
  for (let index = 0, { length } = jobs; index < length; index += 1) {
    const job = jobs[index];
    for (let pin = firstPins.get(job) ?? chainPins(job); pin !== null; pin = pin.next) {
      // A job's sole address is the one by which it matched.
      if (pin.sole || addressMatches(pin.address, filters)) pins[count++] = pin;
    }
  }
  pins.length = count;
  return pins;
}
