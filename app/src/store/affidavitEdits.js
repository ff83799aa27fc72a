import { create } from 'zustand';
import { onAccountChange } from './runtime.js';

/** What the signer changed on each job's affidavit, so that leaving the screen loses nothing. */
export const useAffidavitEditsStore = create(() => ({}));

export const setAffidavitEdits = (jobId, edits) =>
  useAffidavitEditsStore.setState({ [jobId]: edits });

onAccountChange(() => useAffidavitEditsStore.setState({}, true));
