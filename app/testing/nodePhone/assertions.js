import assert from 'node:assert/strict';

async function storedPhoto({ context }, id) {
  const { storageKey } = await context.db
    .selectFrom('attachments')
    .select('storageKey')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return new Uint8Array(await context.files.read(storageKey));
}

/** Holds that a saved attempt is on the backend once, by its author, with the same photo bytes. */
export async function assertDelivered(backend, saved, author) {
  const { attempts } = await backend.getJob(saved.job);
  const copies = attempts.filter(({ id }) => id === saved.id);
  assert.equal(copies.length, 1, 'the attempt is on the backend exactly once');
  const [attempt] = copies;
  assert.equal(attempt.serverId, author.id);
  assert.equal(attempt.outcome, saved.form.outcome);
  const photoTimes = saved.photos.map(({ capturedAt }) => Date.parse(capturedAt));
  assert.equal(Date.parse(attempt.attemptedAt), Math.min(...photoTimes));
  assert.deepEqual(
    attempt.photoIds,
    saved.photos.map(({ id }) => id),
  );
  for (const { id, bytes } of saved.photos) assert.deepEqual(await storedPhoto(backend, id), bytes);
  return attempt;
}

export function assertPhotosOnPhone(phone, saved) {
  for (const { id, bytes } of saved.photos) {
    const name = [...phone.disk.blobs.keys()].find((other) => other.endsWith(`/${id}.jpg`));
    assert.deepEqual(phone.disk.blobs.get(name), bytes, 'the photo is still on the phone');
  }
}
