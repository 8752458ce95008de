import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { BackHandler, Share } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { HapticFeedback, LinkService, Platform } from '../platform';
import { crashReporter } from './crash-reporter';
import { pickImage } from './image-picker';
import { location } from './location';
import { NativeMapView } from './map-view';
import { notifications } from './notifications';
import { secureStorage } from './secure-storage';
import { NativeTimePicker } from './time-picker';
import { NativeWebView } from './web-view';

const HAPTICS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

const links: LinkService = {
  openUrl: async (url) => void (await Linking.openURL(url)),
  openSettings: () => Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

function subscribeToBackButton(listener: () => void) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

function keepScreenAwake() {
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(crashReporter.captureError);
  return () => void deactivateKeepAwake(tag).catch(crashReporter.captureError);
}

export function createNativePlatform(apiUrl: string | undefined): Platform {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    SafeAreaProvider,
    MapView: NativeMapView,
    WebView: NativeWebView,
    TimePicker: NativeTimePicker,
    SheetTextInput: BottomSheetTextInput as Platform['SheetTextInput'],
    location,
    secureStorage,
    notifications,
    links,
    crashReporter,
    // `isInternetReachable` is ignored: it probes a foreign host, which mobile networks may block.
    subscribeToNetwork: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    subscribeToBackButton,
    keepScreenAwake,
    pickImage,
    copyText: (text) => Clipboard.setString(text),
    shareText: async (message) => void (await Share.share({ message })),
    playHaptic: (feedback) => void HAPTICS[feedback]().catch(crashReporter.captureError),
    generateId: randomUUID,
    hideSplashScreen: SplashScreen.hide,
  };
}
