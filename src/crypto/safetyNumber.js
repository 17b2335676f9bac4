import { bytesToNumberBE } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import { encodeUtf8 } from './utf8';

const HASH_PREFIX = encodeUtf8('terazi/v1/safety-number');
const GROUPS_PER_KEY = 6;
const BYTES_PER_GROUP = 5;
const DIGITS_PER_GROUP = 5;

function computeFingerprint(publicKey) {
  const digest = sha256(concatBytes(HASH_PREFIX, base64.decode(publicKey)));
  return Array.from({ length: GROUPS_PER_KEY }, (_, index) => {
    const offset = index * BYTES_PER_GROUP;
    const value = bytesToNumberBE(
      digest.subarray(offset, offset + BYTES_PER_GROUP),
    );
    return String(Number(value) % 10 ** DIGITS_PER_GROUP).padStart(
      DIGITS_PER_GROUP,
      '0',
    );
  });
}

/** Returns twelve groups of five digits, the same for either order of the base64 public keys. */
export function computeSafetyNumber(publicKey, peerPublicKey) {
  return [publicKey, peerPublicKey].sort().flatMap(computeFingerprint);
}
