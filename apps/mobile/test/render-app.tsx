import type { User } from '@porukam/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '../src/app';
import { endSession, TOKEN_KEY } from '../src/queries/session';
import { useConnectionStore } from '../src/stores/connection-store';
import { usePreferencesStore } from '../src/stores/preferences-store';
import { setAppState } from './app-state';
import { createFakePlatform, type FakePlatform } from './fake-platform';
import { server, TEST_TOKEN } from './render';

// The helpers of this file require `jest.useFakeTimers()` at the top of the test file.

/** Long enough for a request's retries and for the cache to be stored. */
const SETTLE_DURATION_MS = 1_500;

export function advanceTime(durationMs = SETTLE_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}

/** The drawer reveals itself through animated props, which Jest does not apply. */
export async function openMenuItem(name: string | RegExp) {
  await pressButton('Menu');
  fireEvent.press(screen.getByLabelText(name, { includeHiddenElements: true }));
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function changeAppState(state: AppStateStatus) {
  act(() => setAppState(state));
  await advanceTime();
}

async function mountApp(platform: FakePlatform) {
  render(<App platform={platform} />);
  await advanceTime(0);
  await advanceTime();
}

type AppOptions = { user?: User; platform?: FakePlatform };

/** Starts the whole app on a new device: signed in when `user` is given, otherwise signed out. */
export async function renderApp({ user, platform = createFakePlatform() }: AppOptions = {}) {
  AppState.currentState = 'active';
  await AsyncStorage.clear();
  if (user) {
    server.onGet('/me').reply(200, user);
    await platform.secureStorage.setItem(TOKEN_KEY, TEST_TOKEN);
  }
  await mountApp(platform);
  return platform;
}

export async function readDeviceStorage() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([key, value]): [string, string] => [key, value ?? '']);
}

/** Discards everything in memory and starts the app from what the device has stored. */
export async function restartApp(platform: FakePlatform) {
  await advanceTime();
  const storedEntries = await readDeviceStorage();
  screen.unmount();
  await endSession(createFakePlatform());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.multiSet(storedEntries);
  await mountApp(platform);
}
