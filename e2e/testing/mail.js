import { startSmtp } from '../../server/mail/testing/smtp.js';
import { setUpCompany } from './fixtures.js';

/** `setUpCompany`, with a local SMTP server. `mailTo(address)` gives that address's mail so far. */
export async function setUpMailingCompany(test, options) {
  const smtp = await startSmtp();
  // Registered first, so that a browser's fault cannot leave it listening.
  test.after(smtp.stop);
  const company = await setUpCompany(test, { ...options, env: { SMTP_URL: smtp.url } });
  async function mailTo(address) {
    await company.backend.context.outbox.wake();
    return smtp.messagesTo(address);
  }
  return { ...company, smtp, mailTo };
}
