import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

const SESSION_SECURE_STORE_KEY = 'session';
const SIGNED_OUT_STATE = {
  hasExpired: false,
  isSigningOut: false,
  token: null,
  userId: null,
};

export const restoreSession = createAsyncThunk(
  'session/restore',
  async (_, { extra: { secureStore } }) =>
    JSON.parse(await secureStore.getItem(SESSION_SECURE_STORE_KEY)),
);

export const startSession = createAsyncThunk(
  'session/start',
  async ({ token, userId }, { extra: { secureStore } }) => {
    const session = { token, userId };
    await secureStore.setItem(
      SESSION_SECURE_STORE_KEY,
      JSON.stringify(session),
    );
    return session;
  },
);

/**
 * Removes the token only; keys and cached data stay for the next sign-in.
 * With `{ hasExpired: true }` the app opens Sign in instead of Welcome.
 */
export const endSession = createAsyncThunk(
  'session/end',
  (_options, { extra: { secureStore } }) =>
    secureStore.removeItem(SESSION_SECURE_STORE_KEY),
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
