import type { Position } from '@porukam/api';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionStatus } from './platform';
import { usePlatform } from './platform-context';

/**
 * `permission` is undefined until it has been read. It is read again on every return to the
 * foreground, since the user may have changed it in the system settings.
 */
export function useLocationPermission() {
  const { location } = usePlatform();
  const [permission, setPermission] = useState<PermissionStatus>();

  useEffect(() => {
    const readPermission = () => void location.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') readPermission();
    });
    return () => subscription.remove();
  }, [location]);

  const requestPermission = useCallback(async () => {
    const status = await location.requestPermission();
    setPermission(status);
    return status;
  }, [location]);

  return { permission, requestPermission };
}

/** Re-renders the caller with every position. Pass `isEnabled` only with location permission. */
export function useDevicePosition(isEnabled: boolean): Position | undefined {
  const { location } = usePlatform();
  const [position, setPosition] = useState<Position>();

  useEffect(() => {
    return isEnabled ? location.watchPosition(setPosition) : undefined;
  }, [isEnabled, location]);

  return isEnabled ? position : undefined;
}
