import { estimateDrive } from './estimate.js';
import { nearestNeighbour } from './nearestNeighbour.js';
import { attemptedOn, routableAddresses } from './stops.js';

function orderAfresh(candidates, here) {
  const done = candidates.filter((candidate) => candidate.attempted);
  const left = candidates.filter((candidate) => !candidate.attempted);
  const visited = done.map(withChosenAddress);
  return [...visited, ...nearestNeighbour(left, here ?? visited[visited.length - 1]?.address)];
}

/** An address that was edited since the route was settled gives way to one that exists. */
function withChosenAddress(candidate) {
  const { job, addresses, addressId, attempted } = candidate;
  const wanted = attempted ? job.attempts[job.attempts.length - 1].addressId : addressId;
  return { ...candidate, address: addresses.find(({ id }) => id === wanted) ?? addresses[0] };
}

function withDrives(ordered, here) {
  let position = here;
  return ordered.map(({ job, address, attempted }) => {
    if (attempted) {
      position = here ?? address;
      return { job, address, attempted, drive: null };
    }
    const drive = position ? estimateDrive(position, address) : null;
    position = address;
    return { job, address, attempted, drive };
  });
}

/**
 * What a current route comes to, given its jobs and the user's position (or null):
 * `stops` in order, the `unroutable` jobs, the `next` stop, and totals for the driving left.
 */
export function planRoute(route, findJob, here) {
  const { day } = route;
  const candidates = route.stops.map(({ jobId, addressId }) => {
    const job = findJob(jobId);
    const addresses = routableAddresses(job, day);
    return { job, addressId, addresses, attempted: attemptedOn(job, day) };
  });
  const routable = candidates.filter(({ addresses }) => addresses.length > 0);
  const ordered =
    route.order === 'open' ? orderAfresh(routable, here) : routable.map(withChosenAddress);
  const stops = withDrives(ordered, here);
  const total = (unit) => stops.reduce((sum, { drive }) => sum + (drive?.[unit] ?? 0), 0);
  return {
    stops,
    unroutable: candidates.filter(({ addresses }) => addresses.length === 0).map(({ job }) => job),
    next: stops.find((stop) => !stop.attempted) ?? null,
    totalMeters: total('metres'),
    totalSeconds: total('seconds'),
  };
}
