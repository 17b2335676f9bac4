// The id of the new device's ephemeral key is also the id of the transfer.
import { runDecryption } from './decryptionError';
import { decryptKeyBundle, encryptKeyBundle } from './keyBundle';
import { deriveSharedKey, formatKeyContext } from './keyDerivation';

const PURPOSE = 'transfer';

/** On the old device: resolves with `{ senderKeyId, nonce, ciphertext }`. */
export async function encryptTransfer({ keyring, ephemeralKey }) {
  const fields = await encryptKeyBundle({
    key: keyring.deriveCurrentKey(
      ephemeralKey,
      formatKeyContext(PURPOSE, ephemeralKey.id),
    ),
    keyPairs: keyring.keyPairs,
    associatedData: keyring.currentKey.id,
  });
  return { senderKeyId: keyring.currentKey.id, ...fields };
}

/** On the new device: resolves with the key pairs, or rejects with a `DecryptionError`. */
export function decryptTransfer({ transfer, ephemeralKeyPair, publicKeys }) {
  return runDecryption(`transfer id=${ephemeralKeyPair.id}`, () =>
    decryptKeyBundle({
      key: deriveSharedKey(
        ephemeralKeyPair.privateKey,
        transfer.senderKey.publicKey,
        formatKeyContext(PURPOSE, ephemeralKeyPair.id),
      ),
      fields: transfer,
      associatedData: transfer.senderKey.id,
      publicKeys,
    }),
  );
}
