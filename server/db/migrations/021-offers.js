import { addIndex, belongsTo, mayBelongTo, primaryKey, required } from '../columns.js';

export async function up(db) {
  // `state` is never 'expired' here: that follows from the due date when an offer is read.
  await db.schema
    .createTable('offers')
    .addColumn('id', 'text', primaryKey)
    .addColumn('toCompanyId', 'text', belongsTo('companies'))
    .addColumn('fromName', 'text', required)
    .addColumn('fromEmail', 'text', required)
    .addColumn('recipientName', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('serviceType', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('dueDate', 'text', required)
    .addColumn('fee', 'integer', required)
    .addColumn('fingerprint', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('declineReason', 'text')
    .addColumn('jobId', 'text', mayBelongTo('jobs'))
    .addColumn('answerMailId', 'text', mayBelongTo('mails'))
    .addColumn('answeredAt', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'offers', ['toCompanyId', 'state', 'dueDate']);
  await addIndex(db, 'offers', ['toCompanyId', 'answeredAt']);
  await addIndex(db, 'offers', ['toCompanyId', 'createdAt']);

  await db.schema
    .createTable('offerDocuments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('offerId', 'text', belongsTo('offers'))
    .addColumn('position', 'integer', required)
    .addColumn('fileName', 'text', required)
    .addColumn('mimeType', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('storageKey', 'text', required)
    .execute();
  await addIndex(db, 'offerDocuments', ['offerId', 'position']);
}
