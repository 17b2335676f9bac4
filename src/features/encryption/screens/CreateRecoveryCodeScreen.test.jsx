import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import { clientKeyring } from '../../../../test/encryptionFixtures';
import { mockApi } from '../../../../test/mockApi';
import { createCodeBackup } from '../../../../test/encryption/backups';
import {
  expectText,
  reauthenticate,
  renderBackupScreen,
  renderNewAccount,
  UNLOCKED_TEXT,
} from '../../../../test/encryption/renderGate';
import { decryptCodeBackups } from '../utils/decryptCodeBackups';

async function readWords() {
  const elements = await screen.findAllByTestId('recovery-word');
  return elements.map(element => element.props.children);
}

async function answerCheck(words) {
  await pressButton('I have saved it');
  for (const [index, word] of words.entries()) {
    const field = screen.queryByLabelText(`Word ${index + 1}`);
    if (field) {
      await fireEvent.changeText(field, word);
    }
  }
  await pressButton('Finish backup');
}

it('uploads a backup that the shown words decrypt', async () => {
  const { server } = await renderBackupScreen();
  await pressButton('Save a recovery code');
  const words = await readWords();

  await answerCheck(words);

  await expectText('Your key is backed up');
  expect(await decryptCodeBackups(words.join(' '), server)).toEqual(
    clientKeyring.keyPairs,
  );
});

it('accepts capitals and spaces in the check', async () => {
  await renderNewAccount();
  await pressButton('Save a recovery code');

  await answerCheck((await readWords()).map(word => ` ${word.toUpperCase()} `));

  await expectText(UNLOCKED_TEXT);
});

it('uploads nothing when the check fails', async () => {
  const { server } = await renderBackupScreen();
  await pressButton('Save a recovery code');

  await answerCheck(Array(24).fill('incorrect'));

  expect(await screen.findAllByText(/This does not match/)).toHaveLength(3);
  expect(server.backups).toEqual([]);
});

it('shows the same words again after a failed upload', async () => {
  await renderBackupScreen();
  mockApi.onPost('/me/key-backups').networkError();
  await pressButton('Save a recovery code');
  const words = await readWords();
  await answerCheck(words);
  await screen.findByRole('alert');

  await pressButton('Back');

  expect(await readWords()).toEqual(words);
});

it('asks for a confirmation code before it replaces a recovery code', async () => {
  const { server } = await renderBackupScreen({
    backups: [await createCodeBackup(clientKeyring)],
  });
  await pressButton('Replace recovery code');
  const words = await readWords();
  await answerCheck(words);

  await reauthenticate('Replace recovery code');

  await expectText('Recovery code saved');
  expect(await decryptCodeBackups(words.join(' '), server)).toEqual(
    clientKeyring.keyPairs,
  );
});
