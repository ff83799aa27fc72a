import { jobFields } from '../../testing/backend.js';

export const accessRows = [
  { route: 'GET /api/jobs', allows: 'members' },
  {
    route: 'GET /api/jobs/:id',
    allows: 'jobHolders',
    prepare: ({ job }) => ({ path: `/api/jobs/${job.id}` }),
  },
  { route: 'POST /api/jobs', allows: 'admins', prepare: () => ({ body: jobFields() }) },
  {
    route: 'PATCH /api/jobs/:id',
    allows: 'ownAdmins',
    prepare: ({ job }) => ({
      path: `/api/jobs/${job.id}`,
      body: { version: job.version, status: 'canceled' },
    }),
  },
];
