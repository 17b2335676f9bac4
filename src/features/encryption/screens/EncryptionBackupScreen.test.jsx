import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import {
  CLIENT_KEY,
  clientKeyring,
  OTHER_KEY,
  otherKeyring,
} from '../../../../test/encryptionFixtures';
import { createFakePasskeys } from '../../../../test/platform/passkeys';
import {
  createCodeBackup,
  createPasskeyBackup,
} from '../../../../test/encryption/backups';
import {
  expectText,
  reauthenticate,
  renderBackupScreen,
} from '../../../../test/encryption/renderGate';

async function openRemoval() {
  await renderBackupScreen({
    backups: [await createCodeBackup(clientKeyring)],
  });
  await pressButton('Remove recovery code');
}

it('shows when a backup was added', async () => {
  await renderBackupScreen({
    backups: [await createCodeBackup(clientKeyring)],
  });

  await expectText('Added 5 January 2027');
});

it('does not count the backup of an earlier key', async () => {
  await renderBackupScreen({
    keys: [CLIENT_KEY, OTHER_KEY],
    backups: [await createCodeBackup(otherKeyring)],
  });

  await expectText('No backup yet');
});

it('warns before the only backup is removed', async () => {
  await openRemoval();

  await expectText(/This is your only backup/);
});

it('removes a backup after the confirmation code', async () => {
  await openRemoval();

  await reauthenticate('Remove recovery code');

  await expectText('No backup yet');
});

it('shows the error of an incorrect confirmation code', async () => {
  await openRemoval();

  await reauthenticate('Remove recovery code', '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/code/);
});

it('replaces a passkey after the confirmation code', async () => {
  const oldBackup = await createPasskeyBackup(
    clientKeyring,
    createFakePasskeys(),
  );
  const { server } = await renderBackupScreen({ backups: [oldBackup] });
  await pressButton('Replace passkey');

  await reauthenticate('Replace passkey');

  await expectText('Passkey saved');
  expect(server.backups[0].credentialId).not.toBe(oldBackup.credentialId);
});

it('disables adding a backup while offline', async () => {
  await renderBackupScreen();

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Use a passkey' })).toBeDisabled();
});
