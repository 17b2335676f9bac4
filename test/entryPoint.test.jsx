// Mounts index.js with the real adapters of src/platform. Only native code is mocked.
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { setUpTests as setUpReanimated } from 'react-native-reanimated';

// These libraries throw on import when their native module is missing.
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-background-actions', () => ({}));
jest.mock('react-native-passkeys', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-webrtc', () => ({}));
jest.mock('react-native-webview', () => ({}));

setUpReanimated();

it('registers a root component that opens Welcome on a new install', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://terazi.test';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'main',
  );
  const RootComponent = getRootComponent();

  await render(<RootComponent />);

  expect(
    await screen.findByRole(
      'button',
      { name: 'Create account' },
      { timeout: 10_000 },
    ),
  ).toBeOnTheScreen();
});
