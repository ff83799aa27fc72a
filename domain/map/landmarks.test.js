import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metresBetween } from '../geo/distance.js';
import { placeLabels } from './labels.js';
import { citiesOf, streetsOf } from './landmarks.js';
import { project, unproject, worldPixels } from './projection.js';
import { jobAt, MISSION, NOWHERE, offset } from './testing/places.js';

const PHONE = { width: 390, height: 560 };

test('doors in a row give their street, which runs a little past them', () => {
  const [street, ...others] = streetsOf(
    [offset(0, 10), offset(300, -10), offset(600, 10)].map((door) => jobAt(door)),
  );
  assert.deepEqual([street.name, others], ['Folsom St', []]);
  assert.equal(Math.round(metresBetween(...street.ends.map(unproject)) / 10), 74);
});

test('no line is drawn through a bend, one building or doors far apart', () => {
  const bend = [MISSION, offset(300, 0), offset(300, 300)];
  for (const doors of [bend, [MISSION, MISSION], [MISSION, offset(5000, 0)]]) {
    const streets = streetsOf(doors.map((door) => jobAt(door)));
    assert.deepEqual(
      streets.map(({ ends }) => ends),
      doors.map(() => undefined),
    );
  }
});

test('from afar, neighbouring towns take the name of the busiest', () => {
  const daly = { ...offset(-8000, 0), city: 'Daly City' };
  const cities = citiesOf(
    [daly, MISSION, MISSION, { ...NOWHERE, city: 'Lost' }].map((door) => jobAt(door)),
  );
  const namesAt = (zoom) =>
    placeLabels(cities, [], { ...MISSION, zoom }, PHONE).map(({ landmark }) => landmark.name);
  assert.deepEqual(namesAt(6), ['San Francisco']);
  assert.deepEqual(namesAt(11), ['San Francisco', 'Daly City']);
});

test('a name moves out from under a marker', () => {
  const marker = { kind: 'cluster', ...project(MISSION) };
  const [label] = placeLabels(citiesOf([jobAt(MISSION)]), [marker], { ...MISSION, zoom: 8 }, PHONE);
  assert.ok((label.y - marker.y) * worldPixels(8) > 30);
});
