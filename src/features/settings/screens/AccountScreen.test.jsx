import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../test/renderScreen';
import { createUser } from '../../../../test/userFixtures';
import { AccountScreen } from './AccountScreen';

it('shows the phone number and birth date in readable form', async () => {
  await renderScreen(AccountScreen, {
    user: createUser({ email: null, phone: '+905321234567' }),
  });

  expect(screen.getByText('+90 532 123 45 67')).toBeOnTheScreen();
  expect(screen.getByText('17 May 1990')).toBeOnTheScreen();
});
