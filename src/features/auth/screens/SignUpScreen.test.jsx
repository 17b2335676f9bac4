import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createPendingCode,
  fillField,
  pressButton,
} from '../../../../test/authFixtures';
import { createErrorBody, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { SignUpScreen } from './SignUpScreen';

const CONSENTS = [/privacy notice/, /terms of use/];

async function renderFilledForm({
  birthDate = '17051990',
  consents = CONSENTS,
} = {}) {
  const result = await renderScreen(SignUpScreen, { user: null });
  await fillField('E-mail or phone number', 'deniz@example.com');
  await fillField('Password', 'violet-lantern');
  await fillField('Date of birth', birthDate);
  for (const name of consents) {
    await fireEvent.press(screen.getByRole('checkbox', { name }));
  }
  return result;
}

it('submits the form and opens the code screen', async () => {
  const pendingCode = createPendingCode();
  mockApi.onPost('/auth/signup').reply(202, pendingCode);
  const { navigations } = await renderFilledForm();
  await fireEvent.press(screen.getByRole('tab', { name: 'I am a lawyer' }));

  await pressButton('Sign up');

  await waitFor(() =>
    expect(navigations).toEqual([
      { name: 'ConfirmSignUp', params: { pendingCode } },
    ]),
  );
  expect(JSON.parse(mockApi.history.post[0].data)).toEqual({
    role: 'lawyer',
    emailOrPhone: 'deniz@example.com',
    password: 'violet-lantern',
    birthDate: '1990-05-17',
    privacyNoticeRead: true,
    termsAccepted: true,
    language: 'en',
  });
});

describe('with a birth date 17 years ago', () => {
  const birthDate = `01.01.${new Date().getFullYear() - 17}`;

  it('acceptance 1: disables submit and shows the age message', async () => {
    await renderFilledForm({ birthDate });

    expect(await screen.findByText(/must be 18 or over/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign up' })).toBeDisabled();
  });

  it('enables submit once the date is corrected', async () => {
    await renderFilledForm({ birthDate });

    await fillField('Date of birth', '17.05.1990');

    expect(screen.getByRole('button', { name: 'Sign up' })).toBeEnabled();
  });
});

it('acceptance 2: refuses sign-up while the privacy notice is unticked', async () => {
  await renderFilledForm({ consents: [/terms of use/] });

  await pressButton('Sign up');

  expect(
    await screen.findByText('Confirm that you have read the privacy notice.'),
  ).toBeOnTheScreen();
  expect(mockApi.history.post).toHaveLength(0);
});

it('shows the server’s password error once', async () => {
  mockApi
    .onPost('/auth/signup')
    .reply(400, createErrorBody('password_too_common', 'password'));
  await renderFilledForm();

  await pressButton('Sign up');

  expect(await screen.findAllByText(/too common/)).toHaveLength(1);
});

it('fills in the date chosen in the picker', async () => {
  await renderScreen(SignUpScreen, { user: null });
  await pressButton('Choose from a calendar');

  await fireEvent(
    screen.getByTestId('date-picker'),
    'change',
    new Date(1985, 2, 4),
  );

  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue(
    '04.03.1985',
  );
});

it('opens a legal text without ticking its box', async () => {
  const { navigations } = await renderScreen(SignUpScreen, { user: null });

  await pressButton('Read: Privacy notice');

  expect(navigations).toEqual([
    { name: 'LegalDocument', params: { document: 'privacy' } },
  ]);
  expect(
    screen.getByRole('checkbox', { name: /privacy notice/ }),
  ).not.toBeChecked();
});
