import { startTestBackend } from '../../testing/backend.js';
import { startSmtp } from './smtp.js';

/** A backend that mails to a local SMTP server. Both last as long as the test. */
export async function startMailingBackend(test, { env, ...options } = {}) {
  const smtp = await startSmtp();
  const backend = await startTestBackend({ ...options, env: { SMTP_URL: smtp.url, ...env } });
  test.after(async () => {
    await backend.stop();
    await smtp.stop();
  });
  return { backend, smtp, deliver: backend.context.outbox.wake };
}
