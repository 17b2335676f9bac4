import { runDecryption } from './decryptionError';
import { decryptFromFields, encryptToFields } from './envelope';
import { formatKeyContext } from './keyDerivation';
import { decodeUtf8, encodeUtf8 } from './utf8';

const PURPOSE = 'message';

/** Resolves with `{ senderKeyId, recipientKeyId, nonce, ciphertext }`. */
export async function encryptMessage({
  keyring,
  peerKey,
  consultationId,
  id,
  text,
}) {
  const senderKeyId = keyring.currentKey.id;
  const fields = await encryptToFields({
    key: keyring.deriveCurrentKey(
      peerKey,
      formatKeyContext(PURPOSE, consultationId),
    ),
    plaintext: encodeUtf8(text),
    associatedData: `${id}/${senderKeyId}`,
  });
  return { senderKeyId, recipientKeyId: peerKey.id, ...fields };
}

/** Resolves with the text, or rejects with a `DecryptionError`. */
export function decryptMessage({ keyring, consultationId, message }) {
  return runDecryption(`message id=${message.id}`, async () => {
    const plaintext = await decryptFromFields({
      key: keyring.deriveRowKey(
        message,
        formatKeyContext(PURPOSE, consultationId),
      ),
      fields: message,
      associatedData: `${message.id}/${message.senderKey.id}`,
    });
    return decodeUtf8(plaintext);
  });
}
