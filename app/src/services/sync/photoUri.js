import { photoName } from './queue/items.js';

/** A photo's address on this device: the user's own file, else a copy downloaded into the cache. */
export async function photoUri({ api, kept, cache }, { jobId, attemptId, photoId }) {
  const own = photoName(attemptId, photoId);
  if ((await kept.files.size(own)) !== null) return kept.files.uri(own);
  const copy = `jobs/${jobId}/photos/${photoId}.jpg`;
  if ((await cache.files.size(copy)) === null) {
    await cache.files.write(copy, await api.downloadAttachment(photoId));
  }
  return cache.files.uri(copy);
}
