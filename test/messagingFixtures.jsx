import { encryptDocument } from '../src/crypto/documentCipher';
import { encryptMessage } from '../src/crypto/messageCipher';
import { generateUuid } from '../src/crypto/random';
import { MessagingProvider } from '../src/features/messaging';
import { createEncryptedStorage } from '../src/storage/encryptedStorage';
import {
  CONSULTATION_ID,
  CONSULTATION_PATH,
  createConsultation,
} from './consultationFixtures';
import {
  CLIENT_KEY,
  clientKeyring,
  EncryptionWrapper,
  LAWYER_KEY,
  lawyerKeyring,
} from './encryptionFixtures';
import { mockApi } from './mockApi';
import { createFakeSecureStore } from './platform/secureStore';
import { CLIENT_ID, LAWYER_ID } from './userFixtures';

export const DOCUMENT_BYTES = Uint8Array.from([1, 2, 3]);
const MESSAGE_PAGE_SIZE = 50;

/** A `wrapper` for `renderScreen`. */
export function MessagingWrapper({ children }) {
  return (
    <EncryptionWrapper>
      <MessagingProvider>{children}</MessagingProvider>
    </EncryptionWrapper>
  );
}

export function createClientStorage() {
  return createEncryptedStorage({
    secureStore: createFakeSecureStore(),
    userId: CLIENT_ID,
  });
}

export function createConsultationWithKeys({
  lawyerKey = LAWYER_KEY,
  ...fields
} = {}) {
  const { client, lawyer, ...consultation } = createConsultation(fields);
  return {
    ...consultation,
    client: { ...client, key: CLIENT_KEY },
    lawyer: { ...lawyer, key: lawyerKey },
  };
}

/** Resolves with a message of the API: the lawyer's, unless `keyring` is the client's. */
export async function createMessage({
  sequence,
  text = `Message ${sequence}`,
  keyring = lawyerKeyring,
  ...overrides
}) {
  const isFromClient = keyring === clientKeyring;
  const peerKey = isFromClient ? LAWYER_KEY : CLIENT_KEY;
  const ids = {
    id: overrides.id ?? generateUuid(),
    consultationId: CONSULTATION_ID,
  };
  const { nonce, ciphertext } = await encryptMessage({
    ...ids,
    keyring,
    peerKey,
    text,
  });
  return {
    ...ids,
    sequence,
    senderId: isFromClient ? CLIENT_ID : LAWYER_ID,
    senderKey: keyring.currentKey,
    recipientKey: peerKey,
    nonce,
    ciphertext,
    document: null,
    sentAt: new Date().toISOString(),
    deliveredAt: null,
    ...overrides,
  };
}

/** Resolves with the lawyer's messages 1 to `count`. */
export function createMessages(count) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      createMessage({ sequence: index + 1 }),
    ),
  );
}

/** Answers `GET /consultations/{id}/messages` with pages of `messages`. */
export function mockMessages(messages) {
  mockApi
    .onGet(`${CONSULTATION_PATH}/messages`)
    .reply(({ params: { before = Infinity } }) => [
      200,
      messages
        .filter(message => message.sequence < before)
        .slice(-MESSAGE_PAGE_SIZE),
    ]);
}

/** Resolves with a document of the lawyer, and answers its download with DOCUMENT_BYTES, encrypted. */
export async function mockDocument({
  name = 'Lease.pdf',
  mimeType = 'application/pdf',
  keyring = lawyerKeyring,
} = {}) {
  const ids = { id: generateUuid(), consultationId: CONSULTATION_ID };
  const { content, fileName, wrappedKeys } = await encryptDocument({
    ...ids,
    keyring,
    peerKey: CLIENT_KEY,
    participantIds: [CLIENT_ID, LAWYER_ID],
    fileName: name,
    content: DOCUMENT_BYTES,
  });
  mockApi
    .onGet(`/documents/${ids.id}`)
    .reply(200, Uint8Array.from(content).buffer);
  return {
    ...ids,
    ownerId: LAWYER_ID,
    senderKey: keyring.currentKey,
    recipientKey: CLIENT_KEY,
    fileName,
    mimeType,
    sizeBytes: DOCUMENT_BYTES.length,
    wrappedKeys,
    uploadedAt: new Date().toISOString(),
  };
}
