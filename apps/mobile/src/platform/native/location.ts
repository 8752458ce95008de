import type { Position } from '@porukam/api';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { lightColors } from '../../theme';
import type { LocationService } from '../platform';
import { crashReporter } from './crash-reporter';

const TASK_NAME = 'driver-position';
const UPDATE_INTERVAL_MS = 4000;
const WATCH_DISTANCE_M = 5;
const MAX_CACHED_POSITION_AGE_MS = 15_000;
const MIN_HEADING_SPEED_M_PER_S = 1;

function convertToPosition({ coords }: Location.LocationObject): Position {
  const { latitude: lat, longitude: lon, heading, speed } = coords;
  // A stationary device reports a heading of 0 on Android and -1 on iOS.
  const hasHeading = heading !== null && heading >= 0 && (speed ?? 0) >= MIN_HEADING_SPEED_M_PER_S;
  return hasHeading ? { lat, lon, heading } : { lat, lon };
}

/** Must be called at module scope of the entry point: the system runs the task with no UI. */
export function defineBackgroundLocationTask(onPosition: (position: Position) => Promise<void>) {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    TASK_NAME,
    async ({ data, error }) => {
      // iOS reports a lost signal as an error, and resumes by itself.
      if (error) return;
      // A batch holds the positions of a pause, oldest first. Only the newest is still true.
      const newestLocation = data.locations.at(-1);
      if (newestLocation) await onPosition(convertToPosition(newestLocation));
    },
  );
}

export const location: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,

  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  async getCurrentPosition() {
    const cached = await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS });
    return convertToPosition(
      cached ?? (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
    );
  },

  watchPosition(listener) {
    const subscription = Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: UPDATE_INTERVAL_MS,
        distanceInterval: WATCH_DISTANCE_M,
        // If the user declined Android's dialog, the watch would not start once GPS is turned on.
        mayShowUserSettingsDialog: false,
      },
      (update) => listener(convertToPosition(update)),
    ).catch(crashReporter.captureError);
    return () => void subscription.then((started) => started?.remove());
  },

  startBackgroundUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: UPDATE_INTERVAL_MS,
      // A parked driver must keep reporting, or the server stops sending orders after 60 s.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.AutomotiveNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: lightColors.primary,
        killServiceOnDestroy: true,
      },
    }),

  async stopBackgroundUpdates() {
    if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
