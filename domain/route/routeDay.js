// A route day is `{ day, stops: [{ jobId, addressId }], order }`, where `order` is one of:
//   'open'     the stops are as picked, and are ordered whenever they are shown
//   'nearest'  they were ordered from the user's location, and now hold still
//   'manual'   the user arranged them, and new stops go last

export const emptyRoute = (day) => ({ day, stops: [], order: 'open' });

/** Yesterday's route is not today's. */
export const routeOn = (route, day) => (route?.day === day ? route : emptyRoute(day));

export const hasStop = (route, jobId) => route.stops.some((stop) => stop.jobId === jobId);

export const addStop = (route, jobId) => ({
  ...route,
  stops: [...route.stops, { jobId, addressId: null }],
  order: route.order === 'manual' ? 'manual' : 'open',
});

export function keepStops(route, keep) {
  const stops = route.stops.filter((stop) => keep(stop.jobId));
  if (stops.length === route.stops.length) return route;
  return stops.length === 0 ? emptyRoute(route.day) : { ...route, stops };
}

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
