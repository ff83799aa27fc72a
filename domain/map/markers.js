import { JOB_STATUSES } from '../jobs/status.js';
import { MAX_ZOOM } from './camera.js';
import { groupPins } from './cells.js';
import { unproject, worldMetres } from './projection.js';

// Sources put the doors of one building a few metres apart.
const ONE_BUILDING_M = 8;

/** Counts jobs, not pins. */
function countJobs(cells) {
  const mix = {};
  let count = 0;
  const repeatable = new Set();
  cells.forEach((cell) => cell.repeatable.forEach((pin) => repeatable.add(pin.job)));
  JOB_STATUSES.forEach((status, index) => {
    mix[status] = cells.reduce((sum, cell) => sum + cell.tally[index], 0);
    count += mix[status];
  });
  repeatable.forEach((job) => (mix[job.status] += 1));
  return { mix, count: count + repeatable.size };
}

function isOneBuilding({ x, y, everyPin }, lat) {
  const reach = ONE_BUILDING_M / worldMetres(lat);
  return everyPin((pin) => Math.hypot(pin.x - x, pin.y - y) <= reach);
}

/** A cluster may hold thousands of pins, so they are listed only on demand. */
export function pinsIn({ everyPin }) {
  const pins = [];
  everyPin((pin) => pins.push(pin));
  return pins.reverse();
}

function toMarker(group, level) {
  const { key, x, y, everyPin } = group;
  const { lat, lng } = unproject(group);
  const { count, mix } = countJobs(group.cells);
  // At the closest zoom nothing can be split further, so every job is reached by paging.
  if (level < MAX_ZOOM && !isOneBuilding(group, lat)) {
    return { kind: 'cluster', key, x, y, lat, lng, count, mix, everyPin };
  }
  const pins = pinsIn(group);
  const status = JOB_STATUSES.find((each) => mix[each] > 0);
  const approximate = pins.every((pin) => pin.approximate);
  const place = { key: pins[0].address.id, pins, status, approximate };
  return { kind: 'pin', x, y, lat, lng, count, mix, everyPin, ...place };
}

/**
 * The markers of a view: `{ key, kind, lat, lng, x, y, count, mix, everyPin(test) }`, where `mix` counts
 * jobs by status. A 'cluster' splits when zoomed into. A 'pin' is one place, and also has
 * `pins`, `approximate` and the `status` that most needs a visit.
 */
export const markersOf = (pins, grid) =>
  groupPins(pins, grid).map((group) => toMarker(group, grid.level));

/** What the pins of one marker share: an 'address', only a ZIP code's 'area', or just a 'spot'. */
export function sharedPlace(pins) {
  if (pins.every((pin) => pin.approximate)) return 'area';
  return pins.every((pin) => pin.address.line1 === pins[0].address.line1) ? 'address' : 'spot';
}
