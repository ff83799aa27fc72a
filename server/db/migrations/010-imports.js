import { sql } from 'kysely';
import { belongsTo, required } from '../columns.js';

const POINT_TEXT = ['house', 'postalCode', 'city', 'region', 'unit'];

export async function up(db) {
  // What the last imported file said about the two fields that the app can also change.
  await db.schema
    .createTable('lastImports')
    .addColumn('jobId', 'text', (column) => belongsTo('jobs')(column).primaryKey())
    .addColumn('status', 'text', required)
    .addColumn('assignee', 'text', required)
    .execute();

  // A point is all key, so loading a file twice adds nothing. With no row id, it is stored once.
  const points = db.schema
    .createTable('addressPoints')
    .addColumn('companyId', 'text', belongsTo('companies'));
  await POINT_TEXT.reduce((table, name) => table.addColumn(name, 'text', required), points)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addPrimaryKeyConstraint('addressPoints_key', ['companyId', ...POINT_TEXT, 'lat', 'lng'])
    .modifyEnd(sql`without rowid`)
    .execute();
}
