import { waitFor } from '@testing-library/react-native';

import { createPendingCode, pressButton } from '../../../../test/authFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';

it('requests a code for the prefilled address', async () => {
  const pendingCode = createPendingCode();
  const params = { emailOrPhone: 'deniz@example.com' };
  mockApi.onPost('/auth/password-reset', params).reply(202, pendingCode);
  const { navigations } = await renderScreen(ForgotPasswordScreen, {
    user: null,
    params,
  });

  await pressButton('Send code');

  await waitFor(() =>
    expect(navigations).toEqual([
      { name: 'ResetPassword', params: { pendingCode } },
    ]),
  );
});
