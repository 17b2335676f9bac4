import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import { mockAccountKeys } from '../../../../test/encryptionFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { createUser } from '../../../../test/userFixtures';
import { SettingsScreen } from './SettingsScreen';

it('names the backup methods that are set up', async () => {
  mockAccountKeys({ backupMethods: ['code'] });

  await renderScreen(SettingsScreen);

  expect(await screen.findByText('On · Recovery code')).toBeOnTheScreen();
});

it('changes the language', async () => {
  await renderScreen(SettingsScreen);
  await pressButton(/Language/);

  await fireEvent.press(screen.getByRole('radio', { name: 'Türkçe' }));

  expect(await screen.findByText('Şifreyi değiştir')).toBeOnTheScreen();
});

it('changes the theme', async () => {
  const { store } = await renderScreen(SettingsScreen);
  await pressButton(/Theme/);

  await fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(store.getState().preferences.themeMode).toBe('dark');
});

it('applies the chosen theme to native dialogs', async () => {
  const { platform } = await renderScreen(SettingsScreen);
  await pressButton(/Theme/);

  await fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(platform.appearance.setThemeMode).toHaveBeenLastCalledWith('dark');
});

it('shows a lawyer the name of the profile', async () => {
  mockApi
    .onGet('/me/lawyer-profile')
    .reply(200, { displayName: 'Elif Karaca', photoUrl: null });

  await renderScreen(SettingsScreen, {
    user: createUser({ role: 'lawyer', fullName: '' }),
  });

  expect(await screen.findByText('Elif Karaca')).toBeOnTheScreen();
});

it('omits the participant rows for a verifier', async () => {
  await renderScreen(SettingsScreen, {
    user: createUser({ role: 'verifier' }),
  });

  expect(
    screen.queryByText(/Encryption backup|Payments|Notifications/),
  ).toBeNull();
});

describe('app lock switch', () => {
  async function pressSwitch({ isAvailable = true, isRecognized = true } = {}) {
    const { platform, store } = await renderScreen(SettingsScreen);
    platform.appLock.isAvailable.mockResolvedValue(isAvailable);
    platform.appLock.authenticate.mockResolvedValue(isRecognized);
    await fireEvent.press(screen.getByRole('switch', { name: /App lock/ }));
    await screen.findByRole('switch', { disabled: false });
    return store.getState().preferences;
  }

  it('turns on after the owner is recognized', async () => {
    expect(await pressSwitch()).toMatchObject({ appLockEnabled: true });
  });

  it('stays off when the prompt is cancelled', async () => {
    expect(await pressSwitch({ isRecognized: false })).toMatchObject({
      appLockEnabled: false,
    });
  });

  it('explains that the phone needs a passcode', async () => {
    await pressSwitch({ isAvailable: false });

    expect(await screen.findByText(/Set a passcode/)).toBeOnTheScreen();
  });
});
