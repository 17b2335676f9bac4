import { waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import { mockApi } from '../../../../test/mockApi';
import { createFakePlatform } from '../../../../test/platform';
import { derivePublicKey } from '../../../crypto/keyPair';
import {
  listPostedBodies,
  mockKeyServer,
} from '../../../../test/encryption/mockKeyServer';
import {
  expectText,
  getKeyPairStore,
  launchApp,
  renderNewAccount,
} from '../../../../test/encryption/renderGate';

it('sends only the public key of the key pair that it stores', async () => {
  const { platform, server } = await renderNewAccount();
  await expectText('Skip for now');

  const [keyPair] = await getKeyPairStore(platform).loadKeyPairs(server.keys);

  expect(listPostedBodies('/me/keys')).toEqual([
    { id: keyPair.id, publicKey: derivePublicKey(keyPair.privateKey) },
  ]);
});

it('sends the same key on retry', async () => {
  mockKeyServer({ keys: [], backups: [] });
  mockApi.onPost('/me/keys').networkError();
  await launchApp();

  await pressButton('Retry');

  await waitFor(() => expect(listPostedBodies('/me/keys')).toHaveLength(2));
  const [firstBody, secondBody] = listPostedBodies('/me/keys');
  expect(secondBody).toEqual(firstBody);
});

it('registers no key that the secure store could not save', async () => {
  const platform = createFakePlatform();
  platform.secureStore.setItem.mockImplementation(async entryName => {
    if (entryName.startsWith('keyPair.')) {
      throw new Error('Keystore failure');
    }
  });

  const { server } = await renderNewAccount({ platform });

  await expectText('Your key could not be set up');
  expect(server.keys).toEqual([]);
});
