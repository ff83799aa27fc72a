import { randomUUID } from 'node:crypto';
import { inBatches, insertRows } from '../db/rows.js';
import { addAddresses } from './addresses.js';
import { syncStamp } from './changes.js';
import { withClientIds } from './clients.js';

const toRow = (change, job) => ({
  id: job.id ?? randomUUID(),
  companyId: change.companyId,
  number: job.number,
  recipientName: job.recipientName,
  description: job.description ?? '',
  instructions: job.instructions ?? '',
  serviceType: job.serviceType,
  court: job.court ?? null,
  caseNumber: job.caseNumber ?? null,
  caseTitle: job.caseTitle ?? null,
  clientId: job.clientId ?? null,
  assigneeId: job.assigneeId ?? null,
  dueDate: job.dueDate,
  status: job.status ?? 'pending',
  sourceOfferId: job.sourceOfferId ?? null,
  version: 1,
  ...syncStamp(change),
});

/** Adds valid jobs, shaped like `jobSchema`'s output, and gives their ids in order. */
export async function createJobs(change, jobs) {
  const ids = [];
  for (const batch of inBatches(jobs)) {
    const rows = (await withClientIds(change, batch)).map((job) => toRow(change, job));
    await insertRows(change.db, 'jobs', rows);
    await addAddresses(
      change,
      batch.flatMap((job, index) =>
        job.addresses.map((address, position) => ({ ...address, jobId: rows[index].id, position })),
      ),
    );
    ids.push(...rows.map(({ id }) => id));
  }
  return ids;
}
