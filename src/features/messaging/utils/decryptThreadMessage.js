import { decryptMessage } from '../../../crypto/messageCipher';
import { decryptDocumentName } from '../../documents';

/**
 * Replaces a message's ciphertext with `text`, or adds `name` to its document. If decryption
 * fails, that value is null and the ciphertext stays, so that a restored key can decrypt it later.
 */
export async function decryptThreadMessage({
  keyring,
  userId,
  consultationId,
  message,
}) {
  if (message.document) {
    const document = await decryptDocumentName({
      keyring,
      userId,
      consultationId,
      document: message.document,
    });
    // Decryption authenticates the keys of the document, not those of its message.
    const { senderKey, recipientKey } = document;
    return { ...message, senderKey, recipientKey, document, text: null };
  }
  try {
    const text = await decryptMessage({ keyring, consultationId, message });
    return { ...message, nonce: null, ciphertext: null, text };
  } catch {
    return { ...message, text: null };
  }
}

/** `message` must be a result of `decryptThreadMessage`: a server could add these fields itself. */
export function isDecrypted(message) {
  return Boolean(message.text ?? message.document?.name);
}
