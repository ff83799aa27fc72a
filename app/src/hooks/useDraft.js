import { useDraftsStore } from '../store/drafts.js';

/** A draft, or undefined until it has something in it, and the service that changes drafts. */
export function useDraft(id) {
  const draft = useDraftsStore(({ byId }) => byId[id]);
  const drafts = useDraftsStore(({ service }) => service);
  const loaded = useDraftsStore((state) => state.loaded);
  return { draft, drafts, loaded };
}
