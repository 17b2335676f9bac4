import { x25519 } from '@noble/curves/ed25519.js';
import { base64 } from '@scure/base';

import { KEY_SIZE_BYTES } from './keyDerivation';
import { generateRandomBytes, generateUuid } from './random';

/** @typedef {{ id: string, publicKey: string }} PublicKey `publicKey` is in base64. */
/** @typedef {PublicKey & { privateKey: Uint8Array }} KeyPair */

export function derivePublicKey(privateKey) {
  return base64.encode(x25519.getPublicKey(privateKey));
}

/** @returns {KeyPair} */
export function generateKeyPair() {
  const privateKey = generateRandomBytes(KEY_SIZE_BYTES);
  return {
    id: generateUuid(),
    publicKey: derivePublicKey(privateKey),
    privateKey,
  };
}
