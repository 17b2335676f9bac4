import { runDecryption } from './decryptionError';
import { decryptKeyBundle, encryptKeyBundle } from './keyBundle';
import { deriveKey, formatKeyContext } from './keyDerivation';

function getCipherOptions(secret, { method, keyId }) {
  return {
    key: deriveKey(secret, formatKeyContext(`${method}-backup`, keyId)),
    associatedData: keyId,
  };
}

/**
 * Encrypts every private key of `keyring` and resolves with `{ keyId, method, nonce, ciphertext }`.
 *
 * @param {object} options
 * @param {import('./keyring').Keyring} options.keyring
 * @param {'code' | 'passkey'} options.method
 * @param {Uint8Array} options.secret The recovery code's bytes, or the passkey's PRF output.
 */
export async function encryptBackup({ keyring, method, secret }) {
  const keyId = keyring.currentKey.id;
  const fields = await encryptKeyBundle({
    ...getCipherOptions(secret, { method, keyId }),
    keyPairs: keyring.keyPairs,
  });
  return { keyId, method, ...fields };
}

/** Resolves with the key pairs in `backup`, or rejects with a `DecryptionError`. */
export function decryptBackup({ backup, secret, publicKeys }) {
  return runDecryption(`backup of keyId=${backup.keyId}`, () =>
    decryptKeyBundle({
      ...getCipherOptions(secret, backup),
      fields: backup,
      publicKeys,
    }),
  );
}
