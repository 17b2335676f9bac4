import { onlineManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, SESSION } from '../../../../test/authFixtures';
import { createErrorBody, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { SignInScreen } from './SignInScreen';

async function submitCredentials(emailOrPhone = 'deniz@example.com ') {
  await fillField('E-mail or phone number', emailOrPhone);
  await fillField('Password', 'violet-lantern');
  await pressButton('Sign in');
}

it('keeps the token in the secure store', async () => {
  mockApi.onPost('/auth/login').reply(200, SESSION);
  const { platform, store } = await renderScreen(SignInScreen, { user: null });

  await submitCredentials();

  await waitFor(() =>
    expect(store.getState().session.token).toBe(SESSION.token),
  );
  expect(await platform.secureStore.getItem('session')).toContain(
    SESSION.token,
  );
});

it('shows a refusal and keeps the input', async () => {
  mockApi
    .onPost('/auth/login')
    .reply(400, createErrorBody('invalid_credentials'));
  await renderScreen(SignInScreen, { user: null });

  await submitCredentials();

  expect(await screen.findByText(/do not match an account/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(
    'violet-lantern',
  );
});

it('reports an incomplete phone number without a request', async () => {
  await renderScreen(SignInScreen, { user: null });

  await submitCredentials('0532 123 45 6');

  expect(await screen.findByText(/Check the digits/)).toBeOnTheScreen();
  expect(mockApi.history.post).toHaveLength(0);
});

it('disables submit with a reason when offline', async () => {
  onlineManager.setOnline(false);

  await renderScreen(SignInScreen, { user: null });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  expect(
    screen.getByText('This needs an internet connection.'),
  ).toBeOnTheScreen();
});

it('passes the typed address to the password reset', async () => {
  const { navigations } = await renderScreen(SignInScreen, { user: null });
  await fillField('E-mail or phone number', 'deniz@example.com');

  await pressButton('Forgot password?');

  expect(navigations).toEqual([
    { name: 'ForgotPassword', params: { emailOrPhone: 'deniz@example.com' } },
  ]);
});
