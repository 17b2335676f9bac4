import { screen, waitFor } from '@testing-library/react-native';

import { CLIENT_KEY } from '../../../../test/encryptionFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { Text } from '../../../components';
import { mockKeyServer } from '../../../../test/encryption/mockKeyServer';
import { useDeviceKeyPairs } from './useDeviceKeyPairs';

function LoadStatus() {
  return <Text>{useDeviceKeyPairs().keyPairs ? 'Loaded' : 'Loading'}</Text>;
}

it('drops the private keys from the query cache when it unmounts', async () => {
  mockKeyServer({ keys: [CLIENT_KEY], backups: [] });
  const { queryClient, unmount } = await renderScreen(LoadStatus);
  await screen.findByText('Loaded');

  await unmount();

  await waitFor(() =>
    expect(
      queryClient.getQueriesData({ queryKey: ['deviceKeyPairs'] }),
    ).toEqual([]),
  );
});
