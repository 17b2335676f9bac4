import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { pressButton } from '../../../../test/authFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { OperatorScreen } from './OperatorScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

beforeEach(() => {
  mockApi
    .onGet('/legal/operator')
    .reply(200, { name: 'Örnek A.Ş.', email: 'destek@example.com' });
});

it('opens a mail to the operator', async () => {
  openURL.mockResolvedValue(true);
  await renderScreen(OperatorScreen);

  await pressButton('Write an e-mail');

  expect(openURL).toHaveBeenCalledWith('mailto:destek@example.com');
});

it('reports a phone without a mail app', async () => {
  openURL.mockRejectedValue(new Error('No handler for scheme=mailto'));
  await renderScreen(OperatorScreen);

  await pressButton('Write an e-mail');

  expect(await screen.findByText(/No e-mail app/)).toBeOnTheScreen();
});
