import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { fillField, pressButton } from '../../../../test/authFixtures';
import {
  CLIENT_KEY,
  clientKeyring,
  OTHER_KEY,
  otherKeyring,
} from '../../../../test/encryptionFixtures';
import { mockApi } from '../../../../test/mockApi';
import {
  createCodeBackup,
  RECOVERY_CODE,
} from '../../../../test/encryption/backups';
import {
  expectText,
  getKeyPairStore,
  renderNewDevice,
  submitRecoveryCode,
  UNLOCKED_TEXT,
} from '../../../../test/encryption/renderGate';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

async function renderWithBackup() {
  return renderNewDevice({ backups: [await createCodeBackup(clientKeyring)] });
}

it('acceptance 10: stores the private key that the recovery code decrypts', async () => {
  const { platform } = await renderWithBackup();

  await submitRecoveryCode(RECOVERY_CODE);

  await expectText(UNLOCKED_TEXT);
  expect(await getKeyPairStore(platform).loadKeyPairs([CLIENT_KEY])).toEqual(
    clientKeyring.keyPairs,
  );
});

it('sends nothing to the server', async () => {
  await renderWithBackup();

  await submitRecoveryCode(RECOVERY_CODE);

  await expectText(UNLOCKED_TEXT);
  expect(
    mockApi.history.filter(({ data, params }) => data || params),
  ).toHaveLength(0);
});

it('names a misspelled word and its position', async () => {
  await renderWithBackup();

  await submitRecoveryCode(RECOVERY_CODE.replace('sausage', 'sausege'));

  await expectText('Check the spelling of word 6, “sausege”.');
});

it('refuses a valid code of another backup', async () => {
  await renderNewDevice({
    backups: [await createCodeBackup(clientKeyring, new Uint8Array(32))],
  });

  await submitRecoveryCode(RECOVERY_CODE);

  await expectText(/does not belong to your account/);
});

it('stays locked when the code opens only an earlier key', async () => {
  await renderNewDevice({
    keys: [CLIENT_KEY, OTHER_KEY],
    backups: [await createCodeBackup(otherKeyring)],
  });

  await submitRecoveryCode(RECOVERY_CODE);

  await expectText(/restore your current key too/);
});

it('completes a word from a suggestion', async () => {
  await renderWithBackup();
  await pressButton('Enter recovery code');
  await fillField('Recovery code', 'legal winn');

  await pressButton('winner');

  expect(screen.getByLabelText('Recovery code')).toHaveProp(
    'value',
    'legal winner ',
  );
});

it('pastes the clipboard', async () => {
  getStringAsync.mockResolvedValue(RECOVERY_CODE);
  await renderWithBackup();
  await pressButton('Enter recovery code');

  await pressButton('Paste');

  await expectText('24 of 24 words');
});
