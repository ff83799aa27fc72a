import { t } from '../../../core/i18n.js';
import { isRefusal } from '../../api/ApiError.js';
import { MissingFileError } from '../../storage/errors.js';
import { photoName } from './items.js';

/** Sends one item. It ends synced or refused, or this rejects and it is tried again later. */
export function createItemSender({ api, kept, store, clock }) {
  async function uploadPhoto({ id: attemptId, body }, photo, timeout) {
    const description = { fileName: `${photo.id}.jpg`, mimeType: 'image/jpeg' };
    const filePart = await kept.files.uploadPart(photoName(attemptId, photo.id), description);
    const fields = { jobId: body.jobId, jobVersion: body.jobVersion, kind: 'photo', ...photo };
    await api.uploadAttachment(fields, filePart, { timeout });
  }

  async function uploadPhotos(item, alreadyUploaded, timeout) {
    let uploadedIds = alreadyUploaded;
    for (const photo of item.photos.filter(({ id }) => !alreadyUploaded.includes(id))) {
      try {
        await uploadPhoto(item, photo, timeout);
      } catch (error) {
        // The backend may have it from an earlier try, and will say so if not.
        if (error instanceof MissingFileError) continue;
        throw error;
      }
      uploadedIds = [...uploadedIds, photo.id];
      await store.advance(item.id, { uploadedIds });
    }
  }

  async function sendAttempt(item, uploadedIds, timeout) {
    await uploadPhotos(item, uploadedIds, timeout);
    try {
      return await api.createAttempt(item.body);
    } catch (error) {
      // A restored backend can lack photos that it once acknowledged.
      if (error.code !== 'photos_missing' || uploadedIds.length === 0) throw error;
      await store.advance(item.id, { uploadedIds: [] });
      return sendAttempt(item, [], timeout);
    }
  }

  async function refusalOf(item, error) {
    if (!isRefusal(error)) throw error;
    if (error.code !== 'photos_missing') return { code: error.code, message: error.message };
    const sizes = item.photos.map(({ id }) => kept.files.size(photoName(item.id, id)));
    if (!(await Promise.all(sizes)).includes(null)) throw error;
    return { code: 'photo_lost', message: t('sync.photoLost') };
  }

  return async function sendItem(item, { timeout }) {
    let outcome;
    try {
      const attempt =
        item.kind === 'attempt'
          ? await sendAttempt(item, item.uploadedIds, timeout)
          : await api.editNotes(item.attempt.id, item.body);
      outcome = { attempt, syncedAt: clock.now() };
    } catch (error) {
      // A full pull has just lined this edit up again, behind the attempt that the backend lacked.
      if (item.kind === 'notes' && store.get(item.id) !== item) return;
      outcome = { refusal: await refusalOf(item, error) };
    }
    await store.advance(item.id, outcome);
  };
}
