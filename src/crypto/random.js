import { getRandomValues, randomUUID } from 'expo-crypto';

/** Uses `getRandomValues`, because `getRandomBytes` can fall back to `Math.random`. */
export function generateRandomBytes(byteCount) {
  return getRandomValues(new Uint8Array(byteCount));
}

export function generateUuid() {
  return randomUUID();
}
