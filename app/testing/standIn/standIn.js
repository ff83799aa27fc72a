import { randomUUID } from 'node:crypto';
import { attemptRoutes } from './attemptRoutes.js';
import { jobRoutes } from './jobRoutes.js';
import { officeRoutes } from './officeRoutes.js';
import { createRecords, found, Refusal } from './records.js';

const OPEN_TO_GUESTS = 'POST /api/sign-out';

async function readWebForm(form) {
  const { file, ...fields } = Object.fromEntries(form);
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { ...fields, file: { fileName: file.name, mimeType: file.type, bytes } };
}

function responseOf({ status, body }, config) {
  if (ArrayBuffer.isView(body)) {
    const headers = { 'content-type': 'application/octet-stream' };
    return { status, config, headers, data: new Uint8Array(body).buffer };
  }
  const text = JSON.stringify(body);
  const data = config.responseType === 'text' ? text : new TextEncoder().encode(text).buffer;
  return { status, config, headers: { 'content-type': 'application/json' }, data };
}

/**
 * The backend in memory, as an axios adapter beneath the app's real API module. `routes` may be
 * added to or replaced, and `requests` lists what was asked, as "GET /api/jobs".
 */
export function createStandIn({ readForm = readWebForm } = {}) {
  const records = createRecords();
  const sessions = new Map();
  const requests = [];
  let fault = null;
  let delayMs = 0;

  function tokenFor(user) {
    const token = randomUUID();
    sessions.set(token, user);
    return token;
  }

  const routes = {
    ...jobRoutes(records),
    ...attemptRoutes(records),
    ...officeRoutes(records),
    [OPEN_TO_GUESTS]: ({ token }) => ({ signedOut: sessions.delete(token) }),
  };

  // A sign-in code is the user's id.
  function exchangeCode(form) {
    const code = new URLSearchParams(form).get('code');
    const user = records.users.find(({ id }) => id === code);
    if (!user) throw new Refusal(400, 'invalid_grant');
    return { access_token: tokenFor(user), token_type: 'Bearer' };
  }

  async function answer(line, { data, params = {}, headers }) {
    if (line === 'POST /oauth/token') return exchangeCode(data);
    const token = headers.Authorization?.replace('Bearer ', '');
    const user = sessions.get(token);
    if (!user) throw new Refusal(401, 'unauthorized');
    if (!user.companyId && line !== OPEN_TO_GUESTS) throw new Refusal(403, 'no_company', { user });
    const matchOf = (route) => new RegExp(`^${route.replaceAll(':id', '([^/]+)')}$`).exec(line);
    const route = found(Object.keys(routes).find(matchOf));
    const body = typeof data === 'string' ? JSON.parse(data) : data && (await readForm(data));
    return routes[route]({ user, token, params, body }, ...matchOf(route).slice(1));
  }

  function injectFault(line) {
    if (!fault || fault.times === 0 || !line.includes(fault.matching)) return;
    fault.times -= 1;
    if (fault.kind === 'network') throw new Error('Network Error');
    throw new Refusal(fault.kind, fault.kind === 401 ? 'unauthorized' : 'failed');
  }

  async function adapter(config) {
    const line = `${config.method.toUpperCase()} ${config.url}`;
    requests.push(line);
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    try {
      injectFault(line);
      return responseOf({ status: 200, body: await answer(line, config) }, config);
    } catch (error) {
      if (error instanceof Refusal) return responseOf(error.reply, config);
      throw error;
    }
  }

  return {
    ...records,
    adapter,
    routes,
    requests,
    tokenFor,
    codeFor: (user) => user.id,
    /** Answers requests whose line holds `matching` with `kind`: 'network', or a status. */
    fail(kind, { matching = '', times = Infinity } = {}) {
      fault = { kind, matching, times };
    },
    delay(milliseconds) {
      delayMs = milliseconds;
    },
    recover() {
      fault = null;
      delayMs = 0;
    },
  };
}
