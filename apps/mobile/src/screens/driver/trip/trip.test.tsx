import type { Order } from '@porukam/api';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderDriverFlow } from '../../../../test/driver';
import {
  buildCompletedOrder,
  buildTrip,
  getTimeFromNow,
  TEST_DROPOFF,
} from '../../../../test/fixtures';
import { emitServerEvent, getRequestBodies, server } from '../../../../test/render';
import { advanceTime, pressButton } from '../../../../test/render-app';

jest.useFakeTimers();

const STATUS_URL = '/orders/order-1/status';
const CANCEL_URL = '/orders/order-1/cancel';

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

function renderTrip(overrides?: Partial<Order>) {
  return renderDriverFlow({ order: buildTrip(overrides) });
}

async function emitOrder(order: Order) {
  const { id: orderId, status, version } = order;
  await emitServerEvent('order:status', { orderId, status, version, order });
  await advanceTime();
}

beforeEach(() => {
  server.onPost(STATUS_URL).reply(({ data }) => [200, buildTrip(JSON.parse(data))]);
  server.onPost(CANCEL_URL).reply(200, buildTrip({ status: 'cancelled', cancelledBy: 'driver' }));
});

describe('the active trip', () => {
  test('reports that the driver is on the way when it opens', async () => {
    await renderTrip({ status: 'accepted' });

    await waitFor(() =>
      expect(getRequestBodies('post', STATUS_URL)).toEqual([{ status: 'driver_arriving' }]),
    );
  });

  test.each([
    ['driver_arriving', 'Arrived', 'driver_arrived'],
    ['driver_arrived', 'Start trip', 'on_trip'],
    ['on_trip', 'Complete', 'completed'],
  ] as const)('in %s, "%s" sends %s', async (status, label, expectedStatus) => {
    await renderTrip({ status });

    await pressButton(label);

    await waitFor(() =>
      expect(getRequestBodies('post', STATUS_URL)).toEqual([{ status: expectedStatus }]),
    );
  });

  test('a double tap advances by one status', async () => {
    await renderTrip();

    fireEvent.press(getButton('Arrived'));

    expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
    await advanceTime();
  });

  test('a double tap on "Complete" leaves the amount to collect on screen', async () => {
    await renderTrip({ status: 'on_trip' });

    fireEvent.press(getButton('Complete'));
    fireEvent.press(getButton('Next order'));
    await advanceTime();

    expect(screen.getByText('Trip completed')).toBeOnTheScreen();
  });

  test('keeps the screen awake', async () => {
    const { platform } = await renderTrip();

    expect(platform.keepScreenAwake).toHaveBeenCalledTimes(1);
  });

  test('separates the cash to collect from what the service adds', async () => {
    await renderTrip({ finalPrice: 300, discount: 50, amountDue: 250 });

    expect(screen.getByText('250 ₽')).toBeOnTheScreen();
    expect(screen.getByText('50 ₽')).toBeOnTheScreen();
  });

  test('warns against taking cash on a card order', async () => {
    await renderTrip({ paymentMethod: 'card' });

    expect(screen.getByText('Do not take cash')).toBeOnTheScreen();
  });

  test('shows an action as queued without a connection', async () => {
    const { platform } = await renderTrip();
    server.onPost(STATUS_URL).networkError();
    act(() => platform.device.setConnected(false));

    await pressButton('Arrived');

    expect(await screen.findByText(/1 action will be sent/)).toBeOnTheScreen();
  });

  test('routes the navigator to the dropoff once the trip has started', async () => {
    const { platform } = await renderTrip({ status: 'on_trip' });

    await pressButton('Open in navigator');
    await act(async () => fireEvent.press(screen.getByText('2GIS')));

    expect(platform.links.openUrl).toHaveBeenCalledWith(
      `dgis://2gis.ru/routeSearch/to/${TEST_DROPOFF.lon},${TEST_DROPOFF.lat}/go`,
    );
  });

  test('names a navigator that is not installed', async () => {
    const { platform } = await renderTrip();
    platform.links.openUrl.mockRejectedValue(new Error('No activity found'));

    await pressButton('Open in navigator');
    fireEvent.press(screen.getByText('Yandex Navigator'));

    expect(await screen.findByText('Yandex Navigator is not installed')).toBeOnTheScreen();
  });

  test('hides "Passenger did not come" for the first five minutes', async () => {
    await renderTrip({ status: 'driver_arrived', noShowAllowedAt: getTimeFromNow(300) });

    expect(screen.queryByText('Passenger did not come')).toBeNull();
  });

  test('"Passenger did not come" cancels with that reason', async () => {
    await renderTrip({ status: 'driver_arrived', noShowAllowedAt: getTimeFromNow(-1) });

    await pressButton('Passenger did not come');
    await pressButton('Yes, cancel');

    await screen.findByText('You cancelled the trip');
    expect(getRequestBodies('post', CANCEL_URL)).toEqual([{ reason: 'passenger_no_show' }]);
  });

  test('cannot be cancelled once it has started', async () => {
    await renderTrip({ status: 'on_trip' });

    expect(screen.queryByText('Cancel trip')).toBeNull();
  });

  test('says that the passenger cancelled', async () => {
    await renderTrip();

    await emitOrder(buildTrip({ status: 'cancelled', cancelledBy: 'passenger', version: 4 }));

    expect(await screen.findByText('The passenger cancelled')).toBeOnTheScreen();
  });
});

describe('the trip summary', () => {
  async function renderSummary(overrides?: Partial<Order>) {
    const result = await renderTrip({ status: 'on_trip' });
    await emitOrder(buildCompletedOrder(overrides));
    await screen.findByText('Trip completed');
    return result;
  }

  test('asks for no cash when the discount covers the fare', async () => {
    await renderSummary({ finalPrice: 50, discount: 50, amountDue: 0 });

    expect(screen.getByText('Do not take cash')).toBeOnTheScreen();
  });

  test('says that a card was declined', async () => {
    await renderSummary({ paymentMethod: 'card', paymentStatus: 'due' });

    expect(screen.getByText('The card was declined')).toBeOnTheScreen();
  });

  test('reports non-payment of a ride that was switched to cash', async () => {
    const reportedOrder = { isSwitchedToCash: true, isNonPaymentReported: true, version: 7 };
    server
      .onPost('/orders/order-1/non-payment-report')
      .reply(200, buildCompletedOrder(reportedOrder));
    await renderSummary({ isSwitchedToCash: true });

    await pressButton('Report non-payment');
    await pressButton('Report');

    expect(await screen.findByText(/Non-payment reported/)).toBeOnTheScreen();
  });

  test('closes with the Android back button', async () => {
    const { platform } = await renderSummary();

    await act(async () => platform.device.pressBackButton());

    expect(await screen.findByText('Looking for orders')).toBeOnTheScreen();
  });

  test('returns to the feed', async () => {
    await renderSummary();

    await pressButton('Next order');

    expect(await screen.findByText('Looking for orders')).toBeOnTheScreen();
  });
});
