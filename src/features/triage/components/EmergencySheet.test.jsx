import { screen, userEvent } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { renderScreen } from '../../../../test/renderScreen';
import { EmergencySheet } from './EmergencySheet';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

async function pressHelpline(phoneNumber) {
  await renderScreen(<EmergencySheet visible onClose={jest.fn()} />, {
    user: null,
  });
  await userEvent.press(screen.getByText(new RegExp(`^${phoneNumber}`)));
}

it.each(['112', '183', '157'])(
  'dials %s without a session',
  async phoneNumber => {
    await pressHelpline(phoneNumber);

    expect(openURL).toHaveBeenLastCalledWith(`tel:${phoneNumber}`);
  },
);

it('says so when the device cannot call', async () => {
  openURL.mockRejectedValueOnce(new Error('No handler for url=tel:112'));

  await pressHelpline('112');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Dial 112/);
});
