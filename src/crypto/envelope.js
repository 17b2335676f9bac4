// The two encodings of AES-GCM output. `associatedData` is a string here.
import { base64 } from '@scure/base';

import {
  decryptAesGcm,
  decryptAesGcmCombined,
  encryptAesGcm,
  encryptAesGcmCombined,
} from './aesGcm';
import { encodeUtf8 } from './utf8';

/** Resolves with the JSON fields `{ nonce, ciphertext }`, both in base64. */
export async function encryptToFields({ key, plaintext, associatedData }) {
  const { nonce, ciphertext } = await encryptAesGcm({
    key,
    plaintext,
    associatedData: encodeUtf8(associatedData),
  });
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
export function encryptWithNoncePrefix({ key, plaintext, associatedData }) {
  return encryptAesGcmCombined({
    key,
    plaintext,
    associatedData: encodeUtf8(associatedData),
    encoding: 'bytes',
  });
}

export function decryptWithNoncePrefix({ key, bytes, associatedData }) {
  return decryptAesGcmCombined({
    key,
    combined: bytes,
    associatedData: encodeUtf8(associatedData),
  });
}
