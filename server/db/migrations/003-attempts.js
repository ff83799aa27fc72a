import { addIndex, belongsTo, mayBelongTo, primaryKey, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('attempts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('jobId', 'text', belongsTo('jobs'))
    .addColumn('jobVersion', 'integer')
    .addColumn('addressId', 'text', belongsTo('addresses'))
    .addColumn('address', 'text', required)
    .addColumn('serverId', 'text', belongsTo('users'))
    .addColumn('serverName', 'text', required)
    .addColumn('attemptedAt', 'text', required)
    .addColumn('outcome', 'text', required)
    .addColumn('personServed', 'text')
    .addColumn('personDescription', 'text')
    .addColumn('manner', 'text')
    .addColumn('notes', 'text', required)
    .addColumn('firstNotes', 'text', required)
    .addColumn('notesEditedAt', 'text')
    .addColumn('photoIds', 'text', required)
    .addColumn('deviceLat', 'double precision')
    .addColumn('deviceLng', 'double precision')
    .addColumn('accuracyM', 'double precision')
    .addColumn('mocked', 'integer', required)
    .addColumn('locationIssue', 'text')
    .addColumn('distanceM', 'double precision')
    .addColumn('gpsVerified', 'integer', required)
    .addColumn('unverifiedReason', 'text')
    .addColumn('notifyClient', 'integer', required)
    .addColumn('flags', 'text', required)
    .addColumn('clockOffsetS', 'bigint')
    .addColumn('receivedAt', 'text', required)
    .execute();
  await addIndex(db, 'attempts', ['jobId']);

  await db.schema
    .createTable('noteEdits')
    .addColumn('id', 'text', primaryKey)
    .addColumn('attemptId', 'text', belongsTo('attempts'))
    .addColumn('notes', 'text', required)
    .addColumn('editedAt', 'text', required)
    .addColumn('receivedAt', 'text', required)
    .addColumn('syncSeq', 'integer', required)
    .execute();
  await addIndex(db, 'noteEdits', ['attemptId']);

  await db.schema
    .createTable('attachments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('jobId', 'text', belongsTo('jobs'))
    .addColumn('attemptId', 'text', mayBelongTo('attempts'))
    .addColumn('kind', 'text', required)
    .addColumn('listed', 'integer', required)
    .addColumn('fileName', 'text', required)
    .addColumn('mimeType', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('sha256', 'text', required)
    .addColumn('storageKey', 'text', required)
    .addColumn('capturedAt', 'text')
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('accuracyM', 'double precision')
    .addColumn('mocked', 'integer', required)
    .addColumn('createdBy', 'text', mayBelongTo('users'))
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'attachments', ['jobId']);
}
