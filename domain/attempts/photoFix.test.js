import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { awaitsFix, fixForPhoto } from './photoFix.js';

const PHOTO_TIME = Date.parse('2027-01-05T19:12:00-08:00');
const fixAt = (seconds, accuracyM) => ({ accuracyM, time: PHOTO_TIME + seconds * 1000 });

test('a photo takes the accurate fix that is nearest in time', () => {
  const fixes = [fixAt(-8, 5), fixAt(0, 80), fixAt(3, 50), fixAt(9, 4)];
  assert.equal(fixForPhoto(PHOTO_TIME, fixes), fixes[2]);
});

test('with no accurate fix it takes the most accurate, and a missing accuracy comes last', () => {
  const fixes = [fixAt(0, null), fixAt(1, 0), fixAt(1, -1), fixAt(2, 400), fixAt(15, 65)];
  assert.equal(fixForPhoto(PHOTO_TIME, fixes), fixes[4]);
});

test('the window runs from 10 s before the photo to 20 s after it', () => {
  for (const seconds of [-10, 20]) assert.ok(fixForPhoto(PHOTO_TIME, [fixAt(seconds, 5)]));
  for (const seconds of [-600, -10.001, 20.001]) {
    assert.equal(fixForPhoto(PHOTO_TIME, [fixAt(seconds, 5)]), null);
  }
});

test('keeping only the best fix so far gives the same answer as keeping them all', () => {
  const anyFix = fc
    .tuple(fc.integer({ min: -30, max: 40 }), fc.option(fc.integer({ min: -1, max: 120 })))
    .map(([seconds, accuracyM]) => fixAt(seconds, accuracyM));
  const property = fc.property(fc.array(anyFix), (fixes) => {
    const stepwise = fixes.reduce(
      (best, fix) => fixForPhoto(PHOTO_TIME, best ? [best, fix] : [fix]),
      null,
    );
    assert.equal(stepwise, fixForPhoto(PHOTO_TIME, fixes));
  });
  fc.assert(property, { seed: 20 });
});

test('a photo waits for a fix only while an accurate one can still come', () => {
  const waiting = { locating: true, fix: null, locationIssue: null };
  assert.equal(awaitsFix(waiting), true);
  assert.equal(awaitsFix({ ...waiting, fix: fixAt(0, 51) }), true);
  assert.equal(awaitsFix({ ...waiting, fix: fixAt(0, 50) }), false);
  assert.equal(awaitsFix({ ...waiting, locationIssue: 'denied' }), false);
  assert.equal(awaitsFix({ ...waiting, locating: false }), false);
});
