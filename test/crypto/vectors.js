import { base64 } from '@scure/base';

import vectors from '../../docs/encryption-vectors.json';
import { createKeyring } from '../../src/crypto/keyring';

export { vectors };
export const { consultationId } = vectors;
export const OTHER_ID = '99999999-9999-4999-8999-999999999999';
export const DECRYPTION_FAILED = { code: 'decryption_failed' };

export function getKeyPair(name) {
  const keyPair = vectors.keyPairs[name];
  return { ...keyPair, privateKey: base64.decode(keyPair.privateKey) };
}

/** The first of the key pair `names` is the current one. */
export function createVectorKeyring(...names) {
  const keyPairs = names.map(getKeyPair);
  return createKeyring({ currentKeyId: keyPairs[0].id, keyPairs });
}

export function flipBit(base64Value, byteIndex = 0) {
  const bytes = base64.decode(base64Value);
  bytes[byteIndex] ^= 1;
  return base64.encode(bytes);
}
