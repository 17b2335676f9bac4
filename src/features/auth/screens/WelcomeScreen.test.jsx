import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { WelcomeScreen } from './WelcomeScreen';

it.each([
  ['Create account', 'SignUp'],
  ['Sign in', 'SignIn'],
])('navigates from %j to %s', async (label, routeName) => {
  const { navigations } = await renderScreen(WelcomeScreen, { user: null });

  await pressButton(label);

  expect(navigations).toEqual([{ name: routeName }]);
});

it('shows the emergency numbers without a session', async () => {
  await renderScreen(WelcomeScreen, { user: null });

  await pressButton('Emergency numbers');

  expect(await screen.findAllByText(/112/)).not.toHaveLength(0);
});

it('switches to the other language', async () => {
  await renderScreen(WelcomeScreen, { user: null });

  await pressButton('Türkçe');

  expect(await screen.findByText('Hesap oluştur')).toBeOnTheScreen();
});
