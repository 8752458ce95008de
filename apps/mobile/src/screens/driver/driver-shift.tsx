import type { Position } from '@porukam/api';
import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { isActiveOrder } from '../../lib/order-status';
import { sendDriverPing, useServerEvent } from '../../lib/socket';
import { useIsForeground, useLocationPermission, usePlatform } from '../../platform';
import { useDriverProfile, useSetPresence } from '../../queries/driver';
import { useCurrentOrder } from '../../queries/orders';
import { describeNewOrder, describeShift } from './shift/notification-texts';

export const PING_INTERVAL_MS = 4000;

/** The watch restarts in the foreground, so no position from before a background period is sent. */
function usePositionPings(isEnabled: boolean) {
  const { location } = usePlatform();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isEnabled || !isForeground) return undefined;
    let position: Position | undefined;
    const stopWatching = location.watchPosition((nextPosition) => {
      position = nextPosition;
    });
    const timer = setInterval(() => {
      if (position) sendDriverPing(position);
    }, PING_INTERVAL_MS);
    return () => {
      stopWatching();
      clearInterval(timer);
    };
  }, [isEnabled, isForeground, location]);
}

function useBackgroundUpdates(isEnabled: boolean) {
  const { location, crashReporter } = usePlatform();

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isStarted = false;
    // Android refuses to start a location service from the background.
    function startInForeground() {
      if (isStarted || AppState.currentState !== 'active') return;
      isStarted = true;
      location.startBackgroundUpdates(describeShift()).catch((error: unknown) => {
        isStarted = false;
        crashReporter.captureError(error);
      });
    }
    startInForeground();
    const subscription = AppState.addEventListener('change', startInForeground);
    return () => {
      subscription.remove();
      location.stopBackgroundUpdates().catch(crashReporter.captureError);
    };
  }, [isEnabled, location, crashReporter]);
}

function ActiveShift({ isOnline }: { isOnline: boolean }) {
  const { notifications, playHaptic } = usePlatform();
  const { permission } = useLocationPermission();
  const { mutate: setPresence } = useSetPresence();
  usePositionPings(permission === 'granted');
  useBackgroundUpdates(permission === 'granted');

  const isPermissionRevoked = permission !== undefined && permission !== 'granted';
  useEffect(() => {
    if (isOnline && isPermissionRevoked) setPresence({ online: false });
  }, [isOnline, isPermissionRevoked, setPresence]);

  useServerEvent('order:new', (item) => {
    const notification = describeNewOrder(item);
    if (AppState.currentState === 'active') {
      playHaptic('success');
      AccessibilityInfo.announceForAccessibility(`${notification.title}. ${notification.body}`);
    } else {
      void notifications.show(notification);
    }
  });

  return null;
}

/** Reports the driver's position and announces orders. Mounted above every screen. */
export function DriverShift() {
  const isOnline = useDriverProfile().data?.online ?? false;
  const order = useCurrentOrder();
  // A driver who was suspended during a trip is offline, and still finishes the trip.
  const hasTrip = order !== null && isActiveOrder(order);
  return isOnline || hasTrip ? <ActiveShift isOnline={isOnline} /> : null;
}
