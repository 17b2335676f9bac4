import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

import { createTaskQueue } from '../utils/createTaskQueue';

const SESSION_SECURE_STORE_KEY = 'session';
// The iOS keychain survives an uninstall, but AsyncStorage, and with it the app
// lock, does not. A session is restored only by the installation that started it.
const HAS_SIGNED_IN_STORAGE_KEY = 'terazi/v1/hasSignedIn';
const SIGNED_OUT_STATE = {
  hasExpired: false,
  isSigningOut: false,
  token: null,
  userId: null,
};

// A password reset revokes the old token while the new one is being stored.
const enqueueTask = createTaskQueue();

async function readStoredSession(secureStore) {
  if (!(await AsyncStorage.getItem(HAS_SIGNED_IN_STORAGE_KEY))) {
    return null;
  }
  return JSON.parse(await secureStore.getItem(SESSION_SECURE_STORE_KEY));
}

async function writeStoredSession(secureStore, session) {
  await secureStore.setItem(SESSION_SECURE_STORE_KEY, JSON.stringify(session));
  await AsyncStorage.setItem(HAS_SIGNED_IN_STORAGE_KEY, 'true');
}

async function removeStoredSession(secureStore) {
  await AsyncStorage.removeItem(HAS_SIGNED_IN_STORAGE_KEY);
  await secureStore.removeItem(SESSION_SECURE_STORE_KEY);
}

export const restoreSession = createAsyncThunk(
  'session/restore',
  (_, { extra: { secureStore } }) => readStoredSession(secureStore),
);

export const startSession = createAsyncThunk(
  'session/start',
  async ({ token, userId }, { extra: { secureStore } }) => {
    const session = { token, userId };
    await enqueueTask(() => writeStoredSession(secureStore, session));
    return session;
  },
);

/** Removes the token only, and opens Welcome. */
export const endSession = createAsyncThunk(
  'session/end',
  (_, { extra: { secureStore } }) =>
    enqueueTask(() => removeStoredSession(secureStore)),
);

/**
 * Ends the session of a token that the server rejected, and opens Sign in. A
 * later session is not affected. Keys and cached data stay for the next sign-in.
 */
export const expireSession = createAsyncThunk(
  'session/expire',
  (rejectedToken, { extra: { secureStore } }) =>
    enqueueTask(async () => {
      if ((await readStoredSession(secureStore))?.token === rejectedToken) {
        await removeStoredSession(secureStore);
      }
    }),
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT_STATE,
  reducers: {
    /** While true, the server's rejection of the token is expected and is no expiry. */
    setSigningOut(state, { payload }) {
      state.isSigningOut = payload;
    },
  },
  extraReducers: builder => {
    const setSession = (_state, { payload }) => ({
      ...SIGNED_OUT_STATE,
      ...payload,
    });
    builder
      .addCase(restoreSession.fulfilled, setSession)
      .addCase(startSession.fulfilled, setSession)
      .addCase(endSession.pending, () => SIGNED_OUT_STATE)
      .addCase(expireSession.pending, (state, { meta }) =>
        meta.arg === state.token
          ? { ...SIGNED_OUT_STATE, hasExpired: !state.isSigningOut }
          : state,
      );
  },
});

export const { setSigningOut } = sessionSlice.actions;

export const selectSession = state => state.session;
