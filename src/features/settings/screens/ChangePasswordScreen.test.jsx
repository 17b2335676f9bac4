import { screen, waitFor } from '@testing-library/react-native';

import {
  createPendingCode,
  fillField,
  pressButton,
} from '../../../../test/authFixtures';
import { createErrorBody, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';

async function submitPasswords() {
  await fillField('Current password', 'old-password');
  await fillField('New password', 'violet-lantern');
  await pressButton('Save');
}

it('confirms the change', async () => {
  mockApi
    .onPost('/me/password', {
      currentPassword: 'old-password',
      password: 'violet-lantern',
    })
    .reply(204);
  await renderScreen(ChangePasswordScreen);

  await submitPasswords();

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});

it('reports an incorrect current password', async () => {
  mockApi
    .onPost('/me/password')
    .reply(400, createErrorBody('password_incorrect'));
  await renderScreen(ChangePasswordScreen);

  await submitPasswords();

  expect(
    await screen.findByText('This is not your current password.'),
  ).toBeOnTheScreen();
});

it('starts a reset without signing out', async () => {
  const pendingCode = createPendingCode();
  mockApi.onPost('/auth/password-reset').reply(202, pendingCode);
  const { navigations } = await renderScreen(ChangePasswordScreen);

  await pressButton('Forgot password?');

  await waitFor(() =>
    expect(navigations).toEqual([
      { name: 'ResetOwnPassword', params: { pendingCode } },
    ]),
  );
});
