import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { atTheDoor, storedJob } from './testing/atTheDoor.js';
import { setUpCompany } from './testing/fixtures.js';

// Chromium's own fake camera is small and flat. Noise is as hard to compress as a picture gets.
function installNoisyCamera() {
  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1800, height: 1800 });
    const noise = new ImageData(canvas.width, canvas.height);
    noise.data.forEach((_, index) => {
      noise.data[index] = index % 4 === 3 || Math.random() < 0.5 ? 255 : 0;
    });
    const stream = canvas.captureStream();
    setInterval(() => canvas.getContext('2d').putImageData(noise, 0, 0), 500);
    return stream;
  };
}

function refuseWritesWhileFull() {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function putUnlessFull(...entry) {
    if (window.storageIsFull) throw new DOMException('Full', 'QuotaExceededError');
    return put.apply(this, entry);
  };
}

test('a large, detailed photo reaches the backend at 1600 px and within 1 MB', async (t) => {
  const { backend, phoneOf } = await setUpCompany(t);
  const job = await backend.addJob();
  const phone = await phoneOf(backend.server);
  await phone.page.evaluate(installNoisyCamera);
  await atTheDoor(phone).record(job);

  const [{ id }] = (await storedJob(backend, job)).attachments;
  const { body } = await backend.call(backend.admin, 'GET', `/api/attachments/${id}`);
  const { format, width, height } = await sharp(body).metadata();
  assert.deepEqual([format, width, height], ['jpeg', 1600, 1600]);
  assert.ok(body.length > 500_000 && body.length <= 1_000_000, `${body.length} bytes`);
});

test('with storage full the form stays filled and says why', async (t) => {
  const { backend, phoneOf } = await setUpCompany(t);
  const job = await backend.addJob();
  const phone = await phoneOf(backend.server);
  const door = atTheDoor(phone);
  const setFull = (full) => phone.page.evaluate((value) => (window.storageIsFull = value), full);
  await phone.page.evaluate(refuseWritesWhileFull);
  await door.openForm(job);
  await door.takePhotos(1);

  await setFull(true);
  await phone.button('Take photo').click();
  await door.radio('Not served').click();
  await door.field('Notes').fill('Lights on');
  await phone.button('Save').click();
  await phone.text('storage is full').waitFor();
  assert.equal(await door.field('Notes').inputValue(), 'Lights on');

  await phone.button('Save').click({ trial: true });
  await setFull(false);
  await door.save(job);
  const [{ notes, photoIds }] = (await storedJob(backend, job)).attempts;
  assert.deepEqual([notes, photoIds.length], ['Lights on', 2]);
});
