import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import {
  CLIENT_KEY,
  clientKeyring,
  OTHER_KEY,
  otherKeyring,
} from '../../../../test/encryptionFixtures';
import {
  createCodeBackup,
  RECOVERY_CODE,
} from '../../../../test/encryption/backups';
import {
  expectText,
  renderBackupScreen,
  submitRecoveryCode,
} from '../../../../test/encryption/renderGate';

async function openScreen(backups) {
  await renderBackupScreen({ keys: [CLIENT_KEY, OTHER_KEY], backups });
  await pressButton('Restore an earlier key');
}

it('returns to the backup screen once the earlier key is restored', async () => {
  await openScreen([await createCodeBackup(otherKeyring)]);

  await submitRecoveryCode(RECOVERY_CODE);

  await expectText('No backup yet');
  expect(screen.queryByText('Restore an earlier key')).not.toBeOnTheScreen();
});

it('says so when the code belongs to the current key', async () => {
  await openScreen([
    await createCodeBackup(clientKeyring),
    await createCodeBackup(otherKeyring, new Uint8Array(32)),
  ]);

  await submitRecoveryCode(RECOVERY_CODE);

  await expectText(/already on this phone/);
});
