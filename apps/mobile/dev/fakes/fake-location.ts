import type { Position } from '@porukam/api';

import type { LocationService } from '../../src/platform';
import { isLocationDenied } from './gps-settings';
import { getSimulatedPosition } from './simulated-gps';

const UPDATE_INTERVAL_MS = 1000;

/** Uses the browser's position only when it is already granted, as it is in end-to-end tests. */
async function getCurrentPosition(): Promise<Position> {
  if (isLocationDenied()) throw new Error('Location permission is denied');
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state !== 'granted') return getSimulatedPosition();

  const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { maximumAge: UPDATE_INTERVAL_MS }),
  );
  return { lat: coords.latitude, lon: coords.longitude };
}

function pollPosition(listener: (position: Position) => void) {
  let isActive = true;
  const readPosition = () =>
    getCurrentPosition().then(
      (position) => isActive && listener(position),
      (error: unknown) => console.warn('The preview has no position', error),
    );
  void readPosition();
  const timer = setInterval(readPosition, UPDATE_INTERVAL_MS);
  return () => {
    isActive = false;
    clearInterval(timer);
  };
}

/** `onBackgroundPosition` stands for the phone's background task. */
export function createFakeLocation(
  onBackgroundPosition: (position: Position) => Promise<void>,
): LocationService {
  let stopPolling: (() => void) | undefined;
  const getPermission = async () => (isLocationDenied() ? 'denied' : 'granted');

  return {
    getPermission,
    requestPermission: getPermission,
    getCurrentPosition,
    watchPosition(listener) {
      let previous: Position | undefined;
      return pollPosition((position) => {
        if (position.lat !== previous?.lat || position.lon !== previous.lon) listener(position);
        previous = position;
      });
    },
    async startBackgroundUpdates() {
      stopPolling?.();
      stopPolling = pollPosition((position) => void onBackgroundPosition(position));
    },
    async stopBackgroundUpdates() {
      stopPolling?.();
    },
  };
}
