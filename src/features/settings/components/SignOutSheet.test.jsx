import { screen, waitFor } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { pressButton } from '../../../../test/authFixtures';
import { mockAccountKeys } from '../../../../test/encryptionFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { SignOutSheet } from './SignOutSheet';
import { countUnsentMessages } from '../../messaging';

jest.mock('../../messaging', () => ({ countUnsentMessages: jest.fn() }));

async function renderSheet({ backupMethods = ['code'], unsentCount = 0 } = {}) {
  mockAccountKeys({ backupMethods });
  countUnsentMessages.mockResolvedValue(unsentCount);
  return renderScreen(
    <SignOutSheet visible onClose={jest.fn()} onSetUpBackup={jest.fn()} />,
  );
}

async function signOut(store) {
  await pressButton('Sign out');
  await waitFor(() => expect(store.getState().session.token).toBeNull());
}

it('revokes the token', async () => {
  mockApi.onPost('/auth/logout').reply(204);
  const { store } = await renderSheet();

  await signOut(store);

  expect(mockApi.history.post.map(({ url }) => url)).toEqual(['/auth/logout']);
});

it('removes the account’s stored data even when the server is unreachable', async () => {
  mockApi.onPost('/auth/logout').networkError();
  const { storage, store } = await renderSheet();
  await storage.setItem('draft', 'My landlord');

  await signOut(store);

  expect(await AsyncStorage.getAllKeys()).toEqual(['terazi/v1/preferences']);
});

it('warns when there is no backup', async () => {
  await renderSheet({ backupMethods: [] });

  expect(
    await screen.findByText(/You have no encryption backup/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Sign out anyway' }),
  ).toBeOnTheScreen();
});

it('warns about unsent messages', async () => {
  await renderSheet({ unsentCount: 2 });

  expect(
    await screen.findByText(/2 messages have not been sent/),
  ).toBeOnTheScreen();
});
