import type { Order } from '@porukam/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';

import { createFakePlatform } from '../test/fake-platform';
import {
  buildCompletedOrder,
  buildDriverProfile,
  buildErrorBody,
  buildFeedItem,
  buildOffer,
  buildOrder,
  buildTrip,
  buildUser,
  getTimeFromNow,
  TEST_DROPOFF,
} from '../test/fixtures';
import {
  emitServerEvent,
  failAllRequests,
  getRequestBodies,
  getSocket,
  restoreDefaultRoutes,
  server,
} from '../test/render';
import {
  advanceTime,
  openMenuItem,
  pressButton,
  renderApp,
  restartApp,
  changeAppState,
} from '../test/render-app';

jest.useFakeTimers();

const PASSENGER = buildUser();
const DRIVER = buildUser({ id: 'driver-1', role: 'driver' });
const STATUS_URL = '/orders/order-1/status';

function serveActiveOrder(order: Order) {
  server.onGet('/orders/current').reply(200, order);
}

function serveFinishedOrder(order: Order) {
  server.onGet('/orders/current').reply(204);
  server.onGet('/orders/order-1').reply(200, order);
}

function renderDriverApp() {
  server.onGet('/driver/profile').reply(200, buildDriverProfile({ online: true }));
  return renderApp({ user: DRIVER });
}

