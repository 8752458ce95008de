import type { ServerEvents } from '@porukam/api';
import { act } from '@testing-library/react-native';

type Listener = (...values: unknown[]) => void;

/** Replaces a socket.io-client socket. Its `simulate` methods play the server and the network. */
export class FakeSocket {
  connected = false;
  /** As in socket.io-client: true while the library itself will reconnect. */
  active = true;
  readonly emit = jest.fn();
  readonly volatile = this;
  readonly connect = jest.fn(() => {
    this.active = true;
    return this;
  });
  private readonly listeners = new Map<string, Listener>();
  private anyListener: Listener | undefined;

  constructor(readonly options: { auth: { token: string }; transports: string[] }) {}

  get disconnected() {
    return !this.connected;
  }

  on(name: string, listener: Listener) {
    this.listeners.set(name, listener);
  }

  onAny(listener: Listener) {
    this.anyListener = listener;
  }

  off() {
    this.listeners.clear();
    return this;
  }

  offAny() {
    this.anyListener = undefined;
    return this;
  }

  disconnect() {
    this.connected = false;
    this.active = false;
    return this;
  }

  simulateConnect() {
    this.connected = true;
    return this.notify('connect');
  }

  simulateTransportLoss() {
    this.connected = false;
    return this.notify('disconnect', 'transport close');
  }

  simulateHandshakeRejection(message: string) {
    this.disconnect();
    return this.notify('connect_error', new Error(message));
  }

  simulateEvent(name: string, payload: unknown) {
    return act(async () => this.anyListener?.(name, payload));
  }

  private notify(name: string, payload?: unknown) {
    return act(async () => this.listeners.get(name)?.(payload));
  }
}

let latestSocket: FakeSocket | undefined;

export function io(_url: string, options: FakeSocket['options']) {
  latestSocket = new FakeSocket(options);
  return latestSocket;
}

export function getSocket() {
  if (!latestSocket) {
    throw new Error('The app has not opened a socket');
  }
  return latestSocket;
}

export function emitServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  payload: ServerEvents[Name],
) {
  return getSocket().simulateEvent(name, payload);
}
