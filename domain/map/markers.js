import { JOB_STATUSES } from '../jobs/status.js';
import { MAX_ZOOM } from './camera.js';
import { groupPins } from './cells.js';
import { unproject, worldMetres } from './projection.js';

// Sources put the doors of one building a few metres apart.
const ONE_BUILDING_M = 8;

const NO_JOBS = Object.fromEntries(JOB_STATUSES.map((status) => [status, 0]));

/** Counts jobs, not pins: two addresses of one job may share a marker. */
function tally(pins) {
  const mix = { ...NO_JOBS };
  let count = 0;
  let previous = null;
  for (let index = 0; index < pins.length; index += 1) {
    const pin = pins[index];
    if (pin.job === previous) continue;
    previous = pin.job;
    mix[pin.status] += 1;
    count += 1;
  }
  return { count, mix };
}

function isOneBuilding({ x, y, pins }, lat) {
  const reach = ONE_BUILDING_M / worldMetres(lat);
  return pins.every((pin) => Math.hypot(pin.x - x, pin.y - y) <= reach);
}

function toMarker(group, level) {
  const { pins } = group;
  const position = unproject(group);
  const marker = { ...group, ...position, ...tally(pins), kind: 'cluster' };
  // At the closest zoom nothing can be split further, so every job is reached by paging.
  if (level < MAX_ZOOM && !isOneBuilding(group, position.lat)) return marker;
  return {
    ...marker,
    kind: 'pin',
    key: pins[0].address.id,
    status: JOB_STATUSES.find((status) => marker.mix[status] > 0),
    approximate: pins.every((pin) => pin.approximate),
  };
}

/**
 * The markers of a view: `{ key, kind, lat, lng, x, y, pins, count, mix }`, where `mix` counts
 * jobs by status. A 'cluster' splits when zoomed into. A 'pin' is one place, and also has
 * `approximate` and the `status` that most needs a visit.
 */
export const markersOf = (pins, grid) =>
  groupPins(pins, grid).map((group) => toMarker(group, grid.level));

/** What the pins of one marker share: an 'address', only a ZIP code's 'area', or just a 'spot'. */
export function sharedPlace(pins) {
  if (pins.every((pin) => pin.approximate)) return 'area';
  return pins.every((pin) => pin.address.line1 === pins[0].address.line1) ? 'address' : 'spot';
}
