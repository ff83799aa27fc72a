import { currentAccount } from '../store/runtime.js';

/** Sends an admin's patch. Once it settles, the phone shows the backend's job, whoever won. */
export const useJobEdit = (jobId) => async (patch) => {
  const { api, syncNow } = currentAccount();
  try {
    const job = await api.updateJob(jobId, patch);
    await syncNow();
    return job;
  } catch (error) {
    if (error.code === 'version_conflict') await syncNow();
    throw error;
  }
};
