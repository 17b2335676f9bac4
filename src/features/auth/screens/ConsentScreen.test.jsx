import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { ConsentScreen } from './ConsentScreen';

it('refuses to continue while the terms are unticked', async () => {
  await renderScreen(ConsentScreen);

  await pressButton('Continue');

  expect(
    await screen.findByText('Accept the terms of use to continue.'),
  ).toBeOnTheScreen();
});

it('opens the options of a user who declines', async () => {
  const { navigations } = await renderScreen(ConsentScreen);

  await pressButton('See your options');

  expect(navigations).toEqual([{ name: 'DeclineConsent' }]);
});
