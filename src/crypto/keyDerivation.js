import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64 } from '@scure/base';

import { encodeUtf8 } from './utf8';

export const KEY_SIZE_BYTES = 32;

// X25519 takes about 56 ms on Hermes. The cached secrets of a private key are
// garbage-collected with it.
const secretCachesByPrivateKey = new WeakMap();

function getSharedSecret(privateKey, peerPublicKey) {
  if (!secretCachesByPrivateKey.has(privateKey)) {
    secretCachesByPrivateKey.set(privateKey, new Map());
  }
  const secretCache = secretCachesByPrivateKey.get(privateKey);
  if (!secretCache.has(peerPublicKey)) {
    secretCache.set(
      peerPublicKey,
      x25519.getSharedSecret(privateKey, base64.decode(peerPublicKey)),
    );
  }
  return secretCache.get(peerPublicKey);
}

/** Returns the HKDF `info` that confines a key to one `purpose` and one object `id`. */
export function formatKeyContext(purpose, id) {
  return `terazi/v1/${purpose}/${id}`;
}

/** Derives an AES-256 key from the high-entropy `secret` with HKDF-SHA-256. */
export function deriveKey(secret, context) {
  return hkdf(sha256, secret, undefined, encodeUtf8(context), KEY_SIZE_BYTES);
}

/**
 * Derives the AES-256 key that the owners of both X25519 key pairs share.
 *
 * @param {Uint8Array} privateKey
 * @param {string} peerPublicKey In base64.
 * @param {string} context From `formatKeyContext`.
 */
export function deriveSharedKey(privateKey, peerPublicKey, context) {
  return deriveKey(getSharedSecret(privateKey, peerPublicKey), context);
}
