import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { configureApiClient } from './api/client';
import { connectQueryManagers } from './api/queryManagers';
import { ToastHost } from './components';
import { RootStack } from './navigation/RootStack';
import { AppProviders } from './providers/AppProviders';
import { createAppStore } from './store';
import { restorePreferences } from './store/preferencesSlice';
import {
  expireSession,
  restoreSession,
  selectSession,
} from './store/sessionSlice';
import { fontAssets } from './theme';

/**
 * Wires the app together and returns its root component.
 *
 * @param {object} options
 * @param {typeof import('./platform').nativePlatform} options.platform
 * @param {string} options.apiUrl Base URL of the server.
 */
export function createApp({ platform, apiUrl }) {
  SplashScreen.preventAutoHideAsync();

  const store = createAppStore(platform);
  connectQueryManagers(platform.network);
  configureApiClient({
    baseUrl: apiUrl,
    getToken: () => selectSession(store.getState()).token,
    onUnauthorized: token => store.dispatch(expireSession(token)),
  });
  const startup = Promise.allSettled([
    loadFonts(fontAssets),
    store.dispatch(restorePreferences()),
    store.dispatch(restoreSession()),
    // Files are left when the app is terminated while a document is open.
    platform.files.removeTemporaryFiles(),
  ]);

  return function App() {
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
      startup.then(() => {
        setIsReady(true);
        SplashScreen.hide();
      });
    }, []);

    return (
      isReady && (
        <AppProviders platform={platform} store={store}>
          <RootStack />
          <ToastHost />
        </AppProviders>
      )
    );
  };
}
