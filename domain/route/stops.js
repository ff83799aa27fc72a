import { localDay } from '../dates.js';
import { hasCoordinates } from '../geo/distance.js';
import { isOpen } from '../jobs/status.js';

const dayOf = (attempt) => localDay(Date.parse(attempt.attemptedAt));

export const attemptedOn = (job, day) => job.attempts.some((attempt) => dayOf(attempt) === day);

/** A closed job is no longer worth a drive, but one closed by today's visit stays as done. */
export const belongsOnRoute = (job, day) =>
  Boolean(job) && (isOpen(job.status) || (job.status !== 'canceled' && attemptedOn(job, day)));

/** The located addresses of a job, without those found bad on an earlier day if others remain. */
export function routableAddresses(job, day) {
  const located = job.addresses.filter(hasCoordinates);
  const wasBad = (address) =>
    job.attempts.some(
      (attempt) =>
        attempt.addressId === address.id &&
        attempt.outcome === 'bad_address' &&
        dayOf(attempt) < day,
    );
  const promising = located.filter((address) => !wasBad(address));
  return promising.length > 0 ? promising : located;
}
