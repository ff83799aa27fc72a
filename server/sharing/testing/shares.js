import { randomUUID } from 'node:crypto';
import { accepted } from '../../testing/client.js';

export const shareOf = (job, overrides) => ({
  id: randomUUID(),
  jobId: job.id,
  recipients: ['lee@swift.example'],
  includeSummary: true,
  ...overrides,
});

/** Shares a job as its server, and gives the share with the `path` of its page. */
export async function addShare(backend, job, overrides, user = backend.server) {
  const share = accepted(await backend.call(user, 'POST', '/api/shares', shareOf(job, overrides)));
  return { ...share, path: new URL(share.url).pathname };
}
