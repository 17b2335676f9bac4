// The part of expo-crypto's API that the app uses, on Node's real AES-GCM.
import {
  createCipheriv,
  createDecipheriv,
  randomBytes,
  randomFillSync,
} from 'node:crypto';

export { randomUUID } from 'node:crypto';

const NONCE_SIZE_BYTES = 12;
const TAG_SIZE_BYTES = 16;

export function getRandomValues(typedArray) {
  return randomFillSync(typedArray);
}

export const AESEncryptionKey = { import: async bytes => ({ bytes }) };

export class AESSealedData {
  constructor(buffer) {
    this.buffer = buffer;
  }

  static fromParts(nonce, ciphertextWithTag) {
    return new AESSealedData(Buffer.concat([nonce, ciphertextWithTag]));
  }

  static fromCombined(combined) {
    return new AESSealedData(Buffer.from(combined, 'base64'));
  }

  async iv() {
    return new Uint8Array(this.buffer.subarray(0, NONCE_SIZE_BYTES));
  }

  async tag() {
    return new Uint8Array(this.buffer.subarray(-TAG_SIZE_BYTES));
  }

  async ciphertext({ includeTag } = {}) {
    const end = includeTag ? undefined : -TAG_SIZE_BYTES;
    return new Uint8Array(this.buffer.subarray(NONCE_SIZE_BYTES, end));
  }

  async combined(encoding) {
    return encoding === 'base64'
      ? this.buffer.toString('base64')
      : new Uint8Array(this.buffer);
  }
}

export async function aesEncryptAsync(plaintext, key, { additionalData }) {
  const nonce = randomBytes(NONCE_SIZE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce);
  cipher.setAAD(additionalData ?? new Uint8Array());
  return new AESSealedData(
    Buffer.concat([
      nonce,
      cipher.update(plaintext),
      cipher.final(),
      cipher.getAuthTag(),
    ]),
  );
}

export async function aesDecryptAsync(sealedData, key, { additionalData }) {
  const decipher = createDecipheriv(
    'aes-256-gcm',
    key.bytes,
    await sealedData.iv(),
  );
  decipher.setAAD(additionalData ?? new Uint8Array());
  decipher.setAuthTag(await sealedData.tag());
  const plaintext = decipher.update(await sealedData.ciphertext());
  decipher.final();
  return new Uint8Array(plaintext);
}
