import assert from 'node:assert/strict';
import { test } from 'node:test';
import { localDay, localStamp } from '../dates.js';
import { jobAt, MISSION, NOWHERE, offset } from '../map/testing/places.js';
import { planRoute } from './planRoute.js';
import {
  addStop,
  currentRoute,
  emptyRoute,
  hasStop,
  keepStops,
  moveStop,
  settle,
} from './routeDay.js';

const TODAY = '2027-01-06';

const east = (metres) => jobAt(offset(0, metres));
const pick = (jobs, day = TODAY) => jobs.map(({ id }) => id).reduce(addStop, emptyRoute(day));
const finder = (jobs) => (id) => jobs.find((job) => job.id === id);
const plan = (route, jobs, here) =>
  planRoute(currentRoute(route, TODAY, finder(jobs)), finder(jobs), here);
const idsOf = (jobs) => jobs.map(({ id }) => id);
const orderOf = ({ stops }) => idsOf(stops.map(({ job }) => job));

const attempted = (job, localTime, outcome = 'not_served') => ({
  ...job,
  attempts: [
    { addressId: job.addresses[0].id, outcome, attemptedAt: localStamp(new Date(localTime)) },
  ],
});

test('each stop is the nearest to the one before, starting from the user', () => {
  const jobs = [east(3000), east(-1500), east(1000)];
  const planned = plan(pick(jobs), jobs, MISSION);
  assert.deepEqual(orderOf(planned), idsOf([jobs[2], jobs[0], jobs[1]]));
  assert.equal(planned.next.job, jobs[2]);
  // 7.5 km in straight lines, so 9.75 km of town driving.
  assert.ok(Math.abs(planned.totalMeters - 9750) < 5);
  assert.equal(Math.round(planned.totalSeconds / 60), 18);
});

test('with no location the first job picked leads, and has no drive before it', () => {
  const jobs = [east(3000), east(-1500), east(1000)];
  const planned = plan(pick(jobs), jobs, null);
  assert.deepEqual(orderOf(planned), idsOf([jobs[0], jobs[2], jobs[1]]));
  assert.equal(planned.stops[0].drive, null);
});

test('a job is visited at its nearest address, unless that was found bad before today', () => {
  const job = jobAt([offset(0, 100), offset(0, 5000)]);
  const addressOf = (one) => plan(pick([one]), [one], MISSION).stops[0].address;
  assert.equal(addressOf(job), job.addresses[0]);
  assert.equal(addressOf(attempted(job, '2027-01-04T12:00', 'bad_address')), job.addresses[1]);
});

test('a job with no located address cannot be routed, even with an area', () => {
  const jobs = [jobAt({ ...NOWHERE, area: MISSION }), east(500)];
  const planned = plan(pick(jobs), jobs, MISSION);
  assert.deepEqual(planned.unroutable, [jobs[0]]);
  assert.deepEqual(orderOf(planned), [jobs[1].id]);
});

test('a settled route holds its order as the user drives, until a job is added', () => {
  const jobs = [east(1000), east(2000), east(3000)];
  const picked = pick(jobs.slice(0, 2));
  const settled = settle(picked, plan(picked, jobs, MISSION), 'nearest');
  const farEnd = offset(0, 4000);
  assert.deepEqual(orderOf(plan(settled, jobs, farEnd)), idsOf(jobs.slice(0, 2)));
  assert.deepEqual(
    orderOf(plan(addStop(settled, jobs[2].id), jobs, farEnd)),
    idsOf(jobs).reverse(),
  );
});

test("the user's own order is kept, and a new job goes last", () => {
  const jobs = [east(1000), east(2000), east(10)];
  const picked = pick(jobs.slice(0, 2));
  const arranged = addStop(moveStop(picked, plan(picked, jobs, MISSION), 1, 0), jobs[2].id);
  assert.deepEqual(orderOf(plan(arranged, jobs, MISSION)), idsOf([jobs[1], jobs[0], jobs[2]]));
});

test('a job that is gone, canceled or closed leaves; one served today stays as done', () => {
  const picked = [east(100), east(200), east(300), east(400), east(500)];
  const jobs = [
    { ...attempted(picked[1], `${TODAY}T09:00`), status: 'canceled' },
    { ...picked[2], status: 'non_served' },
    { ...attempted(picked[3], `${TODAY}T09:00`, 'served'), status: 'served' },
    picked[4],
  ];
  const planned = plan(pick(picked), jobs, MISSION);
  assert.deepEqual(orderOf(planned), idsOf(picked.slice(3)));
  assert.equal(planned.next.job, picked[4]);
  assert.equal(planned.totalMeters, planned.next.drive.metres);
});

test('a route takes a job once, and at most 25 of them', () => {
  const jobs = Array.from({ length: 26 }, (_, index) => east(index * 100));
  const { stops } = pick([jobs[0], ...jobs]);
  assert.deepEqual(
    stops.map(({ jobId }) => jobId),
    idsOf(jobs.slice(0, 25)),
  );
});

test('removing the last stop forgets a manual order', () => {
  const job = east(100);
  const route = { ...pick([job]), order: 'manual' };
  assert.equal(
    keepStops(route, () => true),
    route,
  );
  assert.deepEqual(
    keepStops(route, () => false),
    emptyRoute(TODAY),
  );
});

for (const zone of ['America/Los_Angeles', 'Pacific/Auckland']) {
  for (const clock of ['00:30', '23:30']) {
    test(`the route day is the phone's day at ${clock} in ${zone}`, () => {
      process.env.TZ = zone;
      const today = localDay(new Date(`${TODAY}T${clock}`));
      const jobs = [
        attempted(east(100), `${TODAY}T00:10`),
        attempted(east(200), '2027-01-05T23:50'),
      ];
      const route = currentRoute(pick(jobs), today, finder(jobs));
      assert.ok(hasStop(route, jobs[0].id));
      assert.equal(plan(route, jobs, MISSION).next.job, jobs[1]);
      assert.deepEqual(currentRoute(pick(jobs, '2027-01-05'), today, finder(jobs)).stops, []);
    });
  }
}
