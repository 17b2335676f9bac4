import { base64 } from '@scure/base';

import {
  decryptDocumentContent,
  decryptFileName,
  encryptDocument,
} from './documentCipher';
import {
  consultationId,
  createVectorKeyring,
  DECRYPTION_FAILED,
  flipBit,
  OTHER_ID,
  vectors,
} from '../../test/crypto/vectors';
import { decodeUtf8 } from './utf8';

const { row, content, fileName, text } = vectors.document;

function createOptions(participant, overrides) {
  return {
    keyring: createVectorKeyring(participant),
    userId: vectors.userIds[participant],
    consultationId,
    document: row,
    content: base64.decode(content),
    ...overrides,
  };
}

function encryptContent(plaintext) {
  return encryptDocument({
    keyring: createVectorKeyring('sender'),
    peerKey: row.recipientKey,
    consultationId,
    id: row.id,
    participantIds: Object.values(vectors.userIds),
    fileName,
    content: plaintext,
  });
}

describe.each(['sender', 'recipient'])('as the %s', participant => {
  it('decrypts the name of the test vector', async () => {
    expect(await decryptFileName(createOptions(participant))).toBe(fileName);
  });

  it('decrypts the content of the test vector', async () => {
    expect(
      decodeUtf8(await decryptDocumentContent(createOptions(participant))),
    ).toBe(text);
  });

  it('round-trips a document', async () => {
    const plaintext = Uint8Array.of(0, 255, 7);
    const encrypted = await encryptContent(plaintext);
    const options = createOptions(participant, {
      document: { ...row, ...encrypted },
      content: encrypted.content,
    });

    expect(await decryptFileName(options)).toBe(fileName);
    expect(await decryptDocumentContent(options)).toEqual(plaintext);
  });
});

it('adds a 12-byte nonce and a 16-byte tag to the content', async () => {
  const encrypted = await encryptContent(new Uint8Array(100));

  expect(encrypted.content).toHaveLength(12 + 100 + 16);
});

it.each([
  ['altered content', { content: base64.decode(flipBit(content, 20)) }],
  ['truncated content', { content: base64.decode(content).slice(0, -1) }],
  ['the encrypted name as content', { content: base64.decode(row.fileName) }],
  ['another document id', { document: { ...row, id: OTHER_ID } }],
  ['another consultation', { consultationId: OTHER_ID }],
  ['a user without a wrapped key', { userId: OTHER_ID }],
])('rejects %s', async (_, overrides) => {
  await expect(
    decryptDocumentContent(createOptions('recipient', overrides)),
  ).rejects.toMatchObject(DECRYPTION_FAILED);
});

it("rejects a third user's private key", async () => {
  const keyring = createVectorKeyring('ephemeral');
  const document = { ...row, recipientKey: keyring.currentKey };

  await expect(
    decryptDocumentContent(createOptions('recipient', { keyring, document })),
  ).rejects.toMatchObject(DECRYPTION_FAILED);
});
