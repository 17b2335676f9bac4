import { base64 } from '@scure/base';

import { decryptBackup, encryptBackup } from './backupCipher';
import {
  createVectorKeyring,
  DECRYPTION_FAILED,
  flipBit,
  OTHER_ID,
  vectors,
} from '../../test/crypto/vectors';

const keyring = createVectorKeyring('sender', 'earlierSender');
const { backup } = vectors.backups.code;

function decryptVector(method, overrides) {
  return decryptBackup({
    backup: vectors.backups[method].backup,
    secret: base64.decode(vectors.backups[method].secret),
    publicKeys: keyring.keyPairs,
    ...overrides,
  });
}

it.each(['code', 'passkey'])('decrypts the %s test vector', async method => {
  expect(await decryptVector(method)).toEqual(keyring.keyPairs);
});

it('round-trips the current and the earlier key', async () => {
  const secret = new Uint8Array(32).fill(5);
  const newBackup = await encryptBackup({ keyring, method: 'code', secret });

  expect(await decryptVector('code', { backup: newBackup, secret })).toEqual(
    keyring.keyPairs,
  );
});

it.each([
  ['another secret', { secret: new Uint8Array(32) }],
  [
    'altered ciphertext',
    { backup: { ...backup, ciphertext: flipBit(backup.ciphertext) } },
  ],
  ['another keyId', { backup: { ...backup, keyId: OTHER_ID } }],
  [
    'a key that is not among the public keys of the account',
    { publicKeys: [vectors.keyPairs.recipient] },
  ],
])('rejects %s', async (_, overrides) => {
  await expect(decryptVector('code', overrides)).rejects.toMatchObject(
    DECRYPTION_FAILED,
  );
});
