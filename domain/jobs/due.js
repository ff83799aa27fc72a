import { addDays } from '../dates.js';
import { isOpen } from './status.js';

export const WEEK_DAYS = 7;

/** The section of the list that a job is in when sorted by due date. */
export function dueSection({ status, dueDate }, today) {
  if (!isOpen(status)) return 'closed';
  if (dueDate < today) return 'overdue';
  if (dueDate === today) return 'today';
  if (dueDate === addDays(today, 1)) return 'tomorrow';
  return dueDate <= addDays(today, WEEK_DAYS) ? 'week' : 'later';
}
