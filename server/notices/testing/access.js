import { randomUUID } from 'node:crypto';

export const accessRows = [
  {
    route: 'POST /api/notifications',
    allows: 'jobHolders',
    async prepare({ backend, job }) {
      const attempt = await backend.addAttempt(backend.server, job);
      return { body: { id: randomUUID(), attemptId: attempt.id } };
    },
  },
];
