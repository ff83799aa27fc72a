import { currentAccount } from '../store/runtime.js';

const actions = {
  retry: (attempt) => currentAccount().queue.retry(attempt.id),
  editNotes: (attempt, notes) => currentAccount().queue.editNotes(attempt, notes),
};

export const useAttemptActions = () => actions;
