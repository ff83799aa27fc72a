import { create } from 'zustand';

/** The attempts that this phone holds for the user, and those of them that are not yet synced. */
export const useQueueStore = create(() => ({ attempts: [], unsent: [] }));
