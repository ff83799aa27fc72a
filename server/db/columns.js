// Column rules for migrations.

export const required = (column) => column.notNull();

export const primaryKey = (column) => column.notNull().primaryKey();

export const belongsTo = (table) => (column) => column.notNull().references(`${table}.id`);

export const mayBelongTo = (table) => (column) => column.references(`${table}.id`);

export const addIndex = (db, table, columns, { unique = false } = {}) => {
  const index = db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns);
  return (unique ? index.unique() : index).execute();
};
