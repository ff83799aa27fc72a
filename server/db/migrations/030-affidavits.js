import { addIndex, belongsTo, primaryKey, required } from '../columns.js';

export async function up(db) {
  // A redrawn signature is a new row, so that each affidavit names the one that it carries.
  await db.schema
    .createTable('signatures')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('storageKey', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('affidavits')
    .addColumn('id', 'text', primaryKey)
    .addColumn('jobId', 'text', belongsTo('jobs'))
    .addColumn('signerId', 'text', belongsTo('users'))
    .addColumn('signatureId', 'text', belongsTo('signatures'))
    .addColumn('attachmentId', 'text', belongsTo('attachments'))
    .addColumn('signedAt', 'text', required)
    .addColumn('receivedAt', 'text', required)
    .execute();
  await addIndex(db, 'affidavits', ['attachmentId'], { unique: true });

  await db.schema
    .createTable('affidavitAttempts')
    .addColumn('affidavitId', 'text', belongsTo('affidavits'))
    .addColumn('attemptId', 'text', belongsTo('attempts'))
    .addPrimaryKeyConstraint('affidavitAttempts_key', ['affidavitId', 'attemptId'])
    .execute();
}
