import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { pressButton } from '../../../../test/authFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { AppLockGate } from './AppLockGate';
import { Text } from '../../../components';
import {
  selectPreferences,
  setAppLockEnabled,
} from '../../../store/preferencesSlice';
import { LOCK_DELAY_MS } from '../hooks/useAppLock';

let appStateListeners;

// Mounts the gate after the preference is set, as at start-up.
function LockedApp() {
  return (
    useSelector(selectPreferences).appLockEnabled && (
      <AppLockGate>
        <Text>Content</Text>
      </AppLockGate>
    )
  );
}

async function startLockedApp({ isRecognized }) {
  const { platform, store } = await renderScreen(LockedApp);
  platform.appLock.authenticate
    .mockResolvedValue(false)
    .mockResolvedValueOnce(isRecognized);
  await act(async () => store.dispatch(setAppLockEnabled(true)));
  return platform.appLock;
}

async function backgroundApp(durationMs) {
  const now = Date.now();
  const getNow = jest.spyOn(Date, 'now').mockReturnValue(now);
  await act(async () => {
    appStateListeners.forEach(listener => listener('background'));
    getNow.mockReturnValue(now + durationMs);
    appStateListeners.forEach(listener => listener('active'));
  });
  getNow.mockRestore();
}

beforeEach(() => {
  appStateListeners = new Set();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
});

it('hides its children, still mounted, until the owner is recognized', async () => {
  await startLockedApp({ isRecognized: false });

  expect(
    screen.getByText('Content', { includeHiddenElements: true }),
  ).not.toBeVisible();
});

it('unlocks on a second attempt', async () => {
  const appLock = await startLockedApp({ isRecognized: false });
  appLock.authenticate.mockResolvedValue(true);

  await pressButton('Unlock');

  expect(await screen.findByText('Content')).toBeVisible();
});

it('unlocks when the phone no longer has a passcode', async () => {
  const appLock = await startLockedApp({ isRecognized: false });
  appLock.isAvailable.mockResolvedValue(false);

  await pressButton('Unlock');

  expect(await screen.findByText('Content')).toBeVisible();
});

it('stays unlocked after a short time in the background', async () => {
  await startLockedApp({ isRecognized: true });

  await backgroundApp(LOCK_DELAY_MS - 1);

  expect(screen.getByText('Content')).toBeVisible();
});

it('locks again after the delay in the background', async () => {
  await startLockedApp({ isRecognized: true });

  await backgroundApp(LOCK_DELAY_MS);

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});

it('hides the app from the switcher even when the lock is off', async () => {
  const { platform } = await renderScreen(<AppLockGate />);

  expect(platform.appLock.hideFromAppSwitcher).toHaveBeenCalled();
});
