import Database from 'better-sqlite3';

const BATCH_SIZE = 500;

/**
 * Holds a file's drafts by job number, in the order of their first rows. They wait in a temporary
 * database, which SQLite deletes on closing, so that memory does not grow with the file.
 */
export function openDraftStore() {
  const db = new Database('');
  db.exec(`
    pragma cache_size = -4000;
    create table drafts (number text unique, draft text);
    begin`);
  const query = (text) => db.prepare(text).pluck();
  const find = query('select draft from drafts where number = ?');
  const after = query(
    `select draft from drafts where rowid > ? order by rowid limit ${BATCH_SIZE}`,
  );
  const put = db.prepare(
    'insert into drafts values (?, ?) on conflict do update set draft = excluded.draft',
  );
  const size = () => query('select count(*) from drafts').get();

  return {
    size,
    get: (number) => JSON.parse(find.get(number) ?? 'null'),
    put: (draft) => put.run(draft.fields.number, JSON.stringify(draft)),
    *batches() {
      for (let done = 0, total = size(); done < total; done += BATCH_SIZE) {
        yield after.all(done).map((text) => JSON.parse(text));
      }
    },
    close: () => db.close(),
  };
}
