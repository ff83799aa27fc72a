import { addShare, shareOf } from './shares.js';

export const accessRows = [
  { route: 'GET /api/shares/recipients', allows: 'members' },
  {
    route: 'POST /api/shares',
    allows: 'jobHolders',
    prepare: ({ job }) => ({ body: shareOf(job) }),
  },
  {
    route: 'GET /api/shares/:id',
    allows: 'jobHolders',
    async prepare({ backend, job }) {
      return { path: `/api/shares/${(await addShare(backend, job)).id}` };
    },
  },
  {
    route: 'GET /share/:token',
    allows: 'anyone',
    prepare: async ({ backend, job }) => ({ path: (await addShare(backend, job)).path }),
  },
  {
    route: 'GET /share/:token/photos/:id',
    allows: 'anyone',
    async prepare({ backend, job }) {
      const { id, photoIds } = await backend.addAttempt(backend.server, job);
      const share = await addShare(backend, job, { attemptIds: [id], includePhotos: true });
      return { path: `${share.path}/photos/${photoIds[0]}` };
    },
  },
];
