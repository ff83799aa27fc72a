import { useJobsStore } from '../store/jobs.js';

/** Every job on the phone, in no order. */
export const useAllJobs = () => useJobsStore((state) => state.jobs);
