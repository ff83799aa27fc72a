import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { addCompany, listCompanies } from '../accounts/companies.js';
import { withContext } from '../testing/backendProcess.js';
import { backendFor, refusalOf } from '../testing/setUp.js';
import { write } from './transactions.js';

test('a commit goes to disk, and references are enforced', async (t) => {
  const { db } = (await backendFor(t)).context;
  const setting = async (name) => (await sql`pragma ${sql.raw(name)}`.execute(db)).rows[0][name];
  const FULL = 2;
  assert.deepEqual([await setting('synchronous'), await setting('foreign_keys')], [FULL, 1]);
});

test('nested writes are one transaction, and callbacks run only after its commit', async (t) => {
  const { context } = await backendFor(t);
  const called = [];
  const addOne = (name, finish) =>
    write(context, async (tx) => {
      await addCompany(tx, { name });
      tx.afterCommit(() => called.push(name));
      return finish();
    });
  await assert.rejects(addOne('Undone', () => Promise.reject(new Error('late failure'))));
  await addOne('Kept', () => assert.deepEqual(called, []));
  assert.deepEqual(called, ['Kept']);
  assert.deepEqual(
    (await listCompanies(context)).map(({ name }) => name),
    ['Bay Legal', 'Kept'],
  );
});

test('a full database is named as such, and takes the same attempt once there is room', async (t) => {
  const backend = await backendFor(t, { env: { LOG_LEVEL: 'silent' } });
  const { server, context } = backend;
  const notes = 'x'.repeat(10_000);
  const attempt = await backend.prepareAttempt(server, await backend.addJob(), { notes });
  const send = () => backend.call(server, 'POST', '/api/attempts', attempt);
  await sql`pragma max_page_count = 1`.execute(context.db);
  assert.deepEqual(refusalOf(await send()), [507, 'disk_full']);
  await sql`pragma max_page_count = 100000`.execute(context.db);
  assert.equal((await send()).status, 201);
});

test('while an import holds the lock, reads go on and a write waits its turn', async (t) => {
  const backend = await backendFor(t);
  const job = await backend.addJob();
  const { dataFolder } = backend.context.settings;
  let waiting;
  await withContext(dataFolder, (importer) =>
    write(importer, async () => {
      waiting = backend.addAttempt(backend.server, job);
      for (let pulls = 0; pulls < 20; pulls += 1) {
        const { body } = await backend.call(backend.server, 'GET', '/api/jobs');
        assert.equal(body.jobs[0].attemptCount, 0);
      }
      assert.equal((await withContext(dataFolder, listCompanies)).length, 1);
    }),
  );
  assert.deepEqual([await waiting], (await backend.getJob(job)).attempts);
});
