import type { Order } from '@porukam/api';

import { isActiveOrder } from '../lib/order-status';
import { applyTripActions, useTripActionStore } from '../stores/trip-action-store';
import { queryClient, refetchQueries } from './client';
import { queryKeys } from './keys';

/** The order whose status selects the home screen. It stays until `dismissCurrentOrder`. */
export function getCurrentOrder() {
  return queryClient.getQueryData<Order | null>(queryKeys.currentOrder) ?? null;
}

/** Leaves the final screen of a completed, cancelled or expired order. */
export function dismissCurrentOrder() {
  queryClient.setQueryData(queryKeys.currentOrder, null);
}

/** Caches an order from a response or an event, and returns its newest known version. */
export function storeOrder(order: Order): Order {
  const currentOrder = getCurrentOrder();
  const isCurrent = currentOrder?.id === order.id;
  const cachedOrder = isCurrent
    ? currentOrder
    : queryClient.getQueryData<Order>(queryKeys.order(order.id));
  if (cachedOrder && cachedOrder.version > order.version) {
    return cachedOrder;
  }

  queryClient.setQueryData(queryKeys.order(order.id), order);
  // A trip that was completed and dismissed offline is still active on the server.
  const expectedOrder = applyTripActions(order, useTripActionStore.getState().actions);
  if (isCurrent || isActiveOrder(expectedOrder)) {
    queryClient.setQueryData(queryKeys.currentOrder, order);
  }
  if (!isActiveOrder(order) && cachedOrder?.version !== order.version) {
    void refetchQueries(
      queryKeys.history,
      queryKeys.unpaidOrder,
      queryKeys.recentPlaces,
      queryKeys.referrals,
      queryKeys.bonusEntries,
      queryKeys.quotes,
      queryKeys.driverStatistics,
    );
  }
  return order;
}
