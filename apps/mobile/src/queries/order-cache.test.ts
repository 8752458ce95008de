import { buildCompletedOrder, buildOrder, buildTrip } from '../../test/fixtures';
import { signIn } from '../../test/render';
import { useTripActionStore } from '../stores/trip-action-store';
import { dismissCurrentOrder, getCurrentOrder, storeOrder } from './order-cache';

beforeEach(() => signIn());

test('an older version of the order is ignored', () => {
  storeOrder(buildTrip({ status: 'on_trip', version: 5 }));

  storeOrder(buildTrip({ status: 'driver_arrived', version: 4 }));

  expect(getCurrentOrder()?.status).toBe('on_trip');
});

test('the followed order stays current in its final status', () => {
  storeOrder(buildOrder());

  storeOrder(buildOrder({ status: 'expired', version: 2 }));

  expect(getCurrentOrder()?.status).toBe('expired');
});

test('a change of a past order does not replace the current one', () => {
  storeOrder(buildOrder({ id: 'order-2' }));

  storeOrder(buildCompletedOrder({ id: 'order-1' }));

  expect(getCurrentOrder()?.id).toBe('order-2');
});

test('a late event does not bring a dismissed order back', () => {
  storeOrder(buildTrip());
  storeOrder(buildCompletedOrder());
  dismissCurrentOrder();

  storeOrder(buildTrip({ status: 'on_trip', version: 5 }));

  expect(getCurrentOrder()).toBeNull();
});

test('a trip that was completed and dismissed offline does not come back', () => {
  useTripActionStore.setState({
    actions: [
      {
        orderId: 'order-1',
        type: 'advance',
        status: 'completed',
        idempotencyKey: 'key',
        queuedAt: '',
      },
    ],
  });

  storeOrder(buildTrip({ status: 'on_trip' }));

  expect(getCurrentOrder()).toBeNull();
});
