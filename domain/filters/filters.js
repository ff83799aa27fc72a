import { addDays } from '../dates.js';
import { WEEK_DAYS } from '../jobs/due.js';

export const MOST_ATTEMPTS = 99;

/** The `assigneeId` that asks for jobs with nobody assigned. */
export const UNASSIGNED = 'unassigned';

// A due preset is kept by name, so that "Today" still means today after a restart tomorrow.
const DUE_PRESET_RANGES = {
  overdue: (today) => ({ dueFrom: '', dueTo: addDays(today, -1) }),
  today: (today) => ({ dueFrom: today, dueTo: today }),
  week: (today) => ({ dueFrom: today, dueTo: addDays(today, WEEK_DAYS) }),
};

export const DUE_PRESETS = Object.keys(DUE_PRESET_RANGES);

// Each filter that the user can remove on its own, and its fields when it is off.
const SWITCHED_OFF = {
  postalCode: { postalCode: '' },
  street: { street: '' },
  client: { client: '' },
  serviceType: { serviceType: '' },
  due: { duePreset: '', dueFrom: '', dueTo: '' },
  attempts: { minAttempts: 0, maxAttempts: MOST_ATTEMPTS },
  number: { number: '' },
  assignee: { assigneeId: '' },
};

export const NO_FILTERS = Object.assign({ statuses: [] }, ...Object.values(SWITCHED_OFF));

/** The names of the filters that are on, besides the statuses. */
export const activeFilters = (filters) =>
  Object.keys(SWITCHED_OFF).filter((name) =>
    Object.entries(SWITCHED_OFF[name]).some(([field, off]) => filters[field] !== off),
  );

export const countFilters = (filters) =>
  activeFilters(filters).length + (filters.statuses.length > 0 ? 1 : 0);

export const withoutFilter = (filters, name) => ({ ...filters, ...SWITCHED_OFF[name] });

export const toggleStatus = (statuses, status) =>
  statuses.includes(status) ? statuses.filter((other) => other !== status) : [...statuses, status];

export const dueRange = ({ duePreset, dueFrom, dueTo }, today) =>
  duePreset ? DUE_PRESET_RANGES[duePreset](today) : { dueFrom, dueTo };
