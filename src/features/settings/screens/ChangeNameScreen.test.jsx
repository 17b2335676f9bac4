import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../../test/authFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { createUser } from '../../../../test/userFixtures';
import { ChangeNameScreen } from './ChangeNameScreen';

it('saves the trimmed name and goes back', async () => {
  const fullName = 'Deniz Kaya';
  mockApi.onPatch('/me', { fullName }).reply(200, createUser({ fullName }));
  const { navigations } = await renderScreen(ChangeNameScreen);
  await fillField('Full name', ` ${fullName} `);

  await pressButton('Save');

  await waitFor(() => expect(navigations).toEqual([{ name: 'GO_BACK' }]));
});

it('asks for a last name', async () => {
  await renderScreen(ChangeNameScreen);
  await fillField('Full name', 'Deniz');

  await pressButton('Save');

  expect(
    await screen.findByText('Enter your first and last name.'),
  ).toBeOnTheScreen();
});
