import { LAWYER_KEY, OTHER_KEY } from '../../../../test/encryptionFixtures';
import { createFakeSecureStore } from '../../../../test/platform/secureStore';
import { CLIENT_ID, LAWYER_ID } from '../../../../test/userFixtures';
import { createEncryptedStorage } from '../../../storage/encryptedStorage';
import { createPeerKeyStore } from './peerKeyStore';

const KEY_CHANGED = { code: 'peer_key_changed' };
let secureStore, storage, store;

function getTrustedKey(key, lawyerId = LAWYER_ID) {
  return store.getTrustedKey({ lawyer: { id: lawyerId, key } });
}

beforeEach(async () => {
  secureStore = createFakeSecureStore();
  storage = createEncryptedStorage({ secureStore, userId: CLIENT_ID });
  store = createPeerKeyStore({ storage, role: 'client' });
});

it('trusts the first key of a peer', async () => {
  expect(await getTrustedKey(LAWYER_KEY)).toBe(LAWYER_KEY);
});

it('refuses a changed key after a restart', async () => {
  await getTrustedKey(LAWYER_KEY);

  store = createPeerKeyStore({ storage, role: 'client' });

  await expect(getTrustedKey(OTHER_KEY)).rejects.toMatchObject(KEY_CHANGED);
});

it('pins only one of two keys that are first used concurrently', async () => {
  const results = await Promise.allSettled([
    getTrustedKey(LAWYER_KEY),
    getTrustedKey(OTHER_KEY),
  ]);

  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
  ]);
});

it('trusts a changed key once it is accepted', async () => {
  await getTrustedKey(LAWYER_KEY);

  await store.acceptKey({ id: LAWYER_ID, key: OTHER_KEY });

  expect(await getTrustedKey(OTHER_KEY)).toBe(OTHER_KEY);
});

it('refuses a return to an earlier key', async () => {
  await getTrustedKey(LAWYER_KEY);
  await store.acceptKey({ id: LAWYER_ID, key: OTHER_KEY });

  await expect(getTrustedKey(LAWYER_KEY)).rejects.toMatchObject(KEY_CHANGED);
});

it('trusts no key when the pin is unreadable', async () => {
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Read failure'));

  await expect(getTrustedKey(LAWYER_KEY)).rejects.toMatchObject(KEY_CHANGED);
});

it.each([
  ['has no key', { id: LAWYER_ID, key: null }],
  ['is deleted', null],
])('rejects with peer_key_missing when the peer %s', async (_, lawyer) => {
  await expect(store.getTrustedKey({ lawyer })).rejects.toMatchObject({
    code: 'peer_key_missing',
  });
});

it('adds nothing to the secure store for 500 peers', async () => {
  await Promise.all(
    Array.from({ length: 500 }, (_, index) =>
      getTrustedKey(LAWYER_KEY, `peer-${index}`),
    ),
  );

  expect([...secureStore.entries.keys()]).toEqual([`storageKey.${CLIENT_ID}`]);
});
