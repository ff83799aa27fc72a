import { addIndex, belongsTo, mayBelongTo, primaryKey, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('companies')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('syncEpoch', 'text', required)
    .addColumn('syncSeq', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('companyId', 'text', mayBelongTo('companies'))
    .addColumn('role', 'text')
    .addColumn('displayName', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('passwordHash', 'text')
    .addColumn('signatureId', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'users', ['email'], { unique: true });
  await addIndex(db, 'users', ['companyId']);

  await db.schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('createdAt', 'text', required)
    .addColumn('expiresAt', 'text')
    .execute();
  await addIndex(db, 'sessions', ['userId']);

  await db.schema
    .createTable('signInCodes')
    .addColumn('codeHash', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('redirectUri', 'text', required)
    .addColumn('codeChallenge', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await db.schema
    .createTable('answers')
    .addColumn('kind', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('fingerprint', 'text', required)
    .addColumn('answer', 'text', required)
    .addPrimaryKeyConstraint('answers_key', ['kind', 'id'])
    .execute();
}
