import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import { isValidElement } from 'react';
import { setUpTests as setUpReanimated } from 'react-native-reanimated';

import { getErrorMessage } from '../src/api/errors';
import { createQueryClient } from '../src/api/queryClient';
import { showToast, ToastHost } from '../src/components';
import { CURRENT_USER_QUERY_KEY } from '../src/hooks/useCurrentUser';
import { SocketContext } from '../src/hooks/useSocket';
import { StorageContext } from '../src/hooks/useStorage';
import { i18n } from '../src/i18n';
import { AppProviders } from '../src/providers/AppProviders';
import { createEncryptedStorage } from '../src/storage/encryptedStorage';
import { createAppStore } from '../src/store';
import { startSession } from '../src/store/sessionSlice';
import { createFakeSocket } from './fakeSocket';
import './mockApi';
import { createFakePlatform } from './platform';
import { createUser } from './userFixtures';

const Stack = createNativeStackNavigator();

setUpReanimated();
configure({ asyncUtilTimeout: 10_000 });

function createTestQueryClient() {
  const queryClient = createQueryClient({
    onMutationError: error => showToast(getErrorMessage(error)),
  });
  queryClient.setDefaultOptions({
    queries: { retry: false, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: Infinity },
  });
  return queryClient;
}

/**
 * Renders a screen component, or an element, with the app's providers and fakes.
 *
 * @param {object} [options]
 * @param {object | null} [options.user] The signed-in user; null when signed out.
 * @param {object} [options.params] Route parameters.
 * @param {object} [options.screens] More routes to mount, by name.
 * @param {Function} [options.wrapper] A feature's provider, mounted around the navigator.
 * @returns The fakes, and `navigations`: the `{ name, params }` of each
 *   navigation to a route that is not mounted. Going back has the name `GO_BACK`.
 */
export async function renderScreen(
  screen,
  {
    user = createUser(),
    params,
    screens = {},
    wrapper: Wrapper = ({ children }) => children,
    language = 'en',
    platform = createFakePlatform(),
    socket = createFakeSocket(),
    queryClient = createTestQueryClient(),
    storage = createEncryptedStorage({
      secureStore: platform.secureStore,
      userId: user?.id,
    }),
  } = {},
) {
  const ScreenUnderTest = isValidElement(screen) ? () => screen : screen;
  const store = createAppStore(platform);
  const navigations = [];
  const recordNavigation = ({ type, payload }) =>
    navigations.push({ name: payload?.name ?? type, params: payload?.params });

  await i18n.changeLanguage(language);
  if (user) {
    await store.dispatch(
      startSession({ token: 'test-token', userId: user.id }),
    );
    queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user);
  }

  const { unmount } = await render(
    <AppProviders platform={platform} store={store}>
      <QueryClientProvider client={queryClient}>
        <StorageContext value={storage}>
          <SocketContext value={socket}>
            <NavigationContainer onUnhandledAction={recordNavigation}>
              <Wrapper>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen
                    name="ScreenUnderTest"
                    component={ScreenUnderTest}
                    initialParams={params}
                  />
                  {Object.entries(screens).map(([name, component]) => (
                    <Stack.Screen
                      key={name}
                      name={name}
                      component={component}
                    />
                  ))}
                </Stack.Navigator>
              </Wrapper>
            </NavigationContainer>
          </SocketContext>
        </StorageContext>
      </QueryClientProvider>
      <ToastHost />
    </AppProviders>,
  );

  return {
    navigations,
    platform,
    queryClient,
    socket,
    storage,
    store,
    unmount,
  };
}
