import { useMemo } from 'react';
import { withPhotos } from '../services/sync/jobs/withPhotos.js';
import { useJobsStore } from '../store/jobs.js';
import { currentAccount } from '../store/runtime.js';

/** The job, or null while the cache is loading and once the job is no longer the user's. */
export function useJob(id) {
  const job = useJobsStore(() => currentAccount()?.findJob(id));
  return useMemo(() => (job ? withPhotos(job) : null), [job]);
}
