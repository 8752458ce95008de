import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { openSocket, reconnectSocket } from '../lib/socket';
import { usePlatform } from '../platform';
import { useConnectionStore } from '../stores/connection-store';
import { useSessionStore } from '../stores/session-store';
import { refetchAllQueries } from './client';
import { subscribeCacheToServerEvents } from './server-events';
import { endSession } from './session';
import { sendQueuedTripActions } from './trip-actions';

function synchronize() {
  void sendQueuedTripActions();
  void refetchAllQueries();
}

function resumeConnection() {
  reconnectSocket();
  synchronize();
}

/** Follows the device's network and foreground state. Mounted once, signed in or not. */
export function useDeviceConnection() {
  const platform = usePlatform();

  useEffect(
    () =>
      platform.subscribeToNetwork((hasNetwork) => {
        const hadNetwork = useConnectionStore.getState().hasNetwork;
        useConnectionStore.setState({ hasNetwork });
        if (hasNetwork && !hadNetwork) {
          resumeConnection();
        }
      }),
    [platform],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      // Pauses polling in the background.
      focusManager.setFocused(state === 'active');
      if (state === 'active') {
        resumeConnection();
      }
    });
    return () => subscription.remove();
  }, []);
}

/** Keeps the signed-in user's socket open and the cache in step with the server. */
export function useServerConnection() {
  const platform = usePlatform();
  const token = useSessionStore((state) => state.token);

  useEffect(() => {
    if (!token) {
      return;
    }
    const unsubscribeCache = subscribeCacheToServerEvents();
    const closeSocket = openSocket({
      url: platform.apiUrl,
      token,
      onConnect: () => {
        useConnectionStore.setState({ isSocketDown: false });
        synchronize();
      },
      onDisconnect: () => useConnectionStore.setState({ isSocketDown: true }),
      onUnauthorized: () => void endSession(platform),
    });
    void sendQueuedTripActions();
    return () => {
      unsubscribeCache();
      closeSocket();
      useConnectionStore.setState({ isSocketDown: false });
    };
  }, [platform, token]);
}
