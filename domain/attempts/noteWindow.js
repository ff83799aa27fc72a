import { DAY_MS } from '../dates.js';

/** Only the author edits notes, within 24 hours of the attempt by the phone's clock. */
export const mayEditNotes = (attempt, userId, editTime) =>
  attempt.serverId === userId && editTime - Date.parse(attempt.attemptedAt) <= DAY_MS;
