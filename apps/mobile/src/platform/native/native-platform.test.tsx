import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as ImagePicker from 'expo-image-picker';
import * as KeepAwake from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { BackHandler, Platform, Share } from 'react-native';

import '../../i18n';
import { ThemeProvider } from '../../theme';
import { createNativePlatform } from './native-platform';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));
jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random-id' }));
jest.mock('expo-haptics');
jest.mock('expo-image-picker');
jest.mock('expo-keep-awake');
jest.mock('expo-linking', () => ({ openURL: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const platform = createNativePlatform('https://api.test/');

/** Resolves `nativeFunction` with only the fields that the adapter reads. */
function mockResult(nativeFunction: (...args: never[]) => Promise<unknown>, result?: object) {
  jest.mocked(nativeFunction).mockResolvedValue(result);
}

test('a bundle with no API address names the variable', () => {
  expect(() => createNativePlatform(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});

test('the API address loses its trailing slash', () => {
  expect(platform.apiUrl).toBe('https://api.test');
});

test('ids come from expo-crypto', () => {
  expect(platform.generateId()).toBe('random-id');
});

test('a secret stays readable while the phone is locked', async () => {
  await platform.secureStorage.setItem('key', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'secret', {
    keychainAccessible: 'after-first-unlock',
  });
});

test('a back button listener consumes the press', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  platform.subscribeToBackButton(listener);
  const pressBackButton = addListener.mock.lastCall?.[1] as () => boolean;

  const isConsumed = pressBackButton();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(isConsumed).toBe(true);
});

test('copyText writes to the clipboard', () => {
  platform.copyText('K7M4QX');

  expect(Clipboard.setString).toHaveBeenCalledWith('K7M4QX');
});

test('shareText opens the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await platform.shareText('My ride');

  expect(share).toHaveBeenCalledWith({ message: 'My ride' });
});

test('playHaptic maps its feedback type', () => {
  mockResult(Haptics.notificationAsync);

  platform.playHaptic('warning');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Warning);
});

test('keepScreenAwake releases the tag that it took', () => {
  mockResult(KeepAwake.activateKeepAwakeAsync);
  mockResult(KeepAwake.deactivateKeepAwake);

  platform.keepScreenAwake()();

  expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalledWith('random-id');
  expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalledWith('random-id');
});

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('the network state %j is reported as %s', (state, expectedIsConnected) => {
  const listener = jest.fn();
  platform.subscribeToNetwork(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedIsConnected);
});

describe('links', () => {
  test('a URL that no app handles rejects', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity found'));

    await expect(platform.links.openUrl('dgis://2gis.ru')).rejects.toThrow('No activity found');
  });

  test('an incoming link reaches the listener', () => {
    const listener = jest.fn();
    platform.links.subscribe(listener);

    jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'porukam://invite/K7M4QX' });

    expect(listener).toHaveBeenCalledWith('porukam://invite/K7M4QX');
  });
});

describe('notifications', () => {
  const content = { title: 'New order', body: 'улица Ленина, 5' };

  test('are shown at once on a high-importance channel', async () => {
    mockResult(Notifications.getPermissionsAsync, { granted: true });

    await platform.notifications.requestPermission('Rides');
    await platform.notifications.show(content);

    const [channelId, channel] =
      jest.mocked(Notifications.setNotificationChannelAsync).mock.lastCall ?? [];
    expect(channel).toEqual({ name: 'Rides', importance: 'high' });
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { ...content, sound: true },
      trigger: { channelId },
    });
  });

  test('are skipped without permission', async () => {
    mockResult(Notifications.getPermissionsAsync, { granted: false });

    await platform.notifications.show(content);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with canAskAgain %s prompt %i times', async (canAskAgain, expectedCount) => {
    mockResult(Notifications.getPermissionsAsync, { granted: false, canAskAgain });

    await platform.notifications.requestPermission('Rides');

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('pickImage', () => {
  test("returns a file for React Native's FormData", async () => {
    const uri = 'file:///licence.png';
    mockResult(ImagePicker.launchImageLibraryAsync, { assets: [{ uri, mimeType: 'image/png' }] });

    expect(await platform.pickImage('library')).toEqual({
      status: 'picked',
      image: { uri, file: { uri, name: 'photo', type: 'image/png' } },
    });
  });

  test('reports a cancelled picker', async () => {
    mockResult(ImagePicker.launchImageLibraryAsync, { canceled: true, assets: null });

    expect(await platform.pickImage('library')).toEqual({ status: 'cancelled' });
  });

  test('reports a denied camera', async () => {
    mockResult(ImagePicker.requestCameraPermissionsAsync, { granted: false });

    expect(await platform.pickImage('camera')).toEqual({ status: 'denied' });
  });
});

test('the web view loads its URL and keeps no cookies', () => {
  render(<platform.WebView url="https://bank.test/form" accessibilityLabel="Card form" />);

  expect(screen.getByLabelText('Card form').props).toMatchObject({
    source: { uri: 'https://bank.test/form' },
    incognito: true,
  });
});

test('the time picker confirms the picked time', () => {
  const expectedTime = new Date(2026, 0, 5, 9, 30);
  const onConfirm = jest.fn();
  const props = { title: 'Arrival', initialTime: new Date(), onConfirm, onDismiss: jest.fn() };
  render(<platform.TimePicker {...props} />, { wrapper: ThemeProvider });

  fireEvent(screen.UNSAFE_getByProps({ mode: 'time' }), 'valueChange', {}, expectedTime);
  // Android's dialog has its own button.
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[expectedTime]]);
});
