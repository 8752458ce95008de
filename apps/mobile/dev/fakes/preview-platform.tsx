import { randomUUID } from 'expo-crypto';
import { TextInput } from 'react-native';

import type { Platform, WebViewProps } from '../../src/platform';
import { reportBackgroundPosition } from '../../src/screens/driver/shift/report-background-position';
import { apiUrl } from '../dev-api';
import { CanvasMapView } from '../map/canvas-map-view';
import { PhoneScreen } from '../shell/phone-screen';
import { showDeviceNotice } from './device-notice';
import { pickImage } from './fake-image-picker';
import { createFakeLocation } from './fake-location';
import { FakeTimePicker } from './fake-time-picker';

const doNothing = () => {};

function IframeWebView({ url, accessibilityLabel, onLoadEnd }: WebViewProps) {
  return (
    <iframe
      src={url}
      title={accessibilityLabel}
      onLoad={onLoadEnd}
      style={{ flex: 1, border: 'none' }}
    />
  );
}

export const previewPlatform: Platform = {
  apiUrl,
  SafeAreaProvider: PhoneScreen,
  MapView: CanvasMapView,
  WebView: IframeWebView,
  TimePicker: FakeTimePicker,
  SheetTextInput: TextInput,
  location: createFakeLocation((position) => reportBackgroundPosition(previewPlatform, position)),
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  notifications: { requestPermission: async () => {}, show: showDeviceNotice },
  links: {
    openUrl: (url) => showDeviceNotice({ title: 'A phone would open', body: decodeURI(url) }),
    openSettings: () =>
      showDeviceNotice({ title: 'A phone would open', body: 'The settings of this app' }),
    getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
    subscribe: () => doNothing,
  },
  crashReporter: { setUserId: doNothing, captureError: console.error },
  subscribeToNetwork(listener) {
    const reportState = () => listener(navigator.onLine);
    const controller = new AbortController();
    addEventListener('online', reportState, controller);
    addEventListener('offline', reportState, controller);
    reportState();
    return () => controller.abort();
  },
  subscribeToBackButton: () => doNothing,
  keepScreenAwake: () => doNothing,
  pickImage,
  copyText(text) {
    navigator.clipboard.writeText(text).catch(console.warn);
  },
  shareText: (text) => showDeviceNotice({ title: 'A phone would share', body: text }),
  playHaptic: doNothing,
  generateId: randomUUID,
  hideSplashScreen: doNothing,
};
