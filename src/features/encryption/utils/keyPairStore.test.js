import sampleAccounts from '../../../../dev/sampleAccounts.json';
import { SAMPLE_SECURE_STORE_ENTRIES } from '../../../../dev/preview/sampleKeys';
import { createFakeSecureStore } from '../../../../test/platform/secureStore';
import { derivePublicKey, generateKeyPair } from '../../../crypto/keyPair';
import { createKeyPairStore } from './keyPairStore';

const keyPair = generateKeyPair();
const publicKeys = [{ id: keyPair.id, publicKey: keyPair.publicKey }];
let secureStore, store;

beforeEach(async () => {
  secureStore = createFakeSecureStore();
  store = createKeyPairStore({ secureStore, userId: 'user' });
  await store.saveKeyPair(keyPair);
});

it('loads a saved key pair', async () => {
  expect(await store.loadKeyPairs(publicKeys)).toEqual([keyPair]);
});

it('skips a corrupt entry and loads the others', async () => {
  secureStore.entries.set('keyPair.user.corrupt', '{');

  expect(await store.loadKeyPairs([{ id: 'corrupt' }, ...publicKeys])).toEqual([
    keyPair,
  ]);
});

it('hides the key pair from another account', async () => {
  const otherStore = createKeyPairStore({ secureStore, userId: 'other-user' });

  expect(await otherStore.loadKeyPairs(publicKeys)).toEqual([]);
});

it('reads the sample entries of the preview', async () => {
  const [{ id: userId, key }] = sampleAccounts.accounts;
  secureStore.getItem.mockImplementation(
    async name => SAMPLE_SECURE_STORE_ENTRIES[name],
  );

  const [sampleKeyPair] = await createKeyPairStore({
    secureStore,
    userId,
  }).loadKeyPairs([key]);

  expect(derivePublicKey(sampleKeyPair.privateKey)).toBe(key.publicKey);
});
