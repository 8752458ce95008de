import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { defineBackgroundLocationTask, location } from './location';

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

function buildLocation(coords: Partial<Location.LocationObjectCoords> = {}) {
  return {
    coords: { latitude: 54.6, longitude: 39.7, heading: 90, speed: 10, ...coords },
  } as Location.LocationObject;
}

async function runBackgroundTask(body: { data?: object; error?: object }) {
  const onPosition = jest.fn();
  defineBackgroundLocationTask(onPosition);
  const executor = jest.mocked(TaskManager.defineTask).mock.lastCall?.[1];
  await executor?.(body as TaskManager.TaskManagerTaskBody);
  return onPosition;
}

test.each(['granted', 'denied', 'undetermined'])('reports a %s permission', async (status) => {
  const response = { status } as Location.LocationPermissionResponse;
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);

  expect(await location.getPermission()).toBe(status);
});

test.each([
  { heading: -1, speed: 5 },
  { heading: 0, speed: 0 },
  { heading: null, speed: null },
])('omits the heading of %j', async (coords) => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(buildLocation(coords));

  expect(await location.getCurrentPosition()).toStrictEqual({ lat: 54.6, lon: 39.7 });
});

test('waits for a GPS position when none is cached', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(buildLocation());

  expect(await location.getCurrentPosition()).toEqual({ lat: 54.6, lon: 39.7, heading: 90 });
});

test('removes a watch that is stopped before it has started', async () => {
  const removal = new Promise<void>((remove) => {
    jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove });
  });

  location.watchPosition(jest.fn())();

  await expect(removal).resolves.toBeUndefined();
});

test('a watch starts while location services are off, with no dialog', () => {
  jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove: jest.fn() });

  location.watchPosition(jest.fn());

  expect(jest.mocked(Location.watchPositionAsync).mock.lastCall?.[0]).toMatchObject({
    mayShowUserSettingsDialog: false,
  });
});

test('background updates continue while the car is parked', async () => {
  await location.startBackgroundUpdates({ title: 'Online', body: 'Waiting for orders' });

  expect(jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall?.[1]).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Online', notificationBody: 'Waiting for orders' },
  });
});

test('stopping updates that never started does nothing', async () => {
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(false);

  await location.stopBackgroundUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('the background task passes on only the newest position of a batch', async () => {
  const locations = [buildLocation({ latitude: 54.5 }), buildLocation({ latitude: 54.7 })];

  const onPosition = await runBackgroundTask({ data: { locations } });

  expect(onPosition.mock.calls).toEqual([[{ lat: 54.7, lon: 39.7, heading: 90 }]]);
});

test('the background task ignores a lost signal', async () => {
  const onPosition = await runBackgroundTask({ error: { message: 'kCLErrorLocationUnknown' } });

  expect(onPosition).not.toHaveBeenCalled();
});
