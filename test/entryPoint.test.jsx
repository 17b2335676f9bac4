// Mounts index.js with the real adapters of src/platform. Only native code is mocked.
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { setUpTests as setUpReanimated } from 'react-native-reanimated';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// The presets imitate Expo Go, where importing expo-notifications throws on Android.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
}));

// The presets lack these native modules, which their libraries read on import.
const NATIVE_MODULE_NAMES = [
  'ExpoNotificationChannelGroupManager',
  'ExpoNotificationChannelManager',
  'ReactNativePasskeys',
  'RNBackgroundActions',
  'RNCDatePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCTimePicker',
  'RNCWebViewModule',
  'RNDocumentPicker',
  'WebRTCModule',
];

const eventEmitterMethods = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
for (const name of NATIVE_MODULE_NAMES) {
  NativeModules[name] = eventEmitterMethods;
}
NativeModules.ReactNativeBlobUtil = {
  ...eventEmitterMethods,
  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),
  getConstants: () => ({}),
};
setUpReanimated();

it('registers a root component that opens Welcome on a new install', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://terazi.test';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  // Expo first registers a placeholder under the same name.
  const [, getRootComponent] = registerComponent.mock.calls.findLast(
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
