import type { ClientEvents, Position, ServerEvents } from '@porukam/api';
import { useEffect, useEffectEvent } from 'react';
import { io, type Socket } from 'socket.io-client';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;
const CONNECT_TIMEOUT_MS = 10_000;

type EventName = keyof ServerEvents;
type Listeners<Events> = { [Name in keyof Events]: (payload: Events[Name]) => void };

type SocketOptions = {
  url: string;
  token: string;
  onConnect: () => void;
  onDisconnect: () => void;
  onUnauthorized: () => void;
};

let activeSocket: Socket<Listeners<ServerEvents>, Listeners<ClientEvents>> | undefined;

// Subscriptions are independent of the socket, so a screen may subscribe before it connects.
const subscribers = new Set<(name: EventName, payload: unknown) => void>();

/** Opens the user's socket and keeps it connected until the returned function is called. */
export function openSocket({ url, token, onConnect, onDisconnect, onUnauthorized }: SocketOptions) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let retryDelayMs = MIN_RECONNECT_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // socket.io-client reconnects after a transport failure, but not after the server rejects the
  // handshake or disconnects the socket. `socket.active` is false in those two cases.
  function handleFailure() {
    onDisconnect();
    if (!socket.active) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => socket.connect(), retryDelayMs * (1 + Math.random()));
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    }
  }

  socket.on('connect', () => {
    retryDelayMs = MIN_RECONNECT_DELAY_MS;
    clearTimeout(retryTimer);
    onConnect();
  });
  socket.on('disconnect', handleFailure);
  socket.on('connect_error', (error) =>
    error.message === 'unauthorized' ? onUnauthorized() : handleFailure(),
  );
  socket.onAny((name: EventName, payload: unknown) => {
    subscribers.forEach((notify) => notify(name, payload));
  });
  activeSocket = socket;

  return function closeSocket() {
    clearTimeout(retryTimer);
    socket.offAny().off().disconnect();
    activeSocket = undefined;
  };
}

/** Skips the remaining backoff delay of a disconnected socket. */
export function reconnectSocket() {
  if (activeSocket?.disconnected) {
    activeSocket.disconnect().connect();
  }
}

/** Drops the position while disconnected: a buffer would deliver old positions on reconnection. */
export function sendDriverPing(position: Position) {
  if (activeSocket?.connected) {
    activeSocket.volatile.emit('driver:ping', position);
  }
}

export function subscribeToServerEvent<Name extends EventName>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
) {
  const subscriber = (receivedName: EventName, payload: unknown) => {
    if (receivedName === name) {
      listener(payload as ServerEvents[Name]);
    }
  };
  subscribers.add(subscriber);
  return () => {
    subscribers.delete(subscriber);
  };
}

export function useServerEvent<Name extends EventName>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
) {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => subscribeToServerEvent(name, (payload) => handleEvent(payload)), [name]);
}
