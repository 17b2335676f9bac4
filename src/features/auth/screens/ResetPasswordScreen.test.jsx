import { screen, waitFor } from '@testing-library/react-native';

import {
  createPendingCode,
  fillField,
  pressButton,
  SESSION,
} from '../../../../test/authFixtures';
import { createErrorBody, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';

async function submitReset() {
  const result = await renderScreen(ResetPasswordScreen, {
    user: null,
    params: { pendingCode: createPendingCode() },
  });
  await fillField('6-digit code', '123456');
  await fillField('New password', 'violet-lantern');
  await pressButton('Save and sign in');
  return result;
}

it('starts the session with the code and a new password', async () => {
  mockApi.onPost('/auth/password-reset/confirm').reply(200, SESSION);

  const { store } = await submitReset();

  await waitFor(() =>
    expect(store.getState().session.token).toBe(SESSION.token),
  );
});

it('keeps the code when the password is refused', async () => {
  mockApi
    .onPost('/auth/password-reset/confirm')
    .reply(400, createErrorBody('password_too_common', 'password'));

  await submitReset();

  expect(await screen.findByText(/too common/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
});
