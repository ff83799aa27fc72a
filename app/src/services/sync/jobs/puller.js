import { ignoreFailure } from '../../storage/accountStorage.js';

/** Pulls the backend's changes into the job cache, from the `position` that it was stored with. */
export function createPuller({ api, jobCache, clock, position, onChanged, onFullPull }) {
  let { cursor = null, inFullPull = false, lastSyncAt = null } = position;
  // During a full pull: the jobs held before it, which it has not yet named.
  let unnamed = new Set();

  function take(page) {
    if (page.reset) {
      inFullPull = true;
      unnamed = new Set(jobCache.ids());
    }
    for (const job of page.jobs) unnamed.delete(job.id);
    const removedIds = page.more ? page.removedIds : [...page.removedIds, ...unnamed];
    if (!page.more) unnamed.clear();
    onChanged(jobCache.apply({ jobs: page.jobs, removedIds }));
    cursor = page.cursor;
  }

  // A full pull can't resume without `unnamed`, so until that is empty a restart begins it again.
  const store = () =>
    jobCache.store({ cursor: unnamed.size > 0 ? null : cursor, inFullPull, lastSyncAt });

  /** If storage fails the jobs still show, and the stored cursor stays behind with its jobs. */
  return async function pull() {
    let page = await api.getJobs(cursor);
    take(page);
    while (page.more) {
      const stored = store().catch(ignoreFailure);
      page = await api.getJobs(cursor).finally(() => stored);
      take(page);
    }
    if (inFullPull) inFullPull = !(await onFullPull());
    lastSyncAt = clock.now();
    const storageError = await store().then(ignoreFailure, (error) => error);
    await jobCache.removeOrphanedFiles().catch(ignoreFailure);
    return { lastSyncAt, storageError };
  };
}
