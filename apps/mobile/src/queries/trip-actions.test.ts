import type { TripStatus } from '@porukam/api';

import { buildErrorBody, buildTrip } from '../../test/fixtures';
import {
  failAllRequests,
  getRequestBodies,
  getRequests,
  restoreDefaultRoutes,
  server,
  signIn,
} from '../../test/render';
import { applyTripActions, useTripActionStore } from '../stores/trip-action-store';
import { submitTripAction } from './trip-actions';

jest.useFakeTimers();

const STATUS_URL = '/orders/order-1/status';
const RETRY_DURATION_MS = 10_000;

function submitStatus(status: TripStatus) {
  submitTripAction({ orderId: 'order-1', type: 'advance', status });
}

function getQueue() {
  return useTripActionStore.getState().actions;
}

beforeEach(() => signIn());

// A request in flight would keep the queue busy for the next test.
afterEach(() => jest.advanceTimersByTimeAsync(RETRY_DURATION_MS));

test('a double tap sends one request', async () => {
  server.onPost(STATUS_URL).reply(200, buildTrip());

  submitStatus('driver_arrived');
  submitStatus('driver_arrived');
  await jest.advanceTimersByTimeAsync(0);

  expect(getRequests('post', STATUS_URL)).toHaveLength(1);
});

test('an action keeps its idempotency key across three minutes offline', async () => {
  failAllRequests();
  submitStatus('driver_arrived');
  await jest.advanceTimersByTimeAsync(180_000);

  restoreDefaultRoutes();
  server.onPost(STATUS_URL).reply(200, buildTrip());
  await jest.advanceTimersByTimeAsync(RETRY_DURATION_MS);

  const keys = getRequests('post', STATUS_URL).map(({ headers }) => headers?.['Idempotency-Key']);
  expect(new Set(keys)).toEqual(new Set(['id-1']));
  expect(getQueue()).toEqual([]);
});

test('a server error keeps the action queued', async () => {
  server.onPost(STATUS_URL).reply(500, buildErrorBody('internal_error'));

  submitStatus('completed');
  await jest.advanceTimersByTimeAsync(0);

  expect(getQueue()).toHaveLength(1);
  server.onPost(STATUS_URL).reply(200, buildTrip());
});

test('a refusal drops the later actions of the order', async () => {
  server.onPost(STATUS_URL).reply(409, buildErrorBody('invalid_transition'));

  submitStatus('on_trip');
  submitStatus('completed');
  await jest.advanceTimersByTimeAsync(0);

  expect(getRequestBodies('post', STATUS_URL)).toEqual([{ status: 'on_trip' }]);
  expect(getQueue()).toEqual([]);
});

test('a status that the server already has does not drop the later actions', async () => {
  const refusal = buildErrorBody('invalid_transition', { status: 'driver_arriving' });
  server.onPost(STATUS_URL).replyOnce(409, refusal).onPost(STATUS_URL).replyOnce(200, buildTrip());

  submitStatus('driver_arriving');
  submitStatus('driver_arrived');
  await jest.advanceTimersByTimeAsync(0);

  expect(getRequestBodies('post', STATUS_URL)).toContainEqual({ status: 'driver_arrived' });
  expect(useTripActionStore.getState().lastRefusal).toBeUndefined();
});

describe('applyTripActions', () => {
  const queued = { orderId: 'order-1', idempotencyKey: 'key', queuedAt: '2026-01-05T09:00:00Z' };

  test('shows a queued status with its time', () => {
    const order = applyTripActions(buildTrip(), [
      { ...queued, type: 'advance', status: 'driver_arrived' },
    ]);

    expect(order).toMatchObject({ status: 'driver_arrived', arrivedAt: queued.queuedAt });
  });

  test.each(['cancelled', 'completed'] as const)('keeps the status %s of the server', (status) => {
    const order = applyTripActions(buildTrip({ status }), [
      { ...queued, type: 'advance', status: 'on_trip' },
    ]);

    expect(order.status).toBe(status);
  });

  test('does not show a queued cancellation as done', () => {
    expect(applyTripActions(buildTrip(), [{ ...queued, type: 'cancel' }]).status).toBe(
      'driver_arriving',
    );
  });
});
