import type {
  CancelRequest,
  Order,
  OrderPage,
  Place,
  PriceRequest,
  RatingRequest,
} from '@porukam/api';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { api, type Point } from '../lib/api';
import { hasErrorCode } from '../lib/api-error';
import { applyTripActions, useTripActionStore } from '../stores/trip-action-store';
import { queryClient, refetchQueries } from './client';
import { queryKeys } from './keys';
import { dismissCurrentOrder, getCurrentOrder, storeOrder } from './order-cache';
import { PAGINATION_OPTIONS } from './pagination';
import { extractPlace, extractPoint } from './places';

export { dismissCurrentOrder };

const NEARBY_DRIVERS_INTERVAL_MS = 4_000;

/** `/orders/current` omits a finished order, so the followed order is then fetched by its id. */
async function fetchCurrentOrder() {
  const activeOrder = await api.orders.getCurrent();
  const followedOrder = getCurrentOrder();
  try {
    const order = activeOrder ?? (followedOrder && (await api.orders.get(followedOrder.id)));
    if (order) {
      storeOrder(order);
    }
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
    dismissCurrentOrder();
  }
  return getCurrentOrder();
}

export function useCurrentOrder(): Order | null {
  const { data: order } = useQuery({
    queryKey: queryKeys.currentOrder,
    queryFn: fetchCurrentOrder,
  });
  const actions = useTripActionStore((state) => state.actions);
  return useMemo(() => (order ? applyTripActions(order, actions) : null), [order, actions]);
}

export function useHistory() {
  return useInfiniteQuery({
    queryKey: queryKeys.history,
    queryFn: ({ pageParam }) => api.orders.list(pageParam),
    ...PAGINATION_OPTIONS,
    select: (data) => data.pages.flatMap((page) => page.items),
  });
}

/** Starts from the history's copy of the order, which is available offline. */
export function useOrder(orderId: string) {
  return useQuery({
    queryKey: queryKeys.order(orderId),
    queryFn: async () => storeOrder(await api.orders.get(orderId)),
    initialData: () =>
      queryClient
        .getQueryData<InfiniteData<OrderPage>>(queryKeys.history)
        ?.pages.flatMap((page) => page.items)
        .find((order) => order.id === orderId),
    staleTime: 0,
  });
}

export function useQuote(pickup: Place | undefined, dropoff: Place | undefined) {
  const request = pickup &&
    dropoff && { pickup: extractPlace(pickup), dropoff: extractPlace(dropoff) };
  return useQuery({
    queryKey: queryKeys.quote(request),
    queryFn: request ? () => api.orders.createQuote(request) : skipToken,
  });
}

export function useNearbyDrivers(center: Point | undefined) {
  const point = center && extractPoint(center);
  return useQuery({
    queryKey: queryKeys.nearbyDrivers(point),
    queryFn: point ? () => api.orders.listNearbyDrivers(point) : skipToken,
    refetchInterval: NEARBY_DRIVERS_INTERVAL_MS,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

/** Fetched once, then updated by `driver:location` events. */
export function useDriverLocation(orderId: string) {
  return useQuery({
    queryKey: queryKeys.driverLocation(orderId),
    queryFn: () => api.orders.getDriverLocation(orderId),
  });
}

/** A refusal means that the cached state is outdated, and after a timeout the outcome is unknown. */
export function useOrderMutation<Variables>(mutationFn: (variables: Variables) => Promise<Order>) {
  return useMutation({
    mutationFn,
    onSuccess: (order) => void storeOrder(order),
    onError: () =>
      void refetchQueries(queryKeys.currentOrder, queryKeys.unpaidOrder, queryKeys.allOffers),
  });
}

export function useCreateOrder() {
  return useOrderMutation(api.orders.create);
}

export function useRaisePrice() {
  return useOrderMutation(({ orderId, ...request }: PriceRequest & { orderId: string }) =>
    api.orders.raisePrice(orderId, request),
  );
}

/** Cancels an order that is still searching. During a trip, use `submitTripAction`. */
export function useCancelOrder() {
  return useOrderMutation(({ orderId, ...request }: CancelRequest & { orderId: string }) =>
    api.orders.cancel(orderId, request),
  );
}

export function useRateOrder() {
  return useMutation({
    mutationFn: ({ orderId, ...request }: RatingRequest & { orderId: string }) =>
      api.orders.rate(orderId, request),
    onSettled: (_rating, _error, { orderId }) =>
      refetchQueries(queryKeys.order(orderId), queryKeys.currentOrder, queryKeys.history),
  });
}
