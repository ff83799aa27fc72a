import { isAccurate } from './verification.js';

// A fix here is `{ lat, lng, accuracyM, mocked, time }`, with `time` in milliseconds.

export const FIX_BEFORE_PHOTO_MS = 10_000;
export const FIX_AFTER_PHOTO_MS = 20_000;

const radius = (fix) => (fix.accuracyM > 0 ? fix.accuracyM : Infinity);

const lowest = (items, measure) =>
  items.reduce((best, item) => (measure(item) < measure(best) ? item : best));

/**
 * Of the fixes made from 10 s before a photo to 20 s after it: the nearest in time that is
 * accurate, else the most accurate, else null.
 */
export function fixForPhoto(photoTime, fixes) {
  const gap = (fix) => Math.abs(fix.time - photoTime);
  const candidates = fixes
    .filter(({ time }) => time >= photoTime - FIX_BEFORE_PHOTO_MS)
    .filter(({ time }) => time <= photoTime + FIX_AFTER_PHOTO_MS)
    .sort((a, b) => gap(a) - gap(b));
  if (candidates.length === 0) return null;
  return candidates.find(isAccurate) ?? lowest(candidates, radius);
}

/** How much longer a photo waits for a better fix: 0 once it has an accurate one. */
export function fixWaitMs({ capturedAt, fix }, now) {
  if (fix && isAccurate(fix)) return 0;
  const left = Date.parse(capturedAt) + FIX_AFTER_PHOTO_MS - now;
  // Setting the clock back must not keep the watch running.
  return left > 0 && left <= FIX_AFTER_PHOTO_MS ? left : 0;
}
