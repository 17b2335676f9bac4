import { runDecryption } from './decryptionError';
import { decryptFromFields, encryptToFields } from './envelope';
import { formatKeyContext } from './keyDerivation';
import { decodeUtf8, encodeUtf8 } from './utf8';

const PURPOSE = 'call';

/** Encrypts the JSON value `signal` and resolves with `{ joinId, nonce, ciphertext }`. */
export async function encryptSignal({
  keyring,
  peerKey,
  consultationId,
  joinId,
  signal,
}) {
  const fields = await encryptToFields({
    key: keyring.deriveCurrentKey(
      peerKey,
      formatKeyContext(PURPOSE, consultationId),
    ),
    plaintext: encodeUtf8(JSON.stringify(signal)),
    associatedData: `${keyring.currentKey.id}/${joinId}`,
  });
  return { joinId, ...fields };
}

/** Resolves with a signal that the owner of `peerKey` sent, or rejects with a `DecryptionError`. */
export function decryptSignal({ keyring, peerKey, consultationId, envelope }) {
  return runDecryption(`signal of joinId=${envelope.joinId}`, async () => {
    const plaintext = await decryptFromFields({
      key: keyring.deriveRowKey(
        { senderKey: peerKey, recipientKey: keyring.currentKey },
        formatKeyContext(PURPOSE, consultationId),
      ),
      fields: envelope,
      associatedData: `${peerKey.id}/${envelope.joinId}`,
    });
    return JSON.parse(decodeUtf8(plaintext));
  });
}
