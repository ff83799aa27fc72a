import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// 16 MB a hash, so that a burst of sign-ins stays small; the five passes make up the cost.
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFC'), salt, KEY_BYTES, cost);

const format = ({ N, r, p }, salt, key) => ['scrypt', N, r, p, salt, key.toString('hex')].join('$');

const NO_PASSWORD = format(COST, 'none', Buffer.alloc(KEY_BYTES));

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('hex');
  return format(COST, salt, await derive(password, salt, COST));
}

/** Takes as long with no hash as with one, so that timing does not show who has an account. */
export async function passwordMatches(password, hash) {
  const [, N, r, p, salt, key] = (hash ?? NO_PASSWORD).split('$');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'hex'));
}
