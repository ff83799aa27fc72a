import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible } from './testing/accessibility.js';
import { setUpCompany } from './testing/fixtures.js';

test('a session survives a reload, and signing out revokes it', async (t) => {
  const { backend, phoneOf } = await setUpCompany(t);
  const job = await backend.addJob();
  const phone = await phoneOf(backend.server);

  const [request] = await Promise.all([
    phone.page.waitForRequest(/\/api\/jobs/),
    phone.page.reload(),
  ]);
  const token = request.headers().authorization.replace('Bearer ', '');
  await phone.text(job.recipientName).waitFor();

  await phone.openFromDrawer('Sign out');
  await Promise.all([
    phone.page.waitForResponse(/\/api\/sign-out/),
    phone.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click(),
  ]);
  await phone.button('Sign in').waitFor();
  await assertAccessible(phone.page);
  assert.equal((await backend.call({ token }, 'GET', '/api/me')).status, 401);
});

test('a user with no company is told to ask their admin', async (t) => {
  const { backend, newPhone } = await setUpCompany(t);
  const phone = await newPhone();
  phone.expectFault(/status of 403/);
  await phone.signIn(await backend.addUser({ companyId: null }));

  await phone.text('Ask your admin for access').waitFor();
  await assertAccessible(phone.page);
});

test('only an admin has Offers in the drawer', async (t) => {
  const { backend, phoneOf } = await setUpCompany(t);
  const entries = async (user) => {
    const phone = await phoneOf(user);
    await phone.button('Menu').click();
    await phone.button('Sign out').waitFor();
    const names = await phone.page.getByRole('navigation').getByRole('button').allInnerTexts();
    return names.map((name) => name.split('\n').at(-1));
  };
  assert.deepEqual(await entries(backend.server), ['Jobs', 'Route', 'Settings', 'Sign out']);
  assert.deepEqual(await entries(backend.admin), [
    'Jobs',
    'Route',
    'Offers',
    'Settings',
    'Sign out',
  ]);
});

test('Job detail and Settings pass axe', async (t) => {
  const { backend, phoneOf } = await setUpCompany(t);
  const job = await backend.addJob();
  await backend.addAttempt(backend.server, job);
  await backend.addDocument(job);
  const phone = await phoneOf(backend.admin);

  await phone.text(job.recipientName).click();
  await phone.text('Summons.pdf').waitFor();
  await assertAccessible(phone.page);

  await phone.button('Back').click();
  await phone.openFromDrawer('Settings');
  await phone.button('Sync now').waitFor();
  await assertAccessible(phone.page);
});
