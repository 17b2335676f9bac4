import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import {
  expectText,
  launchApp,
  renderNewAccount,
  UNLOCKED_TEXT,
} from '../../../../test/encryption/renderGate';

it('returns after a restart while the user has not chosen', async () => {
  const { platform, unmount } = await renderNewAccount();
  await expectText('Skip for now');
  await unmount();

  await launchApp({ platform });

  await expectText('Skip for now');
});

it('does not return after a restart once it was skipped', async () => {
  const { platform, unmount } = await renderNewAccount();
  await pressButton('Skip for now');
  await expectText(UNLOCKED_TEXT);
  await unmount();

  await launchApp({ platform });

  await expectText(UNLOCKED_TEXT);
});

it('opens the app after a passkey backup', async () => {
  const { server } = await renderNewAccount();

  await pressButton('Use a passkey');

  await expectText(UNLOCKED_TEXT);
  expect(server.backups).toMatchObject([
    { method: 'passkey', keyId: server.currentKeyId },
  ]);
});

it('offers the recovery code when the passkey lacks PRF', async () => {
  const { platform } = await renderNewAccount();
  platform.passkeys.createCredential.mockResolvedValue({
    id: 'Y3JlZA',
    clientExtensionResults: {},
  });

  await pressButton('Use a passkey');

  await expectText(/Use a recovery code instead/);
  expect(
    screen.getByRole('button', { name: 'Save a recovery code' }),
  ).toBeEnabled();
});
