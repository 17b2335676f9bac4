// The two encodings of AES-GCM output. `associatedData` is a string here.
import { concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import { decryptAesGcm, encryptAesGcm } from './aesGcm';
import { encodeUtf8 } from './utf8';

export const NONCE_SIZE_BYTES = 12;
export const TAG_SIZE_BYTES = 16;

function encryptBytes({ key, plaintext, associatedData }) {
  return encryptAesGcm({
    key,
    plaintext,
    associatedData: encodeUtf8(associatedData),
  });
}

/** Resolves with the JSON fields `{ nonce, ciphertext }`, both in base64. */
export async function encryptToFields(options) {
  const { nonce, ciphertext } = await encryptBytes(options);
  return { nonce: base64.encode(nonce), ciphertext: base64.encode(ciphertext) };
}

export function decryptFromFields({ key, fields, associatedData }) {
  return decryptAesGcm({
    key,
    nonce: base64.decode(fields.nonce),
    ciphertext: base64.decode(fields.ciphertext),
    associatedData: encodeUtf8(associatedData),
  });
}

/** Resolves with the bytes nonce ‖ ciphertext. */
export async function encryptWithNoncePrefix(options) {
  const { nonce, ciphertext } = await encryptBytes(options);
  return concatBytes(nonce, ciphertext);
}

export function decryptWithNoncePrefix({ key, bytes, associatedData }) {
  return decryptAesGcm({
    key,
    nonce: bytes.slice(0, NONCE_SIZE_BYTES),
    ciphertext: bytes.slice(NONCE_SIZE_BYTES),
    associatedData: encodeUtf8(associatedData),
  });
}
