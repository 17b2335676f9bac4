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
  if (message.text || message.document?.name) {
    return message;
  }
  if (message.document) {
    const document = await decryptDocumentName({
      keyring,
      userId,
      consultationId,
      document: message.document,
    });
    return { ...message, document, text: null };
  }
  try {
    const text = await decryptMessage({ keyring, consultationId, message });
    return { ...message, nonce: null, ciphertext: null, text };
  } catch {
    return { ...message, text: null };
  }
}
