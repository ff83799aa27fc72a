import { createHash } from 'node:crypto';

const VERIFIER = 'v'.repeat(64);

export const signInQuery = (overrides) =>
  new URLSearchParams({
    response_type: 'code',
    client_id: 'psj-app',
    redirect_uri: 'psj://auth',
    state: 'state-1',
    code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
    ...overrides,
  });

export const signInForm = ({ email, password }, overrides) =>
  signInQuery({ email, password, ...overrides });

export const tokenForm = (code, overrides) =>
  new URLSearchParams({
    grant_type: 'authorization_code',
    client_id: 'psj-app',
    redirect_uri: 'psj://auth',
    code,
    code_verifier: VERIFIER,
    ...overrides,
  });

/** The one-use code that a user's password earns, or undefined. */
export async function codeFor(backend, user) {
  const { headers } = await backend.call(null, 'POST', '/oauth/authorize', signInForm(user));
  return headers.location && new URL(headers.location).searchParams.get('code');
}

/** The user, with the token of a whole sign-in. */
export async function signIn(backend, user) {
  const form = tokenForm(await codeFor(backend, user));
  const { body } = await backend.call(null, 'POST', '/oauth/token', form);
  return { ...user, token: body.access_token };
}