describe('the "No connection" banner', () => {
  test('shows without a network', async () => {
    await renderApp({ user: PASSENGER, platform: createFakePlatform({ isConnected: false }) });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('adds its height to the offset of the keyboard', async () => {
    await renderApp({ platform: createFakePlatform({ isConnected: false }) });
    const layout = { x: 0, y: 85, width: 390, height: 759 };

    fireEvent(screen.getByTestId('below-banner'), 'layout', { nativeEvent: { layout } });

    expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset).toBe(85);
  });

  test('shows from a socket drop until the reconnection', async () => {
    await renderApp({ user: PASSENGER });

    await getSocket().simulateTransportLoss();
    expect(screen.getByText('No connection')).toBeOnTheScreen();

    await getSocket().simulateConnect();
    expect(screen.queryByText('No connection')).not.toBeOnTheScreen();
  });
});

describe('passenger', () => {
  test('a reconnection during a trip fetches the missed status and position', async () => {
    serveActiveOrder(buildTrip());
    await renderApp({ user: PASSENGER });
    await getSocket().simulateTransportLoss();
    const position = { lat: 54.625, lon: 39.75 };
    serveActiveOrder(buildTrip({ status: 'on_trip', version: 5 }));
    server
      .onGet('/orders/order-1/driver-location')
      .reply(200, { ...position, orderId: 'order-1', recordedAt: getTimeFromNow(0) });

    await getSocket().simulateConnect();
    await advanceTime();

    expect(screen.getByText('On trip')).toBeOnTheScreen();
    expect(screen.getByTestId('map')).toHaveProp('cars', [expect.objectContaining(position)]);
  });

  test('an offer that arrived while the phone was locked shows on return', async () => {
    serveActiveOrder(buildOrder());
    server.onGet('/orders/order-1/offers').reply(200, { items: [] });
    await renderApp({ user: PASSENGER });
    await changeAppState('background');
    server.onGet('/orders/order-1/offers').reply(200, { items: [buildOffer()] });
    jest.setSystemTime(Date.now() + 120_000);

    await changeAppState('active');

    expect(screen.getByText('Accept 260 ₽')).toBeOnTheScreen();
  });

  test("the countdown follows the server's clock when the phone's is an hour behind", async () => {
    const serverTime = getTimeFromNow(3600);
    const order = buildOrder({ expiresAt: getTimeFromNow(3600 + 150) });
    server.onGet('/orders/current').reply(200, order, { 'x-server-time': serverTime });

    await renderApp({ user: PASSENGER });

    expect(screen.getByText(/^2:[23]\d$/)).toBeOnTheScreen();
  });

  test('a start with no network during a ride shows the cached ride', async () => {
    serveActiveOrder(buildTrip({ status: 'on_trip' }));
    const platform = await renderApp({ user: PASSENGER });
    failAllRequests();
    await changeAppState('active');

    await restartApp(platform);

    expect(screen.getByText('On trip')).toBeOnTheScreen();
  });

  test('a start with no network shows the cached recent places and history', async () => {
    server
      .onGet('/places/recent')
      .reply(200, { items: [{ place: { ...TEST_DROPOFF, label: 'Кремль' } }] });
    server.onGet('/orders').reply(200, { items: [buildCompletedOrder()] });
    const platform = await renderApp({ user: PASSENGER });
    failAllRequests();

    await restartApp(platform);
    expect(screen.getByText('Кремль')).toBeOnTheScreen();

    await openMenuItem('Ride history');
    expect(screen.getByText('260 ₽')).toBeOnTheScreen();
  });

  test('an order that expired while the app was closed shows its final screen', async () => {
    serveActiveOrder(buildOrder());
    const platform = await renderApp({ user: PASSENGER });
    serveFinishedOrder(buildOrder({ status: 'expired', version: 2 }));

    await restartApp(platform);

    expect(screen.getByText('No driver agreed on 200 ₽')).toBeOnTheScreen();
  });

  test('a dismissed final screen stays dismissed after a restart', async () => {
    serveActiveOrder(buildOrder());
    const platform = await renderApp({ user: PASSENGER });
    serveFinishedOrder(buildOrder({ status: 'expired', version: 2 }));
    await changeAppState('active');

    await pressButton('Back to map');
    await restartApp(platform);

    expect(screen.getByText('Where to?')).toBeOnTheScreen();
  });
});

test('a position update does not write to the device', async () => {
  serveActiveOrder(buildTrip());
  await renderApp({ user: PASSENGER });
  jest.mocked(AsyncStorage.setItem).mockClear();

  await emitServerEvent('driver:location', {
    ...TEST_DROPOFF,
    orderId: 'order-1',
    recordedAt: getTimeFromNow(0),
  });
  await advanceTime();

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

describe('driver', () => {
  test('actions queued offline are sent once, in order, after a restart', async () => {
    serveActiveOrder(buildTrip());
    const platform = await renderDriverApp();
    failAllRequests();
    await pressButton('Arrived');
    await pressButton('Start trip');
    await restartApp(platform);
    expect(screen.getByRole('button', { name: 'Complete' })).toBeOnTheScreen();
    restoreDefaultRoutes();
    server.resetHistory();
    server.onPost(STATUS_URL).reply(({ data }) => [200, buildTrip(JSON.parse(data))]);

    await getSocket().simulateConnect();
    await advanceTime(10_000);

    expect(getRequestBodies('post', STATUS_URL)).toEqual([
      { status: 'driver_arrived' },
      { status: 'on_trip' },
    ]);
  });

  test('a queued "Start trip" that arrives after a cancellation is explained', async () => {
    serveActiveOrder(buildTrip({ status: 'driver_arrived', arrivedAt: getTimeFromNow(0) }));
    const { device } = await renderDriverApp();
    failAllRequests();
    act(() => device.setConnected(false));
    await pressButton('Start trip');
    restoreDefaultRoutes();
    serveFinishedOrder(buildTrip({ status: 'cancelled', cancelledBy: 'passenger', version: 9 }));
    server
      .onPost(STATUS_URL)
      .reply(409, buildErrorBody('invalid_transition', { status: 'cancelled' }));

    act(() => device.setConnected(true));
    await advanceTime();

    expect(screen.getByText('The passenger cancelled')).toBeOnTheScreen();
    expect(
      screen.getByText('The ride was cancelled before your last action arrived.'),
    ).toBeOnTheScreen();
  });

  test('an order that arrives on another screen is in the feed on return', async () => {
    await renderDriverApp();
    await openMenuItem('Ride history');

    await emitServerEvent('order:new', buildFeedItem({ offeredPrice: 345 }));
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Accept/ })).toBeOnTheScreen();
  });

  test('an accepted offer opens the trip from any screen', async () => {
    await renderDriverApp();
    await openMenuItem('Ride history');
    const order = buildTrip();

    await emitServerEvent('order:status', {
      orderId: order.id,
      status: order.status,
      version: order.version,
      order,
    });
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Arrived' })).toBeOnTheScreen();
  });
});
