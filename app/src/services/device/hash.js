import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/** The SHA-256 of a Uint8Array, in hex. */
export async function sha256(bytes) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
