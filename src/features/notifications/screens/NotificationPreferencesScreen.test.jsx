import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { mockApi } from '../../../../test/mockApi';
import { createFakePlatform } from '../../../../test/platform';
import { renderScreen } from '../../../../test/renderScreen';
import { NotificationPreferencesScreen } from './NotificationPreferencesScreen';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const PREFERENCES_PATH = '/me/notification-preferences';
const PREFERENCES = { statusChanges: true, reminders: true, messages: true };

const findRemindersSwitch = () =>
  screen.findByRole('switch', { name: 'Reminders' });

function renderPreferences(permissionStatus = 'granted') {
  const platform = createFakePlatform();
  platform.localNotifications.permissionStatus = permissionStatus;
  mockApi.onGet(PREFERENCES_PATH).reply(200, PREFERENCES);
  return renderScreen(NotificationPreferencesScreen, { platform });
}

it('sends only the changed category', async () => {
  mockApi
    .onPatch(PREFERENCES_PATH)
    .reply(200, { ...PREFERENCES, reminders: false });
  await renderPreferences();

  await userEvent.press(await findRemindersSwitch());

  expect(JSON.parse(mockApi.history.patch[0].data)).toEqual({
    reminders: false,
  });
});

it('shows a change before the server answers', async () => {
  mockApi.onPatch(PREFERENCES_PATH).reply(() => new Promise(() => {}));
  await renderPreferences();
  const remindersSwitch = await findRemindersSwitch();

  await userEvent.press(remindersSwitch);

  await waitFor(() => expect(remindersSwitch).not.toBeChecked());
});

it('restores the switch when saving fails', async () => {
  mockApi.onPatch(PREFERENCES_PATH).networkError();
  await renderPreferences();
  const remindersSwitch = await findRemindersSwitch();

  await userEvent.press(remindersSwitch);

  await screen.findByText(/Terazi cannot be reached/);
  await waitFor(() => expect(remindersSwitch).toBeChecked());
});

it('disables the switches while offline', async () => {
  await renderPreferences();
  const remindersSwitch = await findRemindersSwitch();

  await act(() => onlineManager.setOnline(false));

  expect(remindersSwitch).toBeDisabled();
});

it.each([
  ['requestable', 'Allow notifications'],
  ['inexact', 'Allow on-time reminders'],
])(
  'removes the notice for the status %s once access is granted',
  async (status, label) => {
    await renderPreferences(status);

    await userEvent.press(await screen.findByRole('button', { name: label }));

    await waitFor(() => expect(screen.queryByText(label)).toBeNull());
  },
);

it('opens the system settings when permission is denied', async () => {
  await renderPreferences('denied');

  await userEvent.press(
    await screen.findByRole('button', { name: 'Open Settings' }),
  );

  expect(openSettings).toHaveBeenCalled();
});
