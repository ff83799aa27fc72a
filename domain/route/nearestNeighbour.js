import { metresBetween } from '../geo/distance.js';

/**
 * Orders candidates, each with one or more `addresses`, by always going to the nearest address
 * of those left, and gives each the `address` chosen. With no origin, the first one leads.
 */
export function nearestNeighbour(candidates, origin) {
  const left = [...candidates];
  const ordered = [];
  let position = origin ?? left[0]?.addresses[0];
  while (left.length > 0) {
    let best = { metres: Infinity };
    left.forEach((candidate, index) => {
      for (const address of candidate.addresses) {
        const metres = metresBetween(position, address);
        if (metres < best.metres) best = { metres, index, address };
      }
    });
    ordered.push({ ...left.splice(best.index, 1)[0], address: best.address });
    position = best.address;
  }
  return ordered;
}
