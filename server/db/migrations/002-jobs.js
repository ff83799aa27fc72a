import { addIndex, belongsTo, mayBelongTo, primaryKey, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('clients')
    .addColumn('id', 'text', primaryKey)
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('name', 'text', required)
    .addColumn('contacts', 'text', required)
    .addColumn('fingerprint', 'text', required)
    .execute();
  await addIndex(db, 'clients', ['companyId', 'fingerprint'], { unique: true });

  await db.schema
    .createTable('jobs')
    .addColumn('id', 'text', primaryKey)
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('number', 'text', required)
    .addColumn('recipientName', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('instructions', 'text', required)
    .addColumn('serviceType', 'text', required)
    .addColumn('court', 'text')
    .addColumn('caseNumber', 'text')
    .addColumn('caseTitle', 'text')
    .addColumn('clientId', 'text', mayBelongTo('clients'))
    .addColumn('assigneeId', 'text', mayBelongTo('users'))
    .addColumn('dueDate', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('sourceOfferId', 'text')
    .addColumn('version', 'integer', required)
    .addColumn('syncSeq', 'integer', required)
    .addColumn('updatedAt', 'text', required)
    .execute();
  await addIndex(db, 'jobs', ['companyId', 'number'], { unique: true });
  await addIndex(db, 'jobs', ['companyId', 'syncSeq', 'id', 'status']);
  await addIndex(db, 'jobs', ['assigneeId', 'syncSeq', 'id', 'status']);

  await db.schema
    .createTable('addresses')
    .addColumn('id', 'text', primaryKey)
    .addColumn('jobId', 'text', belongsTo('jobs'))
    .addColumn('position', 'integer', required)
    .addColumn('line1', 'text', required)
    .addColumn('line2', 'text')
    .addColumn('city', 'text', required)
    .addColumn('region', 'text', required)
    .addColumn('postalCode', 'text', required)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('geocodeStatus', 'text', required)
    .addColumn('areaLat', 'double precision')
    .addColumn('areaLng', 'double precision')
    .addColumn('retiredAt', 'text')
    .execute();
  await addIndex(db, 'addresses', ['jobId', 'position']);

  // Who held a job, and whether it was canceled, up to and including `lastVersion`.
  await db.schema
    .createTable('pastTerms')
    .addColumn('jobId', 'text', belongsTo('jobs'))
    .addColumn('lastVersion', 'integer', required)
    .addColumn('assigneeId', 'text', mayBelongTo('users'))
    .addColumn('canceled', 'integer', required)
    .addColumn('endedAt', 'text', required)
    .addPrimaryKeyConstraint('pastTerms_key', ['jobId', 'lastVersion'])
    .execute();

  // Jobs taken from a user, so that their next sync can name them.
  await db.schema
    .createTable('removals')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('syncSeq', 'integer', required)
    .addColumn('jobId', 'text', belongsTo('jobs'))
    .addPrimaryKeyConstraint('removals_key', ['userId', 'syncSeq', 'jobId'])
    .execute();
}
