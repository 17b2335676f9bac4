import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import { clientKeyring } from '../../../../test/encryptionFixtures';
import { createFakePlatform } from '../../../../test/platform';
import {
  createCodeBackup,
  createPasskeyBackup,
} from '../../../../test/encryption/backups';
import {
  expectText,
  renderNewDevice,
  UNLOCKED_TEXT,
} from '../../../../test/encryption/renderGate';

it('restores the key with a passkey', async () => {
  const platform = createFakePlatform();
  await renderNewDevice({
    platform,
    backups: [await createPasskeyBackup(clientKeyring, platform.passkeys)],
  });

  await pressButton('Use a passkey');

  await expectText(UNLOCKED_TEXT);
});

it('enables only the methods that have a backup', async () => {
  await renderNewDevice({ backups: [await createCodeBackup(clientKeyring)] });

  expect(
    await screen.findByRole('button', { name: 'Enter recovery code' }),
  ).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Use a passkey' })).toBeDisabled();
});

it('says that old messages stay locked without a backup', async () => {
  await renderNewDevice();

  await expectText(/old messages and documents stay locked/);
});

it('offers sign-out', async () => {
  await renderNewDevice();

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeEnabled();
});
