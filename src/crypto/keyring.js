import { DecryptionError } from './decryptionError';
import { deriveSharedKey } from './keyDerivation';

/** @typedef {ReturnType<typeof createKeyring>} Keyring */

/**
 * Holds the key pairs of one account that this device has.
 *
 * @param {object} options
 * @param {string} options.currentKeyId The key pair that encrypts; the others only decrypt.
 * @param {import('./keyPair').KeyPair[]} options.keyPairs
 */
export function createKeyring({ currentKeyId, keyPairs }) {
  const keyPairsById = new Map(keyPairs.map(keyPair => [keyPair.id, keyPair]));
  const currentKeyPair = keyPairsById.get(currentKeyId);

  return {
    keyPairs,
    currentKey: { id: currentKeyId, publicKey: currentKeyPair.publicKey },

    hasKey: keyId => keyPairsById.has(keyId),

    /** Derives the key that the current key pair shares with `peerKey`. */
    deriveCurrentKey: (peerKey, context) =>
      deriveSharedKey(currentKeyPair.privateKey, peerKey.publicKey, context),

    /** Derives the key of a stored message or document, sent or received. */
    deriveRowKey({ senderKey, recipientKey }, context) {
      const [ownKey, peerKey] = keyPairsById.has(senderKey.id)
        ? [senderKey, recipientKey]
        : [recipientKey, senderKey];
      const keyPair = keyPairsById.get(ownKey.id);
      if (!keyPair) {
        throw new DecryptionError(
          'key_missing',
          `No private key for senderKey.id=${senderKey.id} or recipientKey.id=${recipientKey.id}`,
        );
      }
      return deriveSharedKey(keyPair.privateKey, peerKey.publicKey, context);
    },
  };
}
