import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeSecureStore } from '../../test/platform/secureStore';
import { createAppStore } from './index';
import {
  endSession,
  expireSession,
  restoreSession,
  selectSession,
  setSigningOut,
  startSession,
} from './sessionSlice';

const SESSION = { token: 'token-1', userId: 'user-1' };
const NEXT_SESSION = { ...SESSION, token: 'token-2' };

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

  it.each([
    ['ends', endSession()],
    ['expires', expireSession(SESSION.token)],
  ])('removes the token and no other secret when it %s', async (_, action) => {
    const { platform, store } = await createSignedInDevice();
    await platform.secureStore.setItem('storageKey.user-1', 'secret');

    await store.dispatch(action);

    expect([...platform.secureStore.entries.keys()]).toEqual([
      'storageKey.user-1',
    ]);
  });
});

describe('a rejected token', () => {
  it.each([
    [false, true],
    [true, false],
  ])(
    'with isSigningOut=%s ends its session with hasExpired=%s',
    async (isSigningOut, hasExpired) => {
      const { store } = await createSignedInDevice();
      store.dispatch(setSigningOut(isSigningOut));

      await store.dispatch(expireSession(SESSION.token));

      expect(selectSession(store.getState())).toMatchObject({
        token: null,
        hasExpired,
      });
    },
  );

  it('does not end a later session', async () => {
    const { store } = await createSignedInDevice();
    await store.dispatch(startSession(NEXT_SESSION));

    await store.dispatch(expireSession(SESSION.token));

    expect(selectSession(store.getState())).toMatchObject(NEXT_SESSION);
  });

  it.each([
    ['before', [expireSession(SESSION.token), startSession(NEXT_SESSION)]],
    ['after', [startSession(NEXT_SESSION), expireSession(SESSION.token)]],
  ])(
    'leaves the next session stored when it is reported just %s its start',
    async (_, actions) => {
      const { platform, store } = await createSignedInDevice();

      await Promise.all(actions.map(store.dispatch));

      expect(await getSessionAfterRestart(platform)).toMatchObject(
        NEXT_SESSION,
      );
    },
  );
});
