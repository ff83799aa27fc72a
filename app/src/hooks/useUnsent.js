import { useQueueStore } from '../store/queue.js';

/** The user's attempts that are not yet synced, newest first. */
export const useUnsent = () => useQueueStore((state) => state.unsent);
