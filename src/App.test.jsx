import { act, render, screen } from '@testing-library/react-native';

import {
  createConsultation,
  mockConsultationLists,
} from '../test/consultationFixtures';
import { getKeyPairStore } from '../test/encryption/renderGate';
import { clientKeyring, mockAccountKeys } from '../test/encryptionFixtures';
import { mockApi } from '../test/mockApi';
import { createFakePlatform } from '../test/platform';
import { CLIENT_ID, createUser } from '../test/userFixtures';
import { createApp } from './App';
import { createAppStore } from './store';
import { startSession } from './store/sessionSlice';

jest.mock('./api/socket', () => ({
  createSocket: require('../test/fakeSocket').createFakeSocket,
}));

// The persister writes the query cache at most once a second.
const PERSIST_DELAY_MS = 2000;

let platform;

function launchApp() {
  const App = createApp({ platform, apiUrl: 'https://terazi.test' });
  return render(<App />);
}

async function signInAsClient() {
  await createAppStore(platform).dispatch(
    startSession({ token: 'test-token', userId: CLIENT_ID }),
  );
  await getKeyPairStore(platform).saveKeyPair(clientKeyring.keyPairs[0]);
  mockApi.onGet('/me').reply(200, createUser());
  mockAccountKeys();
}

beforeEach(() => {
  jest.useFakeTimers();
  platform = createFakePlatform();
});

it('shows a returning user cached content before any response arrives', async () => {
  await signInAsClient();
  mockConsultationLists({ accepted: [createConsultation()] });
  const { unmount } = await launchApp();
  await screen.findByText(/Elif Karaca/);
  await act(() => jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS));
  await unmount();
  mockApi.reset();
  mockApi.onAny().reply(() => new Promise(() => {}));

  await launchApp();

  expect(await screen.findByText(/Elif Karaca/)).toBeOnTheScreen();
});

it('opens Sign in when the server rejects the token', async () => {
  await signInAsClient();
  mockApi.onGet('/me').reply(401);

  await launchApp();

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

it('removes the temporary files of the previous run, also when signed out', async () => {
  await platform.files.createTemporaryFile({ name: 'Lease.pdf' });

  await launchApp();

  expect(platform.files.temporaryFiles.size).toBe(0);
});
