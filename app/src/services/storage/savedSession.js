import pLimit from 'p-limit';
import { clearAllCaches, ignoreFailure, openAccountStorage } from './accountStorage.js';
import { decode, encode } from './format.js';

const PROFILE = 'profile';

/**
 * The session between runs. The token is stored together with its user's id, so that no crash can
 * pair it with another user's queue.
 */
export function openSavedSession(platform) {
  const { secret } = platform;
  const inTurn = pLimit(1);
  const storageOf = (userId) => openAccountStorage(platform, userId);

  return {
    /** Null when signed out. Rejects, and removes nothing, when storage can't be read. */
    read: () =>
      inTurn(async () => {
        const { token, userId } = decode(await secret.get()) ?? {};
        const profile = token && (await storageOf(userId).kept.getJson(PROFILE));
        if (profile) return { token, profile };
        // The iOS keychain outlives the app: a token with no profile is from an earlier install.
        if (token) await secret.remove();
        await clearAllCaches(platform);
        return null;
      }),

    /** If this fails the user is still signed in, until the app closes. */
    write: ({ token, profile }) =>
      inTurn(async () => {
        await storageOf(profile.user.id).kept.setJson(PROFILE, profile);
        await secret.set(encode({ token, userId: profile.user.id }));
      }).catch(ignoreFailure),

    clear: ({ token, profile }) =>
      inTurn(async () => {
        try {
          // Another browser tab may have signed in since.
          if (decode(await secret.get())?.token === token) await secret.remove();
        } finally {
          await storageOf(profile.user.id).cache.clear();
        }
      }).catch(ignoreFailure),
  };
}
