import { addressMatches } from '../filters/match.js';
import { hasCoordinates } from '../geo/distance.js';
import { project } from './projection.js';

// A job keeps its identity until it changes, so each address is projected once.
const pinsByJob = new WeakMap();

function placeOf(address) {
  if (hasCoordinates(address)) return address;
  return hasCoordinates(address.area) ? address.area : null;
}

function makePins(job) {
  const pins = [];
  for (let index = 0; index < job.addresses.length; index += 1) {
    const address = job.addresses[index];
    const place = placeOf(address);
    if (place === null) continue;
    const { x, y } = project(place);
    pins.push({ x, y, job, address, status: job.status, approximate: place !== address });
  }
  pinsByJob.set(job, pins);
  return pins;
}

/** Whether a job that matches the filters has any pin under them. */
export const isOnMap = (job, filters) =>
  job.addresses.some((address) => placeOf(address) !== null && addressMatches(address, filters));

/**
 * A pin for each address that can be placed, of jobs that match the filters. An address known
 * only by its ZIP code is `approximate`. The pins of one job are neighbours in the result.
 */
export function pinsOf(jobs, filters) {
  const result = [];
  let count = 0;
  for (let index = 0; index < jobs.length; index += 1) {
    const job = jobs[index];
    const pins = pinsByJob.get(job) ?? makePins(job);
    // A job's only address is the one by which it matched.
    const matched = job.addresses.length === 1;
    for (let nth = 0; nth < pins.length; nth += 1) {
      if (matched || addressMatches(pins[nth].address, filters)) result[count++] = pins[nth];
    }
  }
  return result;
}
