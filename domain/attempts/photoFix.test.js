import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fixForPhoto, fixWaitMs } from './photoFix.js';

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

test('a photo waits out its 20 s unless it has an accurate fix', () => {
  const photo = (fix) => ({ capturedAt: '2027-01-05T19:12:00.000-08:00', fix });
  assert.equal(fixWaitMs(photo(null), PHOTO_TIME + 5000), 15_000);
  assert.equal(fixWaitMs(photo(fixAt(0, 51)), PHOTO_TIME + 5000), 15_000);
  assert.equal(fixWaitMs(photo(fixAt(0, 50)), PHOTO_TIME + 5000), 0);
  assert.equal(fixWaitMs(photo(null), PHOTO_TIME + 20_000), 0);
  assert.equal(fixWaitMs(photo(null), PHOTO_TIME - 3_600_000), 0);
});
