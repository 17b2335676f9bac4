import * as fc from 'fast-check';

import { decryptMessage, encryptMessage } from './messageCipher';
import {
  consultationId,
  createVectorKeyring,
  DECRYPTION_FAILED,
  flipBit,
  OTHER_ID,
  vectors,
} from '../../test/crypto/vectors';

const sender = createVectorKeyring('sender');
const recipient = createVectorKeyring('recipient');
const { row, text } = vectors.message;

function encryptText(plaintext) {
  return encryptMessage({
    keyring: sender,
    peerKey: recipient.currentKey,
    consultationId,
    id: row.id,
    text: plaintext,
  });
}

function decryptRow(rowOverrides, options) {
  return decryptMessage({
    keyring: recipient,
    consultationId,
    message: { ...row, ...rowOverrides },
    ...options,
  });
}

it.each(['sender', 'recipient'])(
  'decrypts the test vector as the %s',
  async name => {
    expect(await decryptRow({}, { keyring: createVectorKeyring(name) })).toBe(
      text,
    );
  },
);

it('decrypts with an earlier key of the keyring', async () => {
  const keyring = createVectorKeyring('ephemeral', 'recipient');

  expect(await decryptRow({}, { keyring })).toBe(text);
});

it('round-trips any text', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async plaintext => {
      expect(await decryptRow(await encryptText(plaintext))).toBe(plaintext);
    }),
    { seed: 1 },
  ));

it('replaces a lone surrogate instead of failing', async () => {
  expect(await decryptRow(await encryptText('a\ud83d'))).toBe('a\ufffd');
});

it('uses a new nonce for each encryption', async () => {
  expect((await encryptText(text)).nonce).not.toBe(
    (await encryptText(text)).nonce,
  );
});

it.each([
  ['altered ciphertext', { ciphertext: flipBit(row.ciphertext) }],
  ['an altered nonce', { nonce: flipBit(row.nonce) }],
  ['malformed base64', { ciphertext: '!' }],
  ['ciphertext moved to another message', { id: OTHER_ID }],
  [
    'a swap of sender and recipient',
    { senderKey: row.recipientKey, recipientKey: row.senderKey },
  ],
  [
    'a low-order public key',
    { senderKey: { ...row.senderKey, publicKey: `${'A'.repeat(43)}=` } },
  ],
])('rejects %s', async (_, rowOverrides) => {
  await expect(decryptRow(rowOverrides)).rejects.toMatchObject(
    DECRYPTION_FAILED,
  );
});

it('rejects a message moved to another consultation', async () => {
  await expect(
    decryptRow({}, { consultationId: OTHER_ID }),
  ).rejects.toMatchObject(DECRYPTION_FAILED);
});

it('reports key_missing when the keyring has neither key', async () => {
  const keyring = createVectorKeyring('ephemeral');

  await expect(decryptRow({}, { keyring })).rejects.toMatchObject({
    code: 'key_missing',
  });
});
