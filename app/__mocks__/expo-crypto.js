import { createHash, randomFillSync } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };
export const CryptoEncoding = { HEX: 'hex', BASE64: 'base64' };

const hashOf = (algorithm, data) => createHash(algorithm.replace('-', '')).update(data);

export const getRandomValues = (array) => randomFillSync(array);

export async function digest(algorithm, bytes) {
  if (!ArrayBuffer.isView(bytes)) throw new TypeError('The native digest takes a typed array');
  return new Uint8Array(hashOf(algorithm, bytes).digest()).buffer;
}

export const digestStringAsync = async (algorithm, text, { encoding = 'hex' } = {}) =>
  hashOf(algorithm, text).digest(encoding);
