import { getSocket } from '../../test/fake-socket';
import { openSocket, reconnectSocket, sendDriverPing } from './socket';

jest.useFakeTimers();

const POSITION = { lat: 54.6, lon: 39.7 };
const callbacks = { onConnect: jest.fn(), onDisconnect: jest.fn(), onUnauthorized: jest.fn() };
let closeSocket: () => void;

beforeEach(() => {
  closeSocket = openSocket({ url: 'http://api.test', token: 'token-1', ...callbacks });
});

afterEach(() => closeSocket());

test('the socket authenticates with the token over the WebSocket transport', () => {
  expect(getSocket().options).toMatchObject({
    auth: { token: 'token-1' },
    transports: ['websocket'],
  });
});

test('a handshake that fails on a database timeout is retried', async () => {
  await getSocket().simulateHandshakeRejection('service_unavailable');
  jest.advanceTimersByTime(1_000);

  expect(getSocket().connect).toHaveBeenCalledTimes(1);
  expect(callbacks.onUnauthorized).not.toHaveBeenCalled();
});

test('the delay between rejected handshakes grows', async () => {
  for (let attempt = 0; attempt < 3; attempt++) {
    await getSocket().simulateHandshakeRejection('service_unavailable');
    jest.runOnlyPendingTimers();
  }

  await getSocket().simulateHandshakeRejection('service_unavailable');
  jest.advanceTimersByTime(3_999);

  expect(getSocket().connect).toHaveBeenCalledTimes(3);
});

test('an unauthorized handshake is reported and not retried', async () => {
  await getSocket().simulateHandshakeRejection('unauthorized');
  jest.runOnlyPendingTimers();

  expect(callbacks.onUnauthorized).toHaveBeenCalledTimes(1);
  expect(getSocket().connect).not.toHaveBeenCalled();
});

test('a closed socket does not reconnect', async () => {
  await getSocket().simulateHandshakeRejection('service_unavailable');

  closeSocket();
  jest.runOnlyPendingTimers();

  expect(getSocket().connect).not.toHaveBeenCalled();
});

test('reconnectSocket skips the backoff delay', async () => {
  await getSocket().simulateTransportLoss();

  reconnectSocket();

  expect(getSocket().connect).toHaveBeenCalledTimes(1);
});

test('positions from a period offline are not sent after the reconnection', async () => {
  await getSocket().simulateTransportLoss();
  sendDriverPing({ lat: 1, lon: 1 });

  await getSocket().simulateConnect();
  sendDriverPing(POSITION);

  expect(getSocket().emit.mock.calls).toEqual([['driver:ping', POSITION]]);
});
