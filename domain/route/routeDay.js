import { LIMITS } from '../limits.js';
import { belongsOnRoute } from './stops.js';

// A route day is `{ day, stops: [{ jobId, addressId }], order }`, where `order` is one of:
//   'open'     the stops are as picked, and are ordered whenever they are shown
//   'nearest'  they were ordered from the user's location, and now hold still
//   'manual'   the user arranged them, and new stops go last

export const emptyRoute = (day) => ({ day, stops: [], order: 'open' });

export const hasStop = (route, jobId) => route.stops.some((stop) => stop.jobId === jobId);

export const isFull = (route) => route.stops.length >= LIMITS.routeStops;

export function addStop(route, jobId) {
  if (hasStop(route, jobId) || isFull(route)) return route;
  const order = route.order === 'manual' ? 'manual' : 'open';
  return { ...route, order, stops: [...route.stops, { jobId, addressId: null }] };
}

export function keepStops(route, keep) {
  const stops = route.stops.filter((stop) => keep(stop.jobId));
  if (stops.length === route.stops.length) return route;
  return stops.length === 0 ? emptyRoute(route.day) : { ...route, stops };
}

/** The route as it stands on `day`: a job that left the phone, or was closed, has left it too. */
export const currentRoute = (stored, day, findJob) =>
  keepStops(stored?.day === day ? stored : emptyRoute(day), (jobId) =>
    belongsOnRoute(findJob(jobId), day),
  );

export const reopenOrder = (route) => ({ ...route, order: 'open' });

/** Fixes the order and the addresses of a plan. */
export const settle = (route, { stops, unroutable }, order) => ({
  ...route,
  order,
  stops: [
    ...stops.map(({ job, address }) => ({ jobId: job.id, addressId: address.id })),
    ...unroutable.map((job) => ({ jobId: job.id, addressId: null })),
  ],
});

export function moveStop(route, plan, from, to) {
  const stops = [...plan.stops];
  stops.splice(to, 0, ...stops.splice(from, 1));
  return settle(route, { ...plan, stops }, 'manual');
}
