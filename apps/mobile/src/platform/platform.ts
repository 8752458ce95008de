import type { Position } from '@porukam/api';
import type { ComponentType, ReactNode, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { MapViewProps } from './map';

export type Unsubscribe = () => void;

/** After `denied` the system may show no further prompt; its settings can still grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type NotificationContent = { title: string; body: string };

export type LocationService = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects without permission or location services. Android first offers to turn them on. */
  getCurrentPosition(): Promise<Position>;
  /** Reports positions while the app is in the foreground. Requires permission. */
  watchPosition(listener: (position: Position) => void): Unsubscribe;
  /** Must be called in the foreground. Android shows `notification` until the updates stop. */
  startBackgroundUpdates(notification: NotificationContent): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
};

/** Has the shape of zustand's `StateStorage`. */
export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export type NotificationService = {
  /** Prompts at most once. Android lists `channelName` in the app's notification settings. */
  requestPermission(channelName: string): Promise<void>;
  /** Shows a local notification at once. Does nothing without permission. */
  show(content: NotificationContent): Promise<void>;
};

export type PickedImage = {
  uri: string;
  /** The value to append to a `FormData`. */
  file: Blob;
};

export type ImagePickerResult =
  { status: 'picked'; image: PickedImage } | { status: 'cancelled' } | { status: 'denied' };

export type LinkService = {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** The link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
};

export type CrashReporter = {
  setUserId(userId: string | null): void;
  captureError(error: unknown): void;
};

export type WebViewProps = {
  url: string;
  accessibilityLabel: string;
  /** Called after every page load, including redirects. */
  onLoadEnd?: () => void;
  onError?: () => void;
};

/** Mounted to open it. Android shows a system dialog and iOS a wheel in the app's dialog. */
export type TimePickerProps = {
  title: string;
  initialTime: Date;
  /** Only the hours and minutes of `time` are meaningful. */
  onConfirm: (time: Date) => void;
  onDismiss: () => void;
};

export type SheetTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** Everything that needs a device. An entry point passes its implementation to `App`. */
export type Platform = {
  /** The server's origin, with no trailing slash. */
  apiUrl: string;
  /** Supplies react-native-safe-area-context with the device's insets. */
  SafeAreaProvider: ComponentType<{ children: ReactNode }>;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /** Fills its parent. */
  WebView: ComponentType<WebViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
  /** A text input that keeps its bottom sheet above the keyboard. Valid only inside a sheet. */
  SheetTextInput: ComponentType<SheetTextInputProps>;
  location: LocationService;
  secureStorage: SecureStorage;
  notifications: NotificationService;
  links: LinkService;
  crashReporter: CrashReporter;
  /** Reports the current state, then every change. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe;
  /** `listener` consumes presses of the Android back button. The newest listener runs first. */
  subscribeToBackButton(listener: () => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  pickImage(source: 'camera' | 'library'): Promise<ImagePickerResult>;
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  playHaptic(feedback: HapticFeedback): void;
  /** Returns a random UUID. */
  generateId(): string;
  /** Call once the first screen can render. */
  hideSplashScreen(): void;
};
