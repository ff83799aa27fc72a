// The rules of search and filters, written the slow and obvious way, with none of the real code.

const DAY = 86_400_000;

const plain = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[øßł]/g, (letter) => ({ ø: 'o', ß: 'ss', ł: 'l' })[letter])
    .replace(/[^\p{L}\p{N}\s]/gu, '');

export const wordsOf = (text) => plain(text).split(/\s+/).filter(Boolean);

const isOpen = (job) => ['pending', 'in_progress'].includes(job.status);
const daysAhead = (job, today) => (Date.parse(job.dueDate) - Date.parse(today)) / DAY;

const startsWords = (name, text) =>
  wordsOf(text).every((start) => wordsOf(name).some((word) => word.startsWith(start)));

function isDue(job, { duePreset, dueFrom, dueTo }, today) {
  const days = daysAhead(job, today);
  if (duePreset === 'overdue') return days < 0 && isOpen(job);
  if (duePreset === 'today') return days === 0;
  if (duePreset === 'week') return days >= 0 && days <= 7;
  return (!dueFrom || job.dueDate >= dueFrom) && (!dueTo || job.dueDate <= dueTo);
}

export function passes(job, filters, today) {
  const joined = (text) => wordsOf(text).join('');
  const postalCode = joined(filters.postalCode.replace(/^(\d{5}).*/, '$1'));
  return [
    filters.statuses.length === 0 || filters.statuses.includes(job.status),
    !filters.serviceType || job.serviceType === filters.serviceType,
    job.addresses.some((address) => joined(address.postalCode).startsWith(postalCode)),
    job.addresses.some((address) => startsWords(address.line1, filters.street)),
    startsWords(job.client?.name ?? '', filters.client),
    joined(job.number).includes(joined(filters.number)),
    !filters.assigneeId || filters.assigneeId === (job.assigneeId ?? 'unassigned'),
    job.attemptCount >= filters.minAttempts,
    Math.min(job.attemptCount, 99) <= filters.maxAttempts,
    isDue(job, filters, today),
  ].every(Boolean);
}

export const matches = (job, text) =>
  wordsOf(text).every((word) =>
    [job.number, job.recipientName, job.description].some((field) => plain(field).includes(word)),
  );

export function sectionOf(job, today) {
  const days = daysAhead(job, today);
  if (!isOpen(job)) return 'closed';
  if (days < 0) return 'overdue';
  return ['today', 'tomorrow'][days] ?? (days <= 7 ? 'week' : 'later');
}

export function inDueOrder(jobs) {
  const byNumber = [...jobs].sort((a, b) => (a.number < b.number ? -1 : 1));
  const sooner = (a, b) => Date.parse(a.dueDate) - Date.parse(b.dueDate);
  return [
    ...byNumber.filter(isOpen).sort(sooner),
    ...byNumber.filter((job) => !isOpen(job)).sort((a, b) => sooner(b, a)),
  ];
}
