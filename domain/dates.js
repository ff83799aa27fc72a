import { utc } from '@date-fns/utc/utc';
import { format } from 'date-fns/format';

// A "day" is a YYYY-MM-DD string. A "stamp" is an ISO time that keeps its UTC offset.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const STAMP_PATTERN =
  /^(\d{4}-\d{2}-\d{2})T((?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d{1,9})?)?)(Z|[+-](?:0\d|1[0-4]):[0-5]\d)$/;

const midnightUtc = (day) => Date.parse(`${day}T00:00:00Z`);
const utcDay = (time) => new Date(time).toISOString().slice(0, 10);

export function isDay(text) {
  if (!DAY_PATTERN.test(text)) return false;
  const time = midnightUtc(text);
  return !Number.isNaN(time) && utcDay(time) === text;
}

export function isStamp(text) {
  const parts = STAMP_PATTERN.exec(text);
  return parts !== null && isDay(parts[1]);
}

/** The day that this device's calendar shows at `time`. */
export const localDay = (time) => format(time, 'yyyy-MM-dd');

/** `time` on this device's clock, with its offset. */
export const localStamp = (time) => format(time, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");

export const addDays = (day, count) => utcDay(midnightUtc(day) + count * DAY_MS);

export const daysBetween = (from, to) => (midnightUtc(to) - midnightUtc(from)) / DAY_MS;

export const formatDay = (day, pattern) => format(midnightUtc(day), pattern, { in: utc });

/** Prints the wall-clock time at which a stamp was made, wherever it is read. */
export function formatStamp(stamp, pattern) {
  const [, day, clock] = STAMP_PATTERN.exec(stamp);
  return format(Date.parse(`${day}T${clock}Z`), pattern, { in: utc });
}

export function formatOffset(stamp) {
  const offset = STAMP_PATTERN.exec(stamp)[3];
  return offset === 'Z' ? 'UTC' : `UTC${offset}`;
}
