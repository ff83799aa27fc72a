import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { signaturePng } from '../../app/src/services/pdf/testing/samples.js';
import { startTestBackend } from '../testing/backend.js';
import { putSignature } from './testing/signing.js';

const backend = await startTestBackend();
after(() => backend.stop());

const first = await signaturePng();
const second = await signaturePng('M20 20L800 250');
const getSignature = (user) => backend.call(user, 'GET', '/api/signature');

test('a signature comes back as it was saved, to its owner only', async () => {
  const user = await backend.addUser();
  assert.equal((await getSignature(user)).status, 404);

  const { body: saved } = await putSignature(backend, user, { bytes: first });
  const { body, headers } = await getSignature(user);
  assert.deepEqual(body, first);
  assert.equal(headers['content-type'], 'image/png');
  assert.equal((await backend.call(user, 'GET', '/api/me')).body.user.signatureId, saved.id);
  assert.equal((await getSignature(backend.admin)).status, 404);
});

test('a late replay gets its first answer, and leaves the newer signature in place', async () => {
  const user = await backend.addUser();
  const id = randomUUID();
  const original = await putSignature(backend, user, { id, bytes: first });
  await putSignature(backend, user, { bytes: second });

  assert.deepEqual((await putSignature(backend, user, { id, bytes: first })).body, original.body);
  assert.equal((await putSignature(backend, user, { id, bytes: second })).status, 409);
  assert.deepEqual((await getSignature(user)).body, second);
});

for (const [what, bytes, status, message] of [
  ['a blank image', await signaturePng('M0 0'), 400, /blank/],
  ['a JPEG', await sharp(first).jpeg().toBuffer(), 400, /must be a PNG/],
  ['a cut-off PNG', first.subarray(0, first.length / 2), 400, /whole/],
  ['a huge image', await sharp(first).resize(2400).toBuffer(), 400, /2000 pixels/],
  ['a file past the limit', Buffer.alloc(1_000_001), 413, /1 MB/],
]) {
  test(`${what} is refused, and the saved signature stays`, async () => {
    await putSignature(backend, backend.server, { bytes: first });
    const reply = await putSignature(backend, backend.server, { bytes });
    assert.equal(reply.status, status);
    assert.match(reply.body.error.message, message);
    assert.deepEqual((await getSignature(backend.server)).body, first);
  });
}
