import { screen } from '@testing-library/react-native';

import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { VerificationFileScreen } from './VerificationFileScreen';

const FILE_PATH = '/verification-files/file-1';
const PARAMS = { fileId: 'file-1', kind: 'bar_card' };

it('shows the downloaded photo', async () => {
  mockApi.onGet(FILE_PATH).reply(200, new ArrayBuffer(3));

  await renderScreen(VerificationFileScreen, { params: PARAMS });

  expect(await screen.findByLabelText('Bar card')).toBeOnTheScreen();
});

it('offers a retry when the download fails', async () => {
  mockApi.onGet(FILE_PATH).networkError();

  await renderScreen(VerificationFileScreen, { params: PARAMS });

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});
