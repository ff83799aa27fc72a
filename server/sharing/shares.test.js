import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { startMailingBackend } from '../mail/testing/mailingBackend.js';
import { addOffer } from '../offers/testing/offers.js';
import { addShare, shareOf } from './testing/shares.js';

const LEE = 'lee@swift.example';
const KIM = 'kim@swift.example';

const post = (backend, share) => backend.call(backend.server, 'POST', '/api/shares', share);

test('each recipient gets one mail of their own, however often the share is sent', async (t) => {
  const { backend, smtp, deliver } = await startMailingBackend(t);
  const job = await backend.addJob();
  const share = shareOf(job, { recipients: [LEE, KIM, ' LEE@swift.example'] });
  const [first, second] = await Promise.all([post(backend, share), post(backend, share)]);
  await deliver();
  assert.deepEqual(second.body, first.body);
  assert.equal((await post(backend, { ...share, recipients: [KIM] })).status, 409);

  assert.match(first.body.url, /\/share\/[\w-]{43}$/);
  assert.deepEqual(smtp.messages.map(({ recipients }) => recipients).sort(), [[KIM], [LEE]]);
  const [mail] = smtp.messagesTo(LEE);
  assert.deepEqual([mail.to.text, mail.replyTo.text], [LEE, backend.server.email]);
  assert.ok(mail.text.includes(`\n${first.body.url}\n`));
  assert.doesNotMatch(mail.subject + mail.text, /kim@|Núñez/);
});

test('the sender can see which mail was refused', async (t) => {
  const { backend, smtp, deliver } = await startMailingBackend(t);
  smtp.refusals.set(KIM, 550);
  const share = await addShare(backend, await backend.addJob(), { recipients: [LEE, KIM] });
  await deliver();
  const { body } = await backend.call(backend.server, 'GET', `/api/shares/${share.id}`);
  assert.deepEqual(body.deliveries, [
    { email: KIM, status: 'failed' },
    { email: LEE, status: 'sent' },
  ]);
});

for (const PUBLIC_URL of ['https://jobs.bay.example', '']) {
  test(`a link ignores the Host header, with PUBLIC_URL="${PUBLIC_URL}"`, async (t) => {
    const { backend, smtp, deliver } = await startMailingBackend(t, { env: { PUBLIC_URL } });
    const headers = {
      host: 'other.example',
      'x-forwarded-host': 'other.example',
      'content-type': 'application/json',
      authorization: `Bearer ${backend.server.token}`,
    };
    const body = JSON.stringify(shareOf(await backend.addJob()));
    const request = http.request(`${backend.url}/api/shares`, { method: 'POST', headers });
    const [response] = await once(request.end(body), 'response');
    response.resume();
    await deliver();
    assert.ok(smtp.messages[0].text.includes(`\n${PUBLIC_URL || backend.url}/share/`));
  });
}

test('a bad share is refused by its field, and mails nobody', async (t) => {
  const { backend, smtp, deliver } = await startMailingBackend(t);
  const job = await backend.addJob();
  const elsewhere = await backend.addAttempt(backend.server, await backend.addJob());
  const crowd = Array.from({ length: 21 }, (_, index) => `c${index}@swift.example`);
  for (const [field, change] of [
    ['recipients', { recipients: [] }],
    ['recipients', { recipients: crowd }],
    ['recipients[1]', { recipients: [LEE, 'kim@swift'] }],
    ['recipients[0]', { recipients: [`${LEE}, ${KIM}`] }],
    ['attemptIds', { includeSummary: false, includePhotos: true }],
    ['attemptIds', { attemptIds: [elsewhere.id] }],
  ]) {
    const { status, body } = await post(backend, shareOf(job, change));
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
  }
  await deliver();
  assert.deepEqual(smtp.messages, []);
});

test('other servers are earlier recipients, and for an admin senders of offers too', async (t) => {
  const { backend } = await startMailingBackend(t);
  const suggested = async (user) =>
    (await backend.call(user, 'GET', '/api/shares/recipients')).body.otherServers.sort();
  const job = await backend.addJob();
  const insiders = [job.client.contacts[0].email, backend.admin.email];
  await addShare(backend, job, { recipients: [LEE, ...insiders] });
  await addShare(backend, job, { recipients: [LEE, KIM] }, backend.admin);
  const { fromEmail } = await addOffer(backend);
  const outsider = await backend.addUser({
    role: 'admin',
    companyId: (await backend.addCompany()).id,
  });

  assert.deepEqual(await suggested(backend.server), [LEE]);
  assert.deepEqual(await suggested(backend.admin), [fromEmail, KIM, LEE]);
  assert.deepEqual(await suggested(outsider), []);
});
