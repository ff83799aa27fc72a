import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { pageTexts } from '../app/src/services/pdf/testing/poppler.js';
import { putSignature, SERVED } from '../server/affidavits/testing/signing.js';
import { assertAccessible } from './testing/accessibility.js';
import { attachmentRow, confirmSigning, drawSignature, pdfPages } from './testing/documents.js';
import { setUpCompany } from './testing/fixtures.js';

const CASE = {
  recipientName: 'Nguyễn Thị Hồng',
  court: 'Superior Court',
  caseNumber: '26-CV-1001',
  caseTitle: 'Lee v. Nguyễn',
};

async function servedJob(t, { attempt, signed = true } = {}) {
  const { backend, phoneOf } = await setUpCompany(t);
  const job = await backend.addJob(CASE);
  await backend.addDocument(job);
  await backend.addAttempt(backend.server, job, { ...SERVED, ...attempt });
  if (signed) await putSignature(backend, backend.server);

  const fetchFile = async (path) => (await backend.call(backend.server, 'GET', path)).body;
  async function affidavits() {
    const filed = (await backend.getJob(job)).attachments.filter(
      ({ kind }) => kind === 'affidavit',
    );
    return Promise.all(filed.map(({ id }) => fetchFile(`/api/attachments/${id}`)));
  }
  return { job, affidavits, fetchFile, openPhone: (options) => phoneOf(backend.server, options) };
}

async function openAffidavit(phone, job) {
  await phone.openJob(job);
  await phone.button('Sign affidavit').click();
}

test('check 9: Signing', async (t) => {
  const { job, openPhone, affidavits } = await servedJob(t);
  const phone = await openPhone();
  await phone.openJob(job);
  const loaded = await phone.page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  assert.doesNotMatch(loaded.join(' '), /affidavit|pdf|skia|canvaskit/i);

  await phone.button('Sign affidavit').click();
  await pdfPages(phone).getByText('AFFIDAVIT OF SERVICE', { exact: true }).waitFor();
  await assertAccessible(phone.page);
  assert.deepEqual(await affidavits(), []);
  await confirmSigning(phone);

  await attachmentRow(phone, `Affidavit ${job.number}.*Signed affidavit`).click();
  await pdfPages(phone).getByText('penalty of perjury').waitFor();
  const [pdf, ...others] = await affidavits();
  assert.match(pageTexts(pdf)[0], /Recipient: Nguyễn Thị Hồng.*Executed on .* Sam Server/);
  assert.deepEqual(others, []);
});

test('a first affidavit asks for a signature and the missing manner', async (t) => {
  const { job, openPhone, affidavits, fetchFile } = await servedJob(t, {
    signed: false,
    attempt: { manner: null },
  });
  const phone = await openPhone();
  await openAffidavit(phone, job);

  await phone.button('Draw signature').click();
  await drawSignature(phone);
  await phone.button('Clear').click();
  await phone.button('Save').click();
  await phone.text('Draw your signature first').waitFor();
  await assertAccessible(phone.page);
  await drawSignature(phone);
  await phone.button('Save').click();

  await phone.text('left blank: manner of service').waitFor();
  const { width, height } = await sharp(await fetchFile('/api/signature')).metadata();
  assert.deepEqual([width, height], [600, 200]);

  await phone.button('Edit details').click();
  await phone.page.getByRole('button', { name: /^Manner of service/ }).click();
  await assertAccessible(phone.page);
  await phone.page.getByRole('radio', { name: 'Substitute' }).click();
  await phone.button('Show preview').click();
  await confirmSigning(phone);
  await attachmentRow(phone, 'Affidavit').waitFor();
  assert.match(pageTexts((await affidavits())[0])[0], /Manner of service: Substitute/);
});

test('signing again after a lost reply files one affidavit', async (t) => {
  const { job, openPhone, affidavits } = await servedJob(t);
  const phone = await openPhone();
  phone.expectFault(/ERR_CONNECTION_RESET/);
  const loseReply = async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  };
  await phone.page.route('**/api/affidavits', loseReply, { times: 1 });
  await openAffidavit(phone, job);

  await confirmSigning(phone);
  await phone.text('Signing did not finish').waitFor();
  await confirmSigning(phone);
  await attachmentRow(phone, 'Affidavit').waitFor();
  assert.equal((await affidavits()).length, 1);
});

// At one end of the day or the other, each of these zones is on another date than UTC.
for (const [timezoneId, offset] of [
  ['America/Los_Angeles', '-08:00'],
  ['Pacific/Auckland', '+13:00'],
]) {
  test(`the affidavit bears the signer’s own date in ${timezoneId}`, async (t) => {
    const attempt = { attemptedAt: '2027-01-04T23:30:00.000-05:00' };
    const { job, openPhone, affidavits } = await servedJob(t, { attempt });
    const phone = await openPhone({ timezoneId });
    await phone.openJob(job);

    for (const clock of ['00:30', '23:30']) {
      await phone.page.clock.setFixedTime(`2027-01-06T${clock}${offset}`);
      await phone.button('Sign affidavit').click();
      await confirmSigning(phone);
      await phone.button('Sign affidavit').waitFor();
    }

    const texts = (await affidavits()).map((pdf) => pageTexts(pdf)[0]);
    assert.equal(texts.length, 2);
    for (const text of texts) {
      assert.match(
        text,
        /January 4, 2027, at 11:30 PM \(UTC-05:00\).*Executed on January 6, 2027\./,
      );
    }
  });
}
