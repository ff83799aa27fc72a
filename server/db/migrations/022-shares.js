import { addIndex, belongsTo, primaryKey, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('shares')
    .addColumn('id', 'text', primaryKey)
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('jobId', 'text', belongsTo('jobs'))
    .addColumn('includeSummary', 'integer', required)
    .addColumn('attemptIds', 'text', required)
    .addColumn('includePhotos', 'integer', required)
    .addColumn('token', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .addColumn('createdBy', 'text', belongsTo('users'))
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'shares', ['token'], { unique: true });
  await addIndex(db, 'shares', ['companyId', 'createdAt']);
  await addIndex(db, 'shares', ['createdBy', 'createdAt']);

  // An `outsider` was neither staff nor a contact of the job's client.
  await db.schema
    .createTable('shareRecipients')
    .addColumn('shareId', 'text', belongsTo('shares'))
    .addColumn('email', 'text', required)
    .addColumn('outsider', 'integer', required)
    .addColumn('mailId', 'text', belongsTo('mails'))
    .addPrimaryKeyConstraint('shareRecipients_key', ['shareId', 'email'])
    .execute();
}
