import { create } from 'zustand';

export const useSyncStore = create(() => ({
  online: true,
  syncing: false,
  firstSync: false,
  lastSyncAt: null,
  error: null,
}));
