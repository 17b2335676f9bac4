import { base64 } from '@scure/base';

import { runDecryption } from './decryptionError';
import { decryptWithNoncePrefix, encryptWithNoncePrefix } from './envelope';
import { formatKeyContext, KEY_SIZE_BYTES } from './keyDerivation';
import { generateRandomBytes } from './random';
import { decodeUtf8, encodeUtf8 } from './utf8';

const PURPOSE = 'document';

/**
 * Encrypts `fileName` and the bytes of `content` under a random file key, and
 * wraps that key for each user id in `participantIds`.
 */
export async function encryptDocument({
  keyring,
  peerKey,
  consultationId,
  id,
  participantIds,
  fileName,
  content,
}) {
  const senderKeyId = keyring.currentKey.id;
  const wrappingKey = keyring.deriveCurrentKey(
    peerKey,
    formatKeyContext(PURPOSE, consultationId),
  );
  const fileKey = generateRandomBytes(KEY_SIZE_BYTES);
  const encryptPart = (part, plaintext) =>
    encryptWithNoncePrefix({
      key: fileKey,
      plaintext,
      associatedData: `${id}/${part}`,
    });

  const wrappedKeys = {};
  for (const userId of participantIds) {
    const wrappedKey = await encryptWithNoncePrefix({
      key: wrappingKey,
      plaintext: fileKey,
      associatedData: `${id}/${senderKeyId}/${userId}`,
    });
    wrappedKeys[userId] = base64.encode(wrappedKey);
  }

  return {
    senderKeyId,
    recipientKeyId: peerKey.id,
    wrappedKeys,
    fileName: base64.encode(await encryptPart('name', encodeUtf8(fileName))),
    content: await encryptPart('content', content),
  };
}

function unwrapFileKey({ keyring, userId, consultationId, document }) {
  return decryptWithNoncePrefix({
    key: keyring.deriveRowKey(
      document,
      formatKeyContext(PURPOSE, consultationId),
    ),
    bytes: base64.decode(document.wrappedKeys[userId]),
    associatedData: `${document.id}/${document.senderKey.id}/${userId}`,
  });
}

/** Resolves with the file name, or rejects with a `DecryptionError`. */
export function decryptFileName({ keyring, userId, consultationId, document }) {
  return runDecryption(`name of document id=${document.id}`, async () => {
    const plaintext = await decryptWithNoncePrefix({
      key: await unwrapFileKey({ keyring, userId, consultationId, document }),
      bytes: base64.decode(document.fileName),
      associatedData: `${document.id}/name`,
    });
    return decodeUtf8(plaintext);
  });
}

/** Resolves with the plaintext of the downloaded `content`, or rejects with a `DecryptionError`. */
export function decryptDocumentContent({
  keyring,
  userId,
  consultationId,
  document,
  content,
}) {
  return runDecryption(`content of document id=${document.id}`, async () =>
    decryptWithNoncePrefix({
      key: await unwrapFileKey({ keyring, userId, consultationId, document }),
      bytes: content,
      associatedData: `${document.id}/content`,
    }),
  );
}
