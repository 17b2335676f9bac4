import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { DevicesScreen } from './DevicesScreen';

const TIMES = {
  createdAt: '2027-01-02T09:00:00Z',
  lastActiveAt: '2027-01-05T09:00:00Z',
};
const CURRENT_DEVICE = {
  id: 'current',
  name: 'iPhone 17',
  isCurrent: true,
  ...TIMES,
};
const OTHER_DEVICE = {
  id: 'other',
  name: 'Pixel 9',
  isCurrent: false,
  ...TIMES,
};

function mockDevicesOnce(results) {
  mockApi.onGet('/me/devices').replyOnce(200, { results, nextCursor: null });
}

it.each([
  ['Sign out Pixel 9', '/me/devices/other'],
  ['Sign out all other devices', '/me/devices'],
])('removes the other device after %j', async (label, path) => {
  mockDevicesOnce([CURRENT_DEVICE, OTHER_DEVICE]);
  mockDevicesOnce([CURRENT_DEVICE]);
  mockApi.onDelete(path).reply(204);
  await renderScreen(DevicesScreen);
  await pressButton(label);

  await pressButton('Sign out');

  expect(await screen.findByText('No other devices')).toBeOnTheScreen();
});

it('loads the list again on retry', async () => {
  mockApi.onGet('/me/devices').networkErrorOnce();
  mockDevicesOnce([CURRENT_DEVICE]);
  await renderScreen(DevicesScreen);

  await pressButton('Retry');

  expect(await screen.findByText('iPhone 17')).toBeOnTheScreen();
});
