import { screen, waitFor } from '@testing-library/react-native';

import {
  createPendingCode,
  fillField,
  pressButton,
  SESSION,
} from '../../../../test/authFixtures';
import { createErrorBody, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ConfirmSignUpScreen } from './ConfirmSignUpScreen';

function renderCodeScreen(overrides) {
  return renderScreen(ConfirmSignUpScreen, {
    user: null,
    params: { pendingCode: createPendingCode(overrides) },
  });
}

it('starts the session when the last digit is entered', async () => {
  mockApi.onPost('/auth/signup/confirm').reply(200, SESSION);
  const { store } = await renderCodeScreen();

  await fillField('6-digit code', '123 456');

  await waitFor(() =>
    expect(store.getState().session.token).toBe(SESSION.token),
  );
  expect(JSON.parse(mockApi.history.post[0].data).code).toBe('123456');
});

it('reports an incorrect code', async () => {
  mockApi
    .onPost('/auth/signup/confirm')
    .reply(400, createErrorBody('code_incorrect'));
  await renderCodeScreen();

  await fillField('6-digit code', '123456');

  expect(await screen.findByText(/code is not right/)).toBeOnTheScreen();
});

it('offers no resend before the server’s time', async () => {
  await renderCodeScreen();

  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

it('restarts the countdown after a resend', async () => {
  mockApi.onPost(/\/resend$/).reply(202, createPendingCode());
  await renderCodeScreen({ resendAvailableAt: new Date(0).toISOString() });

  await pressButton('Send a new code');

  expect(await screen.findByText(/New code in/)).toBeOnTheScreen();
});
