import { decryptSignal, encryptSignal } from './signalCipher';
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
const { envelope, signal } = vectors.call;

function decryptAsRecipient(overrides) {
  return decryptSignal({
    keyring: recipient,
    peerKey: sender.currentKey,
    consultationId,
    envelope,
    ...overrides,
  });
}

it('decrypts the test vector', async () => {
  expect(await decryptAsRecipient()).toEqual(signal);
});

it('round-trips a signal', async () => {
  const newEnvelope = await encryptSignal({
    keyring: sender,
    peerKey: recipient.currentKey,
    consultationId,
    joinId: OTHER_ID,
    signal,
  });

  expect(await decryptAsRecipient({ envelope: newEnvelope })).toEqual(signal);
});

it.each([
  [
    'altered ciphertext',
    { envelope: { ...envelope, ciphertext: flipBit(envelope.ciphertext) } },
  ],
  ['another joinId', { envelope: { ...envelope, joinId: OTHER_ID } }],
  ['another consultation', { consultationId: OTHER_ID }],
  [
    'a signal reflected to its sender',
    { keyring: sender, peerKey: recipient.currentKey },
  ],
  [
    "a reflected signal when the peer's key has the sender's key id",
    {
      keyring: sender,
      peerKey: { ...recipient.currentKey, id: sender.currentKey.id },
    },
  ],
])('rejects %s', async (_, overrides) => {
  await expect(decryptAsRecipient(overrides)).rejects.toMatchObject(
    DECRYPTION_FAILED,
  );
});
