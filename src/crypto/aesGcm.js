import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
} from 'expo-crypto';

// `key`, `plaintext`, `associatedData`, `nonce` and `ciphertext` are Uint8Arrays.
// expo-crypto generates the 96-bit nonce. The 128-bit tag ends the ciphertext.

async function sealData({ key, plaintext, associatedData }) {
  return aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
    additionalData: associatedData,
  });
}

async function openSealedData(sealedData, { key, associatedData }) {
  return aesDecryptAsync(sealedData, await AESEncryptionKey.import(key), {
    additionalData: associatedData,
  });
}

/** Encrypts with AES-256-GCM and resolves with `{ nonce, ciphertext }`. */
export async function encryptAesGcm({ key, plaintext, associatedData }) {
  const sealedData = await sealData({ key, plaintext, associatedData });
  return {
    nonce: await sealedData.iv(),
    ciphertext: await sealedData.ciphertext({ includeTag: true }),
  };
}

/** Resolves with the plaintext, or rejects when authentication fails. */
export async function decryptAesGcm({
  key,
  nonce,
  ciphertext,
  associatedData,
}) {
  const sealedData = AESSealedData.fromParts(nonce, ciphertext);
  return openSealedData(sealedData, { key, associatedData });
}

/**
 * Like `encryptAesGcm`, but resolves with nonce ‖ ciphertext, joined and encoded natively.
 *
 * @param {object} options
 * @param {'bytes' | 'base64'} options.encoding
 */
export async function encryptAesGcmCombined({
  key,
  plaintext,
  associatedData,
  encoding,
}) {
  const sealedData = await sealData({ key, plaintext, associatedData });
  return sealedData.combined(encoding);
}

/** Reverses `encryptAesGcmCombined`, for either encoding. */
export async function decryptAesGcmCombined({ key, combined, associatedData }) {
  const sealedData = AESSealedData.fromCombined(combined);
  return openSealedData(sealedData, { key, associatedData });
}
