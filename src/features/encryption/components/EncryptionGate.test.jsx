import { dehydrate, onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { CLIENT_KEY, OTHER_KEY } from '../../../../test/encryptionFixtures';
import { mockApi } from '../../../../test/mockApi';
import { createFakePlatform } from '../../../../test/platform';
import { createPersistOptions } from '../../../api/queryPersistence';
import { expireSession } from '../../../store/sessionSlice';
import {
  expectText,
  launchApp,
  renderGate,
  renderNewDevice,
  UNLOCKED_TEXT,
} from '../../../../test/encryption/renderGate';

const RESTORE_TEXT = /Your encryption key is not on this phone/;

it('shows the app when the device holds the current key', async () => {
  await renderGate();

  await expectText(UNLOCKED_TEXT);
});

it('opens Restore and replaces no key when the secure store returns null', async () => {
  await renderNewDevice();

  await expectText(RESTORE_TEXT);
  expect(mockApi.history.post).toEqual([]);
});

it('opens Restore and replaces no key when reading the secure store throws', async () => {
  const platform = createFakePlatform();
  platform.secureStore.getItem.mockRejectedValue(new Error('Keystore failure'));

  await renderGate({ platform });

  await expectText(RESTORE_TEXT);
  expect(mockApi.history.post).toEqual([]);
});

it('opens Restore when the server has another public key under the same id', async () => {
  await renderGate({ keys: [{ ...OTHER_KEY, id: CLIENT_KEY.id }] });

  await expectText(RESTORE_TEXT);
});

it('opens Restore when another device resets the key', async () => {
  const { server, socket } = await renderGate();
  await expectText(UNLOCKED_TEXT);

  Object.assign(server, {
    currentKeyId: OTHER_KEY.id,
    keys: [OTHER_KEY, CLIENT_KEY],
  });
  await act(() => socket.emit('keys.changed', {}));

  await expectText(RESTORE_TEXT);
});

it('keeps the private key when the session expires', async () => {
  const { platform, store, unmount } = await renderGate();
  await expectText(UNLOCKED_TEXT);
  await act(() => store.dispatch(expireSession('test-token')));
  await unmount();

  await launchApp({ platform });

  await expectText(UNLOCKED_TEXT);
});

it('shows the app offline when the public keys are cached', async () => {
  const { platform, queryClient, unmount } = await renderGate();
  await expectText(UNLOCKED_TEXT);
  await unmount();
  queryClient.removeQueries({
    predicate: query => query.meta?.persist === false,
  });
  onlineManager.setOnline(false);

  await launchApp({ platform, queryClient });

  await expectText(UNLOCKED_TEXT);
});

it('offers Retry and creates no key when the keys cannot be fetched', async () => {
  mockApi.onGet('/me/keys').networkError();

  await launchApp();

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
  expect(mockApi.history.post).toEqual([]);
});

it('keeps private keys out of the persisted query cache', async () => {
  const { queryClient, storage } = await renderGate();
  await expectText(UNLOCKED_TEXT);

  const cache = dehydrate(
    queryClient,
    createPersistOptions(storage).dehydrateOptions,
  );

  expect(JSON.stringify(cache)).not.toContain('privateKey');
});
