import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeSecureStore } from '../../test/platform/secureStore';
import { createAppStore } from './index';
import {
  endSession,
  restoreSession,
  selectSession,
  startSession,
} from './sessionSlice';

const SESSION = { token: 'token-1', userId: 'user-1' };

async function createSignedInDevice() {
  const platform = { secureStore: createFakeSecureStore() };
  const store = createAppStore(platform);
  await store.dispatch(startSession(SESSION));
  return { platform, store };
}

async function getSessionAfterRestart(platform) {
  const store = createAppStore(platform);
  await store.dispatch(restoreSession());
  return selectSession(store.getState());
}

describe('session', () => {
  it('survives a restart', async () => {
    const { platform } = await createSignedInDevice();

    expect(await getSessionAfterRestart(platform)).toMatchObject(SESSION);
  });

  it('starts signed out after a reinstall that keeps the keychain', async () => {
    const { platform } = await createSignedInDevice();
    await AsyncStorage.clear();

    expect(await getSessionAfterRestart(platform)).toMatchObject({
      token: null,
    });
  });

  it('starts signed out when the secure store throws', async () => {
    const { platform } = await createSignedInDevice();
    platform.secureStore.getItem.mockRejectedValue(
      new Error('Keystore failure'),
    );

    expect(await getSessionAfterRestart(platform)).toMatchObject({
      token: null,
    });
  });

  it('removes the token and no other secret when it ends', async () => {
    const { platform, store } = await createSignedInDevice();
    await platform.secureStore.setItem('storageKey.user-1', 'secret');

    await store.dispatch(endSession({ hasExpired: true }));

    expect([...platform.secureStore.entries.keys()]).toEqual([
      'storageKey.user-1',
    ]);
  });
});
