import { hasCoordinates } from '../geo/distance.js';
import { project, worldMetres } from './projection.js';

// With no street tiles, the jobs' own addresses are all that can say where the map is.

// Doors stand on both sides of a street, and some way back from it.
const STREET_WIDTH_M = 45;
const LONGEST_GAP_M = 1200;
const SHORTEST_STREET_M = 60;
const OVERHANG_M = 70;

const HOUSE_NUMBER = /^\d[\w/-]*\s+/;

function groupAddresses(jobs, keyOf) {
  const groups = new Map();
  for (const address of jobs.flatMap((job) => job.addresses).filter(hasCoordinates)) {
    const key = keyOf(address).toLowerCase();
    if (groups.has(key)) groups.get(key).push(address);
    else groups.set(key, [address]);
  }
  return [...groups.values()].sort((a, b) => b.length - a.length);
}

const mean = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0) / items.length;

const middleOf = (addresses) =>
  project({ lat: mean(addresses, ({ lat }) => lat), lng: mean(addresses, ({ lng }) => lng) });

/** Each city of the jobs as `{ name, x, y }`, the busiest first. */
export const citiesOf = (jobs) =>
  groupAddresses(jobs, ({ city, region }) => `${city}|${region}`).map((addresses) => ({
    name: addresses[0].city,
    ...middleOf(addresses),
  }));

/** The ends of the straight line that the doors stand along, or null if they do not. */
function lineThrough(addresses, middle) {
  const metres = worldMetres(addresses[0].lat);
  const doors = addresses
    .map(project)
    .map(({ x, y }) => ({ east: (x - middle.x) * metres, south: (y - middle.y) * metres }));
  const angle =
    Math.atan2(
      mean(doors, ({ east, south }) => 2 * east * south),
      mean(doors, ({ east, south }) => east * east - south * south),
    ) / 2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = doors.map(({ east, south }) => east * cos + south * sin).sort((a, b) => a - b);
  const [first, last] = [along[0], along[along.length - 1]];
  const isStraight =
    last - first >= SHORTEST_STREET_M &&
    along.every((at, index) => index === 0 || at - along[index - 1] <= LONGEST_GAP_M) &&
    doors.every(({ east, south }) => Math.abs(south * cos - east * sin) <= STREET_WIDTH_M);
  if (!isStraight) return null;
  return [first - OVERHANG_M, last + OVERHANG_M].map((at) => ({
    x: middle.x + (at * cos) / metres,
    y: middle.y + (at * sin) / metres,
  }));
}

const streetOf = ({ line1 }) => line1.replace(HOUSE_NUMBER, '');

/**
 * Each street of the jobs, the busiest first: `{ name, ends }` where its doors line up, and
 * otherwise `{ name, x, y }` for each door.
 */
export const streetsOf = (jobs) =>
  groupAddresses(jobs, (address) => `${streetOf(address)}|${address.postalCode}`).flatMap(
    (addresses) => {
      const name = streetOf(addresses[0]);
      const ends = lineThrough(addresses, middleOf(addresses));
      return ends ? { name, ends } : addresses.map((address) => ({ name, ...project(address) }));
    },
  );
