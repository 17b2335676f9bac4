import { screen, waitFor } from '@testing-library/react-native';

import {
  createPendingCode,
  fillField,
  pressButton,
} from '../../../../test/authFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { createUser } from '../../../../test/userFixtures';
import { ChangeContactScreen } from './ChangeContactScreen';
import { CURRENT_USER_QUERY_KEY } from '../../../hooks/useCurrentUser';

const NEW_PHONE = '+905321234567';

async function submitNewPhone() {
  mockApi
    .onPost('/auth/reauthentication')
    .reply(202, createPendingCode({ codeId: 'current' }));
  const result = await renderScreen(ChangeContactScreen);
  await fillField('New e-mail or phone number', NEW_PHONE);
  await pressButton('Continue');
  await screen.findByText('deniz@example.com');
  return result;
}

it('changes the address after a code from each address', async () => {
  mockApi
    .onPost('/me/contact', {
      codeId: 'current',
      code: '111111',
      emailOrPhone: NEW_PHONE,
    })
    .reply(202, createPendingCode({ codeId: 'new', sentTo: NEW_PHONE }));
  mockApi
    .onPost('/me/contact/confirm', { codeId: 'new', code: '222222' })
    .reply(200, createUser({ email: null, phone: NEW_PHONE }));
  const { queryClient } = await submitNewPhone();

  await fillField('6-digit code', '111111');
  await screen.findByText('+90 532 123 45 67');
  await fillField('6-digit code', '222222');

  await waitFor(() =>
    expect(queryClient.getQueryData(CURRENT_USER_QUERY_KEY).phone).toBe(
      NEW_PHONE,
    ),
  );
});

it('keeps the typed address when going back a step', async () => {
  await submitNewPhone();

  await pressButton('Back');

  expect(
    screen.getByLabelText('New e-mail or phone number'),
  ).toHaveDisplayValue(NEW_PHONE);
});
