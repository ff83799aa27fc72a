import { useJobsStore } from '../store/jobs.js';

export const useJobsLoaded = () => useJobsStore(({ loaded }) => loaded);
