import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { scannedPdf, textPdf } from '../app/src/services/pdf/testing/samples.js';
import { makePhoto } from '../server/testing/photos.js';
import { assertAccessible } from './testing/accessibility.js';
import { attachmentRow, openJob, pdfPages } from './testing/documents.js';
import { setUpCompany } from './testing/fixtures.js';

/** A phone on the detail of a job that has these documents. */
async function jobWith(t, ...documents) {
  const { backend, phoneOf } = await setUpCompany(t);
  const job = await backend.addJob();
  for (const document of documents) await backend.addDocument(job, document);
  const phone = await phoneOf(backend.server);
  await openJob(phone, job);
  return { backend, job, phone };
}

test('check 10: Document download', async (t) => {
  const bytes = await textPdf('Summons');
  const unopened = { fileName: 'Complaint.pdf', bytes: await textPdf('Complaint') };
  const { phone, job } = await jobWith(t, { fileName: 'Summons.pdf', bytes }, unopened);

  await attachmentRow(phone, 'Summons.pdf').click();
  await pdfPages(phone).getByText('Summons, page 1').waitFor();
  await assertAccessible(phone.page);
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.button('Save to device').click(),
  ]);
  assert.equal(download.suggestedFilename(), 'Summons.pdf');
  assert.deepEqual(await fs.readFile(await download.path()), Buffer.from(bytes));

  await phone.page.reload();
  await openJob(phone, job);
  await phone.setOffline(true);
  await attachmentRow(phone, 'Summons.pdf.*Available offline').click();
  await pdfPages(phone).getByText('Summons, page 1').waitFor();

  await phone.button('Back').click();
  await attachmentRow(phone, 'Complaint.pdf').click();
  await phone.text('Not on this device yet').waitFor();
  await phone.setOffline(false);
  await pdfPages(phone).getByText('Complaint, page 1').waitFor();
});

test('a long PDF draws pages as they come into view, and zooms', async (t) => {
  const { phone } = await jobWith(t, { bytes: await textPdf('Exhibit', 200) });
  await attachmentRow(phone, 'Summons.pdf').click();
  await phone.text('Page 1 of 200').waitFor();
  const pages = pdfPages(phone);
  const last = pages.locator('.page').last();
  assert.equal(await last.locator('canvas').count(), 0);

  await last.scrollIntoViewIfNeeded();
  await pages.getByText('Exhibit, page 200').waitFor();
  await phone.text('Page 200 of 200').waitFor();
  assert.ok((await pages.locator('canvas').count()) < 12);

  const widthIs = (wide) =>
    phone.page
      .frames()
      .at(-1)
      .waitForFunction(
        (zoomed) =>
          document.querySelector('.page').offsetWidth > window.innerWidth * 1.5 === zoomed,
        wide,
      );
  await phone.button('Zoom in').click();
  await widthIs(true);
  await phone.button('Zoom out').click();
  await widthIs(false);
});

test('a scan in JBIG2 and JPEG 2000 is decoded', async (t) => {
  const { phone } = await jobWith(t, { bytes: await scannedPdf() });
  await attachmentRow(phone, 'Summons.pdf').click();
  await phone.text('Page 1 of 1').waitFor();

  const picture = await pdfPages(phone).locator('.page').screenshot();
  const quarters = await sharp(picture)
    .removeAlpha()
    .resize(4, 1, { kernel: 'nearest', fit: 'fill' })
    .raw()
    .toBuffer();
  assert.deepEqual([...quarters.subarray(0, 3)], [0, 0, 0]);
  assert.deepEqual([...quarters.subarray(9)], [220, 0, 0]);
});

test('an image opens, and a file that cannot be shown can still be saved', async (t) => {
  const { phone } = await jobWith(
    t,
    { fileName: 'Gate.jpg', mimeType: 'image/jpeg', bytes: await makePhoto() },
    { fileName: 'Torn.pdf', bytes: Buffer.from('%PDF-1.7\nand no more') },
    { fileName: 'Note.html', mimeType: 'text/html', bytes: Buffer.from('<h1>Hello</h1>') },
  );

  await attachmentRow(phone, 'Gate.jpg').click();
  await phone.page.waitForFunction(
    () => document.querySelector('img[alt="Gate.jpg"]')?.naturalWidth > 0,
  );

  for (const [name, message] of [
    ['Torn.pdf', 'This file cannot be shown'],
    ['Note.html', 'No preview for this kind of file'],
  ]) {
    await phone.button('Back').click();
    await attachmentRow(phone, name).click();
    await phone.text(message).waitFor();
    assert.ok(await phone.button('Save to device').isEnabled());
  }
});
