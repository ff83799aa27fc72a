export const JOB_STATUSES = ['pending', 'in_progress', 'served', 'non_served', 'canceled'];

/** The statuses that an admin may set by hand. */
export const ADMIN_STATUSES = ['non_served', 'canceled'];

export const isOpen = (status) => status === 'pending' || status === 'in_progress';

export const acceptsAttempts = (status) => status !== 'canceled';

export const takesAffidavit = (status) => status === 'served' || status === 'non_served';

/** An attempt never moves a status backwards, and never revives a canceled job. */
export function statusAfterAttempt(status, outcome) {
  if (status === 'canceled') return status;
  if (outcome === 'served') return 'served';
  return status === 'pending' ? 'in_progress' : status;
}
