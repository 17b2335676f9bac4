import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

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

export const restoreSession = createAsyncThunk(
  'session/restore',
  async (_, { extra: { secureStore } }) => {
    if (!(await AsyncStorage.getItem(HAS_SIGNED_IN_STORAGE_KEY))) {
      return null;
    }
    return JSON.parse(await secureStore.getItem(SESSION_SECURE_STORE_KEY));
  },
);

export const startSession = createAsyncThunk(
  'session/start',
  async ({ token, userId }, { extra: { secureStore } }) => {
    const session = { token, userId };
    await secureStore.setItem(
      SESSION_SECURE_STORE_KEY,
      JSON.stringify(session),
    );
    await AsyncStorage.setItem(HAS_SIGNED_IN_STORAGE_KEY, 'true');
    return session;
  },
);

/**
 * Removes the token only; keys and cached data stay for the next sign-in.
 * With `{ hasExpired: true }` the app opens Sign in instead of Welcome.
 */
export const endSession = createAsyncThunk(
  'session/end',
  async (_options, { extra: { secureStore } }) => {
    await AsyncStorage.removeItem(HAS_SIGNED_IN_STORAGE_KEY);
    await secureStore.removeItem(SESSION_SECURE_STORE_KEY);
  },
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
      .addCase(endSession.pending, (state, { meta }) => ({
        ...SIGNED_OUT_STATE,
        hasExpired: Boolean(
          meta.arg?.hasExpired && state.token && !state.isSigningOut,
        ),
      }));
  },
});

export const { setSigningOut } = sessionSlice.actions;

export const selectSession = state => state.session;
