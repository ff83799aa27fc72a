import fs from 'node:fs';

// Each subject lists its routes in <subject>/testing/access.js. A row's `prepare` runs afresh for
// each call, with a new job assigned to `backend.server`, and gives the request to send.

const SERVER_FOLDER = new URL('../../', import.meta.url);
const tables = fs
  .readdirSync(SERVER_FOLDER)
  .map((subject) => new URL(`${subject}/testing/access.js`, SERVER_FOLDER))
  .filter((file) => fs.existsSync(file));

export const rows = (await Promise.all(tables.map((file) => import(file))))
  .flatMap(({ accessRows }) => accessRows)
  .map((row) => ({ ...row, title: row.note ? `${row.route} (${row.note})` : row.route }));

/** Prepares a row's call, and gives its method, path and body. */
export async function requestFor({ route, prepare }, backend, caller) {
  const [method, pattern] = route.split(' ');
  const job = await backend.addJob();
  const { path = pattern, body } = (await prepare?.({ backend, job, caller })) ?? {};
  return [method, path, body];
}
