import type { City, Language, User } from '@porukam/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { AppProviders } from '../src/app-providers';
import { hideToast } from '../src/components';
import { i18n } from '../src/i18n';
import { synchronizeClock } from '../src/lib/server-clock';
import type { RootRoutes } from '../src/navigation/routes';
import { AccountContext } from '../src/queries/account';
import { queryClient } from '../src/queries/client';
import { endSession, restoreSession, TOKEN_KEY } from '../src/queries/session';
import { useDeviceConnection, useServerConnection } from '../src/queries/use-server-connection';
import { useConnectionStore } from '../src/stores/connection-store';
import { usePreferencesStore } from '../src/stores/preferences-store';
import { createFakePlatform, type FakePlatform } from './fake-platform';
import { buildUser, TEST_CITY } from './fixtures';
import { server } from './mock-server';

export { emitServerEvent, getSocket } from './fake-socket';
export * from './mock-server';

export const TEST_TOKEN = 'token-1';

// A garbage collection timer would keep Jest's process alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});
notifyManager.setNotifyFunction((notify) => void act(notify));

afterEach(async () => {
  cleanup();
  hideToast();
  await endSession(createFakePlatform());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  synchronizeClock(new Date().toISOString());
  await i18n.changeLanguage('en');
});

/** Starts a session without rendering, for tests of the data layer. */
export async function signIn(platform: FakePlatform = createFakePlatform()) {
  await AsyncStorage.clear();
  await platform.secureStorage.setItem(TOKEN_KEY, TEST_TOKEN);
  await restoreSession(platform);
  return platform;
}

const ROOT_ROUTE_NAMES = [
  'Main',
  'Profile',
  'DeleteAccount',
  'PaymentMethods',
  'CardForm',
  'InviteFriends',
  'BonusHistory',
  'History',
  'RideDetail',
  'SavedPlaces',
  'DriverStatistics',
  'DriverCar',
  'About',
] satisfies (keyof RootRoutes)[];

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

function Connections() {
  useDeviceConnection();
  useServerConnection();
  return null;
}

type RenderOptions = {
  user?: User;
  city?: City;
  platform?: FakePlatform;
  language?: Language;
  /** The route parameters of the screen. */
  params?: object;
};

/**
 * Renders a screen or a navigator for a signed-in user, above `Main` in a stack whose other routes
 * are empty. `getRoute()` tells where it has navigated.
 */
export async function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  const { user = buildUser(), city = TEST_CITY, language = 'en', params } = options;
  const platform = await signIn(options.platform);
  const navigation = createNavigationContainerRef();
  server.onGet('/me').reply(200, user);
  await i18n.changeLanguage(language);

  render(
    <AppProviders platform={platform}>
      <Connections />
      <AccountContext value={{ user, city }}>
        <Portal.Host>
          <NavigationContainer
            ref={navigation}
            initialState={{ routes: [{ name: 'Main' }, { name: 'Subject', params }] }}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Subject">{() => element}</Stack.Screen>
              {ROOT_ROUTE_NAMES.map((name) => (
                <Stack.Screen key={name} name={name} component={EmptyScreen} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </Portal.Host>
      </AccountContext>
    </AppProviders>,
  );
  await act(async () => {});
  return { platform, getRoute: () => navigation.getCurrentRoute() };
}
