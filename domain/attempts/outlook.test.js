import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verificationOutlook } from './outlook.js';

const DOOR = { lat: 37.7589, lng: -122.4148 };
const AT_DOOR = { ...DOOR, accuracyM: 10, time: 0 };
const DOWN_THE_ROAD = { ...AT_DOOR, lat: 37.77 };

const reading = (fixes, more) => ({ fixes, issue: null, searching: true, ...more });
const photoAt = (fix) => ({ capturedAt: '2027-01-05T09:02:00Z', fix, locating: false });

test('before a photo, the outlook follows the latest fix', () => {
  const walking = reading([DOWN_THE_ROAD, { ...AT_DOOR, time: 1000 }]);
  assert.equal(verificationOutlook([], walking, DOOR).state, 'verified');
  assert.equal(verificationOutlook([], walking, undefined).state, 'no_address');
});

test('with no fix it is searching, until the time is up or location is refused', () => {
  const reasonOf = (more) => verificationOutlook([], reading([], more), DOOR).unverifiedReason;
  assert.equal(verificationOutlook([], reading([]), DOOR).state, 'searching');
  assert.equal(reasonOf({ searching: false }), 'no_fix');
  assert.equal(reasonOf({ issue: 'denied' }), 'denied');
});

test('after a photo, only its fix counts, and the outlook says when a retake would verify', () => {
  assert.equal(
    verificationOutlook([photoAt(AT_DOOR)], reading([DOWN_THE_ROAD]), DOOR).state,
    'verified',
  );
  const early = verificationOutlook([photoAt(DOWN_THE_ROAD)], reading([AT_DOOR]), DOOR);
  assert.deepEqual([early.unverifiedReason, early.betterHere], ['too_far', true]);
});
