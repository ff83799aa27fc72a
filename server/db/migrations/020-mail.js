import { addIndex, belongsTo, mayBelongTo, primaryKey, required } from '../columns.js';

export async function up(db) {
  // `dueAt` is when to try next, if ever. `jobId` names the job that shows this mail's status.
  await db.schema
    .createTable('mails')
    .addColumn('id', 'text', primaryKey)
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('jobId', 'text', mayBelongTo('jobs'))
    .addColumn('recipient', 'text', required)
    .addColumn('replyTo', 'text')
    .addColumn('subject', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('dueAt', 'text')
    .addColumn('sentAt', 'text')
    .execute();
  await addIndex(db, 'mails', ['dueAt']);

  await db.schema
    .createTable('notices')
    .addColumn('attemptId', 'text', belongsTo('attempts'))
    .addColumn('clientEmail', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('mailId', 'text', belongsTo('mails'))
    .addPrimaryKeyConstraint('notices_key', ['attemptId', 'clientEmail'])
    .execute();
}
