import { derivePublicKey } from '../src/crypto/keyPair';
import { createKeyring } from '../src/crypto/keyring';
import { KeyringProvider } from '../src/features/encryption/components/KeyringProvider';
import { createPeerKeyStore } from '../src/features/encryption/utils/peerKeyStore';
import { useCurrentUser } from '../src/hooks/useCurrentUser';
import { mockApi } from './mockApi';

function createTestKeyring(digit) {
  const id = `00000000-0000-4000-8000-00000000000${digit}`;
  const privateKey = new Uint8Array(32).fill(digit);
  return createKeyring({
    currentKeyId: id,
    keyPairs: [{ id, publicKey: derivePublicKey(privateKey), privateKey }],
  });
}

export const clientKeyring = createTestKeyring(1);
export const lawyerKeyring = createTestKeyring(2);
export const otherKeyring = createTestKeyring(3);

export const CLIENT_KEY = clientKeyring.currentKey;
export const LAWYER_KEY = lawyerKeyring.currentKey;
export const OTHER_KEY = otherKeyring.currentKey;

/** A `wrapper` for `renderScreen` that provides the keyring of the user's role. */
export function EncryptionWrapper({ children }) {
  const keyring =
    useCurrentUser().role === 'lawyer' ? lawyerKeyring : clientKeyring;
  return <KeyringProvider keyring={keyring}>{children}</KeyringProvider>;
}

/** Pins `key` for `peerId`, as an earlier conversation would have. Call it before rendering. */
export function pinPeerKey(storage, peerId, key) {
  return createPeerKeyStore({ storage }).acceptKey({ id: peerId, key });
}

/** Answers `GET /me/keys` with `key` and the metadata of one backup per method. */
export function mockAccountKeys({ key = CLIENT_KEY, backupMethods = [] } = {}) {
  mockApi.onGet('/me/keys').reply(200, {
    currentKeyId: key.id,
    keys: [key],
    backups: backupMethods.map(method => ({ keyId: key.id, method })),
  });
}
