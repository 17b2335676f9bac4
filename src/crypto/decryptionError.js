export class DecryptionError extends Error {
  /** @param {'key_missing' | 'decryption_failed'} code */
  constructor(code, message, options) {
    super(message, options);
    this.name = 'DecryptionError';
    this.code = code;
  }
}

/**
 * Runs `decrypt` and reports any failure, be it bad base64, an invalid public
 * key or a wrong tag, as a `DecryptionError` that names `subject`.
 */
export async function runDecryption(subject, decrypt) {
  try {
    return await decrypt();
  } catch (cause) {
    if (cause instanceof DecryptionError) {
      throw cause;
    }
    throw new DecryptionError(
      'decryption_failed',
      `Cannot decrypt ${subject}`,
      { cause },
    );
  }
}
