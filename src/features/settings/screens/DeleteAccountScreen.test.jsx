import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../../test/authFixtures';
import { createErrorBody, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

async function confirmDeletion() {
  const result = await renderScreen(DeleteAccountScreen);
  await result.storage.setItem('draft', 'My landlord');
  await pressButton('Delete my account');
  await fillField('Password', 'violet-lantern');
  await pressButton('Delete for good');
  return result;
}

it('ends the session and clears the phone after the deletion', async () => {
  mockApi.onDelete('/me', { data: { password: 'violet-lantern' } }).reply(204);

  const { storage, store } = await confirmDeletion();

  await screen.findByText('Account deleted');
  expect(store.getState().session.token).toBeNull();
  expect(await storage.getItem('draft')).toBeNull();
});

it('keeps the session and the data when the server refuses', async () => {
  mockApi.onDelete('/me').reply(400, createErrorBody('password_incorrect'));

  const { storage, store } = await confirmDeletion();

  await screen.findByText('This is not your current password.');
  expect(store.getState().session).toMatchObject({
    token: 'test-token',
    isSigningOut: false,
  });
  expect(await storage.getItem('draft')).toBe('My landlord');
});
