import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import { CLIENT_KEY } from '../../../../test/encryptionFixtures';
import {
  expectText,
  reauthenticate,
  renderNewDevice,
} from '../../../../test/encryption/renderGate';

async function startReset() {
  const app = await renderNewDevice();
  await pressButton('I have none of these');
  await pressButton('Reset my key');
  return app;
}

it('registers a new key and offers a backup for it', async () => {
  const { server } = await startReset();

  await reauthenticate('Reset key');

  await expectText('Save a recovery code');
  expect(server.currentKeyId).not.toBe(CLIENT_KEY.id);
});

it('keeps the key when the confirmation code is incorrect', async () => {
  const { server } = await startReset();

  await reauthenticate('Reset key', '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/code/);
  expect(server.currentKeyId).toBe(CLIENT_KEY.id);
});
