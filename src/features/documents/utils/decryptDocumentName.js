import { decryptFileName } from '../../../crypto/documentCipher';
import { sanitizeFileName } from './fileNames';

/**
 * Adds `name` to a document of the API: null if it cannot be decrypted. The name is
 * sanitized here because the other participant chose it.
 */
export async function decryptDocumentName({
  keyring,
  userId,
  consultationId,
  document,
}) {
  const name = await decryptFileName({
    keyring,
    userId,
    consultationId,
    document,
  }).then(sanitizeFileName, () => null);
  return { ...document, name };
}
