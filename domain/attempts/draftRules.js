import { MINUTE_MS } from '../dates.js';
import { hasCoordinates, metresBetween } from '../geo/distance.js';
import { LIMITS } from '../limits.js';
import { VERIFIED_WITHIN_M } from './verification.js';

export const DRAFT_OPEN_MS = 10 * MINUTE_MS;

/** The photo whose time and fix the attempt takes. */
export const earliestPhoto = (photos) =>
  photos.reduce(
    (first, photo) => (Date.parse(photo.capturedAt) < Date.parse(first.capturedAt) ? photo : first),
    photos[0],
  );

/**
 * Ten minutes after its earliest photo a draft takes no more, so that a morning photo never
 * verifies an evening visit. A clock set back that far closes it too.
 */
export const isClosed = (photos, now) =>
  photos.length > 0 &&
  Math.abs(now - Date.parse(earliestPhoto(photos).capturedAt)) >= DRAFT_OPEN_MS;

export const isCapturing = (photos) => photos.some((photo) => photo.state === 'taking');

/** Whether the shutter works now. It waits for the camera, but never for compression. */
export const takesPhoto = ({ photos, saving }, now) =>
  !saving &&
  photos.length < LIMITS.photosPerAttempt &&
  !isCapturing(photos) &&
  !isClosed(photos, now);

/** A job's only address, or the only one within 150 m of the fix. Otherwise null. */
export function preselectAddress(addresses, fix) {
  if (addresses.length === 1) return addresses[0];
  if (!hasCoordinates(fix)) return null;
  const near = addresses.filter(
    (address) => hasCoordinates(address) && metresBetween(fix, address) <= VERIFIED_WITHIN_M,
  );
  return near.length === 1 ? near[0] : null;
}

/** Adds a stock phrase to the notes as a sentence of its own. */
export function withPhrase(notes, phrase) {
  const before = notes.trimEnd();
  if (before === '') return `${phrase}.`;
  return `${before}${/[.!?,;:]$/.test(before) ? '' : '.'} ${phrase}.`;
}

/** Whether a draft is still unfinished, and holds a photo or something typed. */
export const isWorthKeeping = ({ ended, photos, values }) =>
  !ended &&
  (photos.length > 0 ||
    [values.notes, values.personServed, values.personDescription].some((text) => text.trim()));

const startOf = ({ photos }) =>
  photos.length > 0 ? Date.parse(earliestPhoto(photos).capturedAt) : 0;

export const newestDraftFirst = (a, b) => startOf(b) - startOf(a);
