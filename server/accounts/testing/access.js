import { codeFor, signInForm, signInQuery, tokenForm } from './signIn.js';

export const accessRows = [
  { route: 'GET /api/me', allows: 'members' },
  { route: 'GET /api/staff', allows: 'members' },
  { route: 'POST /api/sign-out', allows: 'session' },
  {
    route: 'GET /oauth/authorize',
    allows: 'anyone',
    prepare: () => ({ path: `/oauth/authorize?${signInQuery()}` }),
  },
  {
    route: 'POST /oauth/authorize',
    allows: 'anyone',
    prepare: ({ backend }) => ({ body: signInForm(backend.server) }),
  },
  {
    route: 'POST /oauth/token',
    allows: 'anyone',
    prepare: async ({ backend }) => ({ body: tokenForm(await codeFor(backend, backend.server)) }),
  },
];
