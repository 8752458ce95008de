import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildTrip, getTimeFromNow } from '../../../../test/fixtures';
import {
  getMapProps,
  pressControl,
  renderFinishedOrder,
  renderOrder,
} from '../../../../test/passenger';
import { emitServerEvent, getRequestBodies, server } from '../../../../test/render';

jest.useFakeTimers();

it("moves the car and updates the arrival time with the driver's position", async () => {
  await renderOrder(buildTrip({ etaMin: 4 }));
  await screen.findByText('Arrives in 4 min');
  const position = { lat: 54.63, lon: 39.74 };

  await emitServerEvent('driver:location', {
    ...position,
    orderId: 'order-1',
    recordedAt: getTimeFromNow(0),
    route: { distanceM: 700, durationS: 120, polyline: '' },
  });

  expect(await screen.findByText('Arrives in 2 min')).toBeOnTheScreen();
  expect(getMapProps().cars).toMatchObject([position]);
});

it('keeps the position from which the car glides in view', async () => {
  await renderOrder(buildTrip());
  await screen.findByText(/Arrives in/);
  const location = { orderId: 'order-1', lon: 39.74, recordedAt: getTimeFromNow(0) };
  await emitServerEvent('driver:location', { ...location, lat: 54.61 });
  await waitFor(() => expect(getMapProps().cars).toMatchObject([{ lat: 54.61 }]));

  await emitServerEvent('driver:location', {
    ...location,
    lat: 54.62,
    recordedAt: getTimeFromNow(4),
  });

  await waitFor(() => expect(getMapProps().cars).toMatchObject([{ lat: 54.62 }]));
  expect(getMapProps().camera).toEqual({
    fit: expect.arrayContaining([expect.objectContaining({ lat: 54.61 })]),
  });
});

it.each([
  [17, 1],
  [4, 0],
])(
  'with a drive of 2 min, a promise of %i min is shown %i times',
  async (etaMin, expectedCount) => {
    await renderOrder(buildTrip({ etaMin }));
    await screen.findByText(/Arrives in/);

    await emitServerEvent('driver:location', {
      lat: 54.63,
      lon: 39.74,
      orderId: 'order-1',
      recordedAt: getTimeFromNow(0),
      route: { distanceM: 700, durationS: 120, polyline: '' },
    });

    await screen.findByText('Arrives in 2 min');
    expect(screen.queryAllByText(/promised to come by \d\d:\d\d/)).toHaveLength(expectedCount);
  },
);

it('shows the waiting timer after the driver has arrived', async () => {
  await renderOrder(buildTrip({ status: 'driver_arrived', arrivedAt: getTimeFromNow(-120) }));

  expect(await screen.findByRole('timer')).toHaveTextContent(/^2:\d\d$/);
});

it("announces the driver's arrival to screen readers", async () => {
  await renderOrder(buildTrip());
  await screen.findByText(/Arrives in/);
  const order = buildTrip({ status: 'driver_arrived', version: 4 });

  await emitServerEvent('order:status', { orderId: order.id, ...order, order });

  await screen.findByText('Driver has arrived');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Driver has arrived');
});

it('calls the driver', async () => {
  const { platform } = await renderOrder(buildTrip());

  await pressControl('Call');

  expect(platform.links.openUrl).toHaveBeenCalledWith('tel:+79000000002');
});

it('shares the route, car and plate', async () => {
  const { platform } = await renderOrder(buildTrip());

  await pressControl('Share ride details');

  expect(platform.shareText).toHaveBeenCalledWith(
    'My Porukam ride: улица Ленина, 5 → улица Есенина, 12.\n' +
      'White Kia Rio, plate А123ВС62. Driver: Сергей.',
  );
});

it('dials 112 from the safety dialog', async () => {
  const { platform } = await renderOrder(buildTrip());

  await pressControl('Safety');
  await pressControl(/Call 112/);

  expect(platform.links.openUrl).toHaveBeenCalledWith('tel:112');
});

it('cancels with the selected reason', async () => {
  const cancelledOrder = buildTrip({ status: 'cancelled', cancelledBy: 'passenger', version: 4 });
  server.onPost('/orders/order-1/cancel').reply(200, cancelledOrder);
  await renderOrder(buildTrip());

  await pressControl('Cancel ride');
  await pressControl('Wrong address', 'radio');
  await pressControl('Yes, cancel');

  expect(getRequestBodies('post', '/orders/order-1/cancel')).toEqual([{ reason: 'wrong_address' }]);
});

it('says that a cancellation waits for the connection', async () => {
  server.onPost('/orders/order-1/cancel').reply(() => new Promise(() => {}));
  const { platform } = await renderOrder(buildTrip());
  await pressControl('Cancel ride');
  await act(async () => platform.device.setConnected(false));

  await pressControl('Yes, cancel');

  expect(screen.getByText('We will cancel as soon as the connection returns.')).toBeOnTheScreen();
});

it('has no cancel button once the trip has started', async () => {
  await renderOrder(buildTrip({ status: 'on_trip' }));

  await screen.findByText('On trip');
  expect(screen.queryByRole('button', { name: 'Cancel ride' })).toBeNull();
});

it('repeats the order without the driver who cancelled', async () => {
  await renderFinishedOrder(buildTrip({ status: 'cancelled', cancelledBy: 'driver' }));

  await pressControl('Find another driver');

  expect(getRequestBodies('post', '/orders')).toMatchObject([
    { offeredPrice: 200, excludedDriverId: 'driver-1' },
  ]);
});
