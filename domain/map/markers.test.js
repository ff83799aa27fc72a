import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NO_FILTERS } from '../filters/filters.js';
import { MAX_ZOOM } from './camera.js';
import { gridFor, MAX_MARKERS } from './grid.js';
import { markersOf } from './markers.js';
import { isOnMap, pinsOf } from './pins.js';
import { resolveSelection, selectMarker, turnPage } from './selection.js';
import { jobAt, MISSION, NOWHERE, offset } from './testing/places.js';

const PHONE = { width: 390, height: 560 };

const markersAt = (zoom, jobs, size = PHONE) =>
  markersOf(pinsOf(jobs, NO_FILTERS), gridFor({ ...MISSION, zoom }, size));

test('near jobs are one cluster from afar and separate pins close up', () => {
  const jobs = [jobAt(MISSION), jobAt(offset(150, 0), { status: 'served' })];
  const [cluster, ...others] = markersAt(11, jobs);
  assert.deepEqual([cluster.kind, cluster.count, others], ['cluster', 2, []]);
  assert.deepEqual([cluster.mix.pending, cluster.mix.served], [1, 1]);
  assert.deepEqual(
    markersAt(17, jobs).map(({ kind, status }) => `${status} ${kind}`),
    ['served pin', 'pending pin'],
  );
});

test('a building is one pin at every zoom, in the colour of its open work', () => {
  const jobs = [jobAt(MISSION, { status: 'served' }), jobAt(MISSION, { status: 'in_progress' })];
  for (const zoom of [4, 12, MAX_ZOOM]) {
    const [{ kind, count, status, key }] = markersAt(zoom, jobs);
    assert.deepEqual(
      { kind, count, status, key },
      { kind: 'pin', count: 2, status: 'in_progress', key: jobs[0].addresses[0].id },
    );
  }
});

test('an address with only an area is approximate, and one with neither is not on the map', () => {
  const vague = jobAt({ ...NOWHERE, area: MISSION });
  const lost = jobAt(NOWHERE);
  assert.deepEqual(
    markersAt(14, [vague, lost]).map(({ approximate, count }) => [approximate, count]),
    [[true, 1]],
  );
  assert.deepEqual([isOnMap(vague, NO_FILTERS), isOnMap(lost, NO_FILTERS)], [true, false]);
});

test('a job is not on the map when only an address outside the filter is located', () => {
  const job = jobAt([MISSION, { ...NOWHERE, postalCode: '10001' }]);
  const filters = { ...NO_FILTERS, postalCode: '10001' };
  assert.equal(isOnMap(job, filters), false);
  assert.deepEqual(pinsOf([job], filters), []);
});

test('a full screen of jobs stays within the limit on a large tablet', () => {
  const jobs = Array.from({ length: 10_000 }, (_, index) =>
    jobAt(offset((Math.floor(index / 100) - 50) * 40, ((index % 100) - 50) * 40)),
  );
  const { length } = markersAt(16, jobs, { width: 1366, height: 1024 });
  assert.ok(length > 100 && length <= MAX_MARKERS, `${length} markers`);
});

test('paging visits each of 500 jobs at one point, urgent first, and wraps round', () => {
  const jobs = Array.from({ length: 499 }, () => jobAt(MISSION, { status: 'served' }));
  jobs.push(jobAt(MISSION));
  const pins = pinsOf(jobs, NO_FILTERS);
  let shown = resolveSelection(selectMarker(markersAt(15, jobs)[0]), pins);
  assert.equal(shown.pin.job, jobs[499]);
  assert.equal(resolveSelection(turnPage(shown, -1), pins).index, 499);

  const seen = new Set();
  while (!seen.has(shown.pin.job)) {
    seen.add(shown.pin.job);
    shown = resolveSelection(turnPage(shown, 1), pins);
  }
  assert.equal(seen.size, 500);
});

test('a selection follows its job through a sync, and ends when its jobs are gone', () => {
  const [first, second] = [jobAt(MISSION), jobAt(MISSION)];
  const selection = selectMarker(markersAt(15, [first, second])[0]);
  const shownAmong = (jobs) => resolveSelection(selection, pinsOf(jobs, NO_FILTERS));
  const served = { ...first, status: 'served' };

  assert.deepEqual(
    [shownAmong([second, served]).pin.job, shownAmong([second, served]).index],
    [served, 0],
  );
  assert.equal(shownAmong([second]).pin.job, second);
  assert.equal(shownAmong([]), null);
});
