// A cursor holds a place in one user's feed: a phase, and the last (syncSeq, id) that was sent.
// A full pull sends the open jobs up to change `upTo`, then the closed ones, then later changes.
const PHASES = ['open', 'closed', 'changes'];

const scopeOf = (user, company) => [company.syncEpoch, user.companyId, user.id, user.role].join();

export const writeCursor = (user, company, { phase, upTo, syncSeq, id }) =>
  Buffer.from(JSON.stringify([scopeOf(user, company), phase, upTo, syncSeq, id])).toString(
    'base64url',
  );

function decode(cursor) {
  try {
    return [...JSON.parse(Buffer.from(cursor, 'base64url').toString())];
  } catch {
    return [];
  }
}

/** The place that a cursor holds, or null if this copy of the data did not issue it to this user. */
export function readCursor(user, company, cursor) {
  const [scope, phase, upTo, syncSeq, id] = decode(cursor);
  const reached = (number) => Number.isInteger(number) && number <= company.syncSeq;
  const sound =
    scope === scopeOf(user, company) &&
    PHASES.includes(phase) &&
    reached(upTo) &&
    reached(syncSeq) &&
    (id === null || typeof id === 'string');
  return sound ? { phase, upTo, syncSeq, id } : null;
}
