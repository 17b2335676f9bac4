import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import { EncryptionWrapper } from '../../../../test/encryptionFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { createUser } from '../../../../test/userFixtures';
import { DataExportScreen } from './DataExportScreen';

const SERVER_EXPORT = {
  account: { fullName: '<b>Deniz</b>' },
  consultations: [],
  messages: [],
  documents: [],
};

async function createExport(options) {
  mockApi.onGet('/me/export').reply(200, SERVER_EXPORT);
  const { platform } = await renderScreen(DataExportScreen, options);
  await pressButton('Create and save the file');
  await waitFor(() => expect(platform.files.shareFile).toHaveBeenCalled());
  const [{ bytes }] = platform.files.shareFile.mock.lastCall;
  return JSON.parse(new TextDecoder().decode(bytes));
}

it('adds the device’s data to the server’s export', async () => {
  expect(await createExport({ wrapper: EncryptionWrapper })).toEqual({
    ...SERVER_EXPORT,
    decryptedMessages: [],
    issueDrafts: [],
  });
});

it('exports for a verifier, who has no key', async () => {
  expect(
    await createExport({ user: createUser({ role: 'verifier' }) }),
  ).toEqual(SERVER_EXPORT);
});

it('reports a failed download', async () => {
  mockApi.onGet('/me/export').networkError();
  await renderScreen(DataExportScreen, { wrapper: EncryptionWrapper });

  await pressButton('Create and save the file');

  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
});
