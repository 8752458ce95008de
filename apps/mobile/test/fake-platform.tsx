import type { Position } from '@porukam/api';
import { Fragment, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { MapViewProps, PermissionStatus, Platform } from '../src/platform';

type Options = {
  permission?: PermissionStatus;
  /** `null` means that the device has no position yet. */
  position?: Position | null;
  isConnected?: boolean;
  initialUrl?: string;
};

export const RYAZAN_CENTER: Position = { lat: 54.6292, lon: 39.7364 };

/** Tests read its props, and fire its callbacks, through `getByTestId('map')`. */
function FakeMapView(props: MapViewProps): ReactNode {
  return (
    <View testID="map" {...props}>
      {props.markers?.map((marker) => (
        <Fragment key={marker.id}>{marker.content}</Fragment>
      ))}
    </View>
  );
}

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Returns a `Platform` of Jest mocks. Its `device` property changes the device's state. */
export function createFakePlatform(options: Options = {}) {
  let { permission = 'granted', position = RYAZAN_CENTER, isConnected = true } = options;
  let idCount = 0;
  const secrets = new Map<string, string>();
  const positions = createEmitter<Position>();
  const connections = createEmitter<boolean>();
  const backPresses = createEmitter<void>();
  const urls = createEmitter<string>();

  const platform = {
    apiUrl: 'http://api.test',
    SafeAreaProvider,
    MapView: FakeMapView,
    WebView: (props) => <View testID="web-view" {...props} />,
    TimePicker: (props) => <View testID="time-picker" {...props} />,
    SheetTextInput: TextInput,
    location: {
      getPermission: jest.fn(async () => permission),
      requestPermission: jest.fn(async (): Promise<PermissionStatus> => {
        if (permission === 'undetermined') permission = 'granted';
        return permission;
      }),
      getCurrentPosition: jest.fn(async () => {
        if (permission !== 'granted' || !position) throw new Error('Position is unavailable');
        return position;
      }),
      watchPosition(listener) {
        if (position) listener(position);
        return positions.subscribe(listener);
      },
      startBackgroundUpdates: jest.fn().mockResolvedValue(undefined),
      stopBackgroundUpdates: jest.fn().mockResolvedValue(undefined),
    },
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    notifications: {
      requestPermission: jest.fn().mockResolvedValue(undefined),
      show: jest.fn().mockResolvedValue(undefined),
    },
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
      getInitialUrl: async () => options.initialUrl ?? null,
      subscribe: urls.subscribe,
    },
    crashReporter: { setUserId: jest.fn(), captureError: jest.fn() },
    subscribeToNetwork(listener) {
      listener(isConnected);
      return connections.subscribe(listener);
    },
    subscribeToBackButton: backPresses.subscribe,
    keepScreenAwake: jest.fn(() => jest.fn()),
    pickImage: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    copyText: jest.fn(),
    shareText: jest.fn().mockResolvedValue(undefined),
    playHaptic: jest.fn(),
    generateId: () => `id-${++idCount}`,
    hideSplashScreen: jest.fn(),
  } satisfies Platform;

  const device = {
    setPermission(status: PermissionStatus) {
      permission = status;
    },
    setPosition(nextPosition: Position) {
      position = nextPosition;
      positions.emit(nextPosition);
    },
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      connections.emit(nextIsConnected);
    },
    pressBackButton: backPresses.emit,
    receiveUrl: urls.emit,
  };

  return { ...platform, device };
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
