import type { CancelReason, Order, OrderStatus, TripStatus } from '@porukam/api';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { ApiError } from '../lib/api-error';
import { isActiveOrder } from '../lib/order-status';
import { deviceStorage } from './device-storage';
import { resetOnSignOut } from './session-store';

export type TripAction = { orderId: string } & (
  { type: 'advance'; status: TripStatus } | { type: 'cancel'; reason?: CancelReason }
);

export type QueuedTripAction = TripAction & { idempotencyKey: string; queuedAt: string };

type TripActionState = {
  /** Actions that the server has not answered, oldest first. */
  actions: QueuedTripAction[];
  /** Why the server last refused an action. */
  lastRefusal?: ApiError;
};

export const useTripActionStore = create<TripActionState>()(
  persist((): TripActionState => ({ actions: [] }), {
    name: 'trip-actions',
    storage: deviceStorage,
    partialize: ({ actions }) => ({ actions }),
    skipHydration: true,
  }),
);

resetOnSignOut(useTripActionStore);

const TRIP_SEQUENCE: OrderStatus[] = [
  'accepted',
  'driver_arriving',
  'driver_arrived',
  'on_trip',
  'completed',
];

/** True when an order in `status` needs `action` no more. */
export function isActionApplied(action: TripAction, status: unknown) {
  return action.type === 'cancel'
    ? status === 'cancelled'
    : TRIP_SEQUENCE.slice(TRIP_SEQUENCE.indexOf(action.status)).some((later) => later === status);
}

const TIMESTAMP_FIELDS = {
  driver_arriving: undefined,
  driver_arrived: 'arrivedAt',
  on_trip: 'startedAt',
  completed: 'finishedAt',
} as const satisfies Record<TripStatus, keyof Order | undefined>;

/**
 * Returns `order` as it will be once the queued status changes reach the server. A queued
 * cancellation is not applied, since the trip may start before it arrives.
 */
export function applyTripActions(order: Order, actions: QueuedTripAction[]): Order {
  return actions.reduce((result, action) => {
    if (action.orderId !== order.id || action.type !== 'advance' || !isActiveOrder(result)) {
      return result;
    }
    if (isActionApplied(action, result.status)) {
      return result;
    }
    const timestampField = TIMESTAMP_FIELDS[action.status];
    return {
      ...result,
      status: action.status,
      ...(timestampField && { [timestampField]: action.queuedAt }),
    };
  }, order);
}
