/** Called inside the attempt's transaction, with the job's row. */
export async function queueNotices(_change, _job, _attempt) {}

/** A Map from attempt id to its notices. */
export const noticesOfAttempts = async (_context, _attemptIds) => new Map();
