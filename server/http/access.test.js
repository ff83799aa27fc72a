import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { issueToken, revokeToken } from '../accounts/sessions.js';
import { startTestBackend } from '../testing/backend.js';
import { rows, requestFor } from './testing/everyRoute.js';

const OK = 'allowed';
const CALLERS = ['nobody', 'stale', 'guest', 'assignee', 'colleague', 'admin', 'outsider'];

const RULES = {
  anyone: [OK, OK, OK, OK, OK, OK, OK],
  session: [401, 401, OK, OK, OK, OK, OK],
  members: [401, 401, 403, OK, OK, OK, OK],
  admins: [401, 401, 403, 403, 403, OK, OK],
  ownAdmins: [401, 401, 403, 403, 403, OK, 404],
  jobHolders: [401, 401, 403, OK, 404, OK, 404],
};

const routes = [];
let backend;
let users;

before(async () => {
  backend = await startTestBackend({
    settings: { webFolder: path.join(import.meta.dirname, 'testing/web') },
    extend: (app) =>
      app.addHook('onRoute', ({ method, url }) => {
        for (const verb of [method].flat()) if (verb !== 'HEAD') routes.push(`${verb} ${url}`);
      }),
  });
  const rival = await backend.addCompany({ name: 'Rival Process' });
  users = {
    stale: backend.admin,
    guest: await backend.addUser({ companyId: null }),
    assignee: backend.server,
    colleague: await backend.addUser({ role: 'server' }),
    admin: backend.admin,
    outsider: await backend.addUser({ role: 'admin', companyId: rival.id }),
  };
});

after(() => backend.stop());

// A session of its own, since one of the routes ends it.
async function callerCalled(name) {
  if (name === 'nobody') return null;
  const token = await issueToken(backend.context, users[name].id);
  if (name === 'stale') await revokeToken(backend.context, token);
  return { ...users[name], token };
}

test('every route has a row in the access table, and every row a route', () => {
  assert.deepEqual([...new Set(rows.map(({ route }) => route))].sort(), routes.sort());
});

for (const row of rows) {
  const { title, allows, except } = row;
  test(title, async () => {
    const answers = {};
    for (const name of CALLERS) {
      const caller = await callerCalled(name);
      const { status } = await backend.call(caller, ...(await requestFor(row, backend, caller)));
      answers[name] = status < 400 ? OK : status;
    }
    const rule = Object.fromEntries(CALLERS.map((name, index) => [name, RULES[allows][index]]));
    assert.deepEqual(answers, { ...rule, ...except });
  });
}
