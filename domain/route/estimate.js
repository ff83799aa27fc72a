import { metresBetween } from '../geo/distance.js';

// No road network is at hand: roads run about a third longer than the straight line, and a
// drive begins in town before it reaches a highway.
const DETOUR = 1.3;
const TOWN_METRES = 8000;
const TOWN_METRES_PER_SECOND = 9;
const HIGHWAY_METRES_PER_SECOND = 22;

export function estimateDrive(from, to) {
  const metres = metresBetween(from, to) * DETOUR;
  const inTown = Math.min(metres, TOWN_METRES);
  const seconds = inTown / TOWN_METRES_PER_SECOND + (metres - inTown) / HIGHWAY_METRES_PER_SECOND;
  return { metres: Math.round(metres), seconds: Math.round(seconds) };
}
