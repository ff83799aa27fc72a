import { startTestBackend } from '../../server/testing/backend.js';
import { openPhone } from './phone.js';

/** A real backend that lasts as long as the test, and a way to open phones on it. */
export async function setUpCompany(test, backendOptions) {
  const backend = await startTestBackend(backendOptions);
  const phones = [];
  test.after(async () => {
    const closings = await Promise.allSettled(phones.map((phone) => phone.close()));
    await backend.stop();
    const failure = closings.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  });

  async function newPhone(options) {
    const phone = await openPhone(backend.url, options);
    phones.push(phone);
    return phone;
  }

  /** A phone with `user` signed in, on Jobs. */
  async function phoneOf(user, options) {
    const phone = await newPhone(options);
    await phone.signIn(user);
    await phone.page.getByRole('heading', { name: 'Jobs', exact: true }).waitFor();
    return phone;
  }

  return { backend, newPhone, phoneOf };
}
