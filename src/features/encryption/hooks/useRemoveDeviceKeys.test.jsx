import { waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import {
  CLIENT_KEY,
  clientKeyring,
  OTHER_KEY,
  otherKeyring,
} from '../../../../test/encryptionFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { Button } from '../../../components';
import { mockKeyServer } from '../../../../test/encryption/mockKeyServer';
import { getKeyPairStore } from '../../../../test/encryption/renderGate';
import { useAccountKeys } from './useAccountKeys';
import { useRemoveDeviceKeys } from './useRemoveDeviceKeys';

function RemoveButton() {
  return (
    <Button
      label="Remove"
      disabled={!useAccountKeys()}
      onPress={useRemoveDeviceKeys()}
    />
  );
}

it('removes the current and the earlier key pair', async () => {
  const keys = [CLIENT_KEY, OTHER_KEY];
  mockKeyServer({ keys, backups: [] });
  const { platform } = await renderScreen(RemoveButton);
  const keyPairStore = getKeyPairStore(platform);
  await keyPairStore.saveKeyPair(clientKeyring.keyPairs[0]);
  await keyPairStore.saveKeyPair(otherKeyring.keyPairs[0]);

  await pressButton('Remove');

  await waitFor(async () =>
    expect(await keyPairStore.loadKeyPairs(keys)).toEqual([]),
  );
});
