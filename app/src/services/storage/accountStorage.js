import { openArea } from './area.js';
import { MissingFileError, StorageFullError } from './errors.js';

const CACHES = 'cache';

/** For a step whose failure costs nothing, because it is repeated or made up for later. */
export const ignoreFailure = () => null;

const ownerPath = (backendUrl, userId) => `${backendUrl.replace(/[^a-z0-9]/gi, '_')}/${userId}`;

// The platforms word a full disk differently, and iOS in the user's language, so any failed write
// is taken for one.
async function writeMakingRoom(write, evictions) {
  try {
    return await write();
  } catch (error) {
    if (error instanceof MissingFileError) throw error;
    const [evict, ...later] = evictions;
    if (!evict) throw new StorageFullError(error);
    await evict().catch(ignoreFailure);
    return writeMakingRoom(write, later);
  }
}

export const clearAllCaches = (platform) => openArea(platform, CACHES).clear();

/**
 * One user's storage on one backend. `kept` holds their own work and outlives a sign-out. `cache`
 * holds what the backend can send again; it gives way to `kept`, and then `dropSpare` is called.
 */
export function openAccountStorage(platform, userId, dropSpare) {
  const owner = ownerPath(platform.backendUrl, userId);
  let closed = false;

  const cache = openArea(platform, `${CACHES}/${owner}`, async (write) => {
    // A download that ends after sign-out must not bring a document back.
    if (!closed) await writeMakingRoom(write, []);
  });
  const evictions = dropSpare ? [cache.clear, dropSpare] : [cache.clear];
  const kept = openArea(platform, `kept/${owner}`, (write) => writeMakingRoom(write, evictions));

  return {
    kept,
    cache,
    close() {
      closed = true;
    },
  };
}
