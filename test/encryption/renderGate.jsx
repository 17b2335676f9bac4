import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../authFixtures';
import { clientKeyring } from '../encryptionFixtures';
import { createFakePlatform } from '../platform';
import { renderScreen } from '../renderScreen';
import { CLIENT_ID } from '../userFixtures';
import { Button, Text } from '../../src/components';
import {
  EncryptionGate,
  encryptionScreens,
} from '../../src/features/encryption/index';
import { createKeyPairStore } from '../../src/features/encryption/utils/keyPairStore';
import { CONFIRMATION_CODE, mockKeyServer } from './mockKeyServer';

export const UNLOCKED_TEXT = 'Unlocked app';

function UnlockedScreen({ navigation }) {
  return (
    <>
      <Text>{UNLOCKED_TEXT}</Text>
      <Button
        label="Open backup"
        onPress={() => navigation.navigate('EncryptionBackup')}
      />
    </>
  );
}

function GateWrapper({ children }) {
  return (
    <EncryptionGate signOutButton={<Button label="Sign out" />}>
      {children}
    </EncryptionGate>
  );
}

export function getKeyPairStore({ secureStore }) {
  return createKeyPairStore({ secureStore, userId: CLIENT_ID });
}

/** Starts the app behind the real gate. `options` go to `renderScreen`. */
export function launchApp(options) {
  return renderScreen(UnlockedScreen, {
    ...options,
    screens: encryptionScreens,
    wrapper: GateWrapper,
  });
}

/**
 * Sets up the server and the device, and starts the app. By default the account
 * has one key, which the device holds, and no backup.
 *
 * @param {object} [options]
 * @param {object[]} [options.keys] The account's public keys, the current one first.
 */
export async function renderGate({
  keys = [clientKeyring.currentKey],
  deviceKeyPairs = clientKeyring.keyPairs,
  backups = [],
  platform = createFakePlatform(),
} = {}) {
  const server = mockKeyServer({ keys, backups });
  await Promise.all(deviceKeyPairs.map(getKeyPairStore(platform).saveKeyPair));
  return { server, ...(await launchApp({ platform })) };
}

export function renderNewAccount(options) {
  return renderGate({ keys: [], deviceKeyPairs: [], ...options });
}

export function renderNewDevice(options) {
  return renderGate({ deviceKeyPairs: [], ...options });
}

export async function renderBackupScreen(options) {
  const app = await renderGate(options);
  await pressButton('Open backup');
  return app;
}

/** Completes the open `ReauthenticationSheet` that has `title`. */
export async function reauthenticate(title, code = CONFIRMATION_CODE) {
  await pressButton('Send code');
  await fillField('6-digit code', code);
  await fireEvent.press(screen.getAllByRole('button', { name: title }).at(-1));
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

/** Starts on the restore options. */
export async function submitRecoveryCode(recoveryCode) {
  await pressButton('Enter recovery code');
  await fillField('Recovery code', recoveryCode);
  await pressButton('Unlock messages');
}
