import { isOpen } from '../jobs/status.js';
import { rememberLast } from '../rememberLast.js';
import { foldedWords } from '../search/fold.js';
import { asWordStarts, foldName, hasWords } from '../search/words.js';
import { activeFilters, dueRange, MOST_ATTEMPTS, UNASSIGNED } from './filters.js';

const compact = (text) => foldName(text).split(' ').join('');

function postalCodeTest(postalCode) {
  const prefix = compact(postalCode);
  if (!/^\d+$/.test(prefix)) {
    return (address) => compact(address.postalCode ?? '').startsWith(prefix);
  }
  const zip = prefix.slice(0, 5);
  return (address) => (address.postalCode ?? '').startsWith(zip);
}

function nameTest(text) {
  const starts = asWordStarts(foldedWords(text));
  return (name) => hasWords(foldName(name), starts);
}

const addressTests = rememberLast((postalCode, street) => ({
  hasPostalCode: postalCodeTest(postalCode),
  isStreet: nameTest(street),
}));

/** Whether the filters on postal code and street, if any, allow this address. */
export function addressMatches(address, { postalCode, street }) {
  if (!postalCode && !street) return true;
  const { hasPostalCode, isStreet } = addressTests(postalCode, street);
  return (!postalCode || hasPostalCode(address)) && (!street || isStreet(address.line1));
}

const JOB_TESTS = {
  postalCode({ postalCode }) {
    const hasPostalCode = postalCodeTest(postalCode);
    return (job) => job.addresses.some(hasPostalCode);
  },
  street({ street }) {
    const isStreet = nameTest(street);
    return (job) => job.addresses.some((address) => isStreet(address.line1));
  },
  client({ client }) {
    const isClient = nameTest(client);
    return (job) => isClient(job.client?.name ?? '');
  },
  serviceType({ serviceType }) {
    return (job) => job.serviceType === serviceType;
  },
  due(filters, today) {
    const { dueFrom, dueTo } = dueRange(filters, today);
    // A job that is finished is not overdue, however old its due date.
    const openOnly = filters.duePreset === 'overdue';
    return ({ dueDate, status }) =>
      dueDate >= dueFrom && (!dueTo || dueDate <= dueTo) && (!openOnly || isOpen(status));
  },
  attempts({ minAttempts, maxAttempts }) {
    const most = maxAttempts === MOST_ATTEMPTS ? Infinity : maxAttempts;
    return (job) => job.attemptCount >= minAttempts && job.attemptCount <= most;
  },
  number({ number }) {
    const wanted = compact(number);
    return (job) => compact(job.number).includes(wanted);
  },
  assignee({ assigneeId }) {
    return (job) => (job.assigneeId ?? UNASSIGNED) === assigneeId;
  },
};

/** The `{ job }` items that pass every filter but the statuses, which are counted first. */
export const applyFilters = (items, filters, today) =>
  activeFilters(filters).reduce((passed, name) => {
    const test = JOB_TESTS[name](filters, today);
    return passed.filter(({ job }) => test(job));
  }, items);
