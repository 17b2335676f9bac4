import { generateKeyPair } from './keyPair';
import {
  createVectorKeyring,
  DECRYPTION_FAILED,
  getKeyPair,
  OTHER_ID,
  vectors,
} from '../../test/crypto/vectors';
import { decryptTransfer, encryptTransfer } from './transferCipher';

const keyring = createVectorKeyring('sender', 'earlierSender');
const vectorKeyPair = getKeyPair('ephemeral');

function decryptWithKeyPair(ephemeralKeyPair, transfer = vectors.transfer) {
  return decryptTransfer({
    transfer,
    ephemeralKeyPair,
    publicKeys: keyring.keyPairs,
  });
}

it('decrypts the test vector', async () => {
  expect(await decryptWithKeyPair(vectorKeyPair)).toEqual(keyring.keyPairs);
});

it('round-trips every key of the keyring', async () => {
  const ephemeralKey = generateKeyPair();
  const fields = await encryptTransfer({ keyring, ephemeralKey });
  const transfer = { ...fields, senderKey: keyring.currentKey };

  expect(await decryptWithKeyPair(ephemeralKey, transfer)).toEqual(
    keyring.keyPairs,
  );
});

it.each([
  [
    'another ephemeral private key',
    { ...getKeyPair('recipient'), id: vectorKeyPair.id },
  ],
  ['another transfer id', { ...vectorKeyPair, id: OTHER_ID }],
])('rejects %s', async (_, ephemeralKeyPair) => {
  await expect(decryptWithKeyPair(ephemeralKeyPair)).rejects.toMatchObject(
    DECRYPTION_FAILED,
  );
});
