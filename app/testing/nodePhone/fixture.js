import { after, before } from 'node:test';
import { seedCompany } from '../../../server/testing/backend.js';
import { startBackendForPhones } from './backend.js';
import { createPhone } from './phone.js';
import { createScheduler } from './scheduler.js';

/** A job, and its server signed in and synced on a phone. */
export async function setUpPhone(backend) {
  const scheduler = createScheduler();
  const { gate, settle, finish } = scheduler;
  const job = await backend.addJob();

  const signIn = async (phone, user) =>
    finish(phone.session.completeSignIn(await backend.grantFor(user)));

  const phone = createPhone({ backend, gate });
  await settle();
  await signIn(phone, backend.server);
  return {
    ...scheduler,
    backend,
    job,
    phone,
    signIn,
    queue: () => phone.state.account.queue,
    record: (options, onJob = job) => finish(phone.record(phone.job(onJob), options)),
    sync: () => finish(phone.state.account.syncNow()),
    restart: () => finish(phone.restart()),
    setOnline: (connected) => finish(phone.setOnline(connected)),
    pass: (milliseconds) => phone.clock.pass(milliseconds, settle),
  };
}

/** Shares one real backend among a file's tests. Each call of the result sets up a new company. */
export function phonesOnOneBackend() {
  let shared;
  before(async () => {
    shared = await startBackendForPhones();
  });
  after(() => shared.stop());
  return async () => setUpPhone({ ...shared, ...(await seedCompany(shared.context)) });
}
