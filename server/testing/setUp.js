import { startTestBackend } from './backend.js';

/** A backend for one test. `backend.advance(ms)` moves its clock on. */
export async function backendFor(t, options) {
  let ahead = 0;
  const backend = await startTestBackend({ now: () => Date.now() + ahead, ...options });
  t.after(() => backend.stop());
  return { ...backend, advance: (ms) => void (ahead += ms) };
}

/** A reply's status and error code, for comparing in one go. */
export const refusalOf = ({ status, body }) => [status, body.error?.code];
