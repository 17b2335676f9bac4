import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { PlatformContext } from '../hooks/usePlatform';
import { PreferredThemeProvider } from './PreferredThemeProvider';

/** The providers that every screen needs, signed in or not. */
export function AppProviders({ platform, store, children }) {
  return (
    <PlatformContext value={platform}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PreferredThemeProvider>{children}</PreferredThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </PlatformContext>
  );
}
