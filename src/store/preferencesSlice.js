import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createAsyncThunk,
  createListenerMiddleware,
  createSlice,
  isAnyOf,
} from '@reduxjs/toolkit';

import { getDeviceLanguage, i18n } from '../i18n';

// Preferences belong to the device and apply before sign-in, so they are not encrypted.
const PREFERENCES_STORAGE_KEY = 'terazi/v1/preferences';

export const restorePreferences = createAsyncThunk(
  'preferences/restore',
  async () => JSON.parse(await AsyncStorage.getItem(PREFERENCES_STORAGE_KEY)),
);

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    /** @type {'system' | 'en' | 'tr'} */
    language: 'system',
    /** @type {'system' | 'light' | 'dark'} */
    themeMode: 'system',
    appLockEnabled: false,
  },
  reducers: {
    setLanguage(state, { payload }) {
      state.language = payload;
    },
    setThemeMode(state, { payload }) {
      state.themeMode = payload;
    },
    setAppLockEnabled(state, { payload }) {
      state.appLockEnabled = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(restorePreferences.fulfilled, (state, { payload }) => ({
      ...state,
      ...payload,
    }));
  },
});

export const { setLanguage, setThemeMode, setAppLockEnabled } =
  preferencesSlice.actions;

export const selectPreferences = state => state.preferences;

export const preferencesListener = createListenerMiddleware();

preferencesListener.startListening({
  matcher: isAnyOf(setLanguage, setThemeMode, setAppLockEnabled),
  effect: (_action, { getState }) =>
    AsyncStorage.setItem(
      PREFERENCES_STORAGE_KEY,
      JSON.stringify(selectPreferences(getState())),
    ),
});

preferencesListener.startListening({
  matcher: isAnyOf(setLanguage, restorePreferences.fulfilled),
  effect: (_action, { getState }) => {
    const { language } = selectPreferences(getState());
    return i18n.changeLanguage(
      language === 'system' ? getDeviceLanguage() : language,
    );
  },
});
