// Keeps a statement well under SQLite's limit of 32,766 parameters.
const BATCH_SIZE = 500;

export function* inBatches(items, size = BATCH_SIZE) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

export async function insertRows(db, table, rows) {
  for (const batch of inBatches(rows)) await db.insertInto(table).values(batch).execute();
}

/** A Map from each value of the column `key` to its rows, in their order. */
export function groupRows(rows, key) {
  const groups = new Map();
  for (const row of rows) {
    if (groups.has(row[key])) groups.get(row[key]).push(row);
    else groups.set(row[key], [row]);
  }
  return groups;
}
