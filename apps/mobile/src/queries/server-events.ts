import type {
  AccountResource,
  DriverLocation,
  FeedItem,
  Offer,
  OfferWithdrawnEvent,
  OrderStatusEvent,
} from '@porukam/api';
import type { QueryKey } from '@tanstack/react-query';

import { subscribeToServerEvent } from '../lib/socket';
import { queryClient, refetchQueries } from './client';
import { queryKeys } from './keys';
import { getCurrentOrder, storeOrder } from './order-cache';

const RESOURCE_KEYS: Record<AccountResource, QueryKey[]> = {
  driver_profile: [queryKeys.driverProfile, queryKeys.feed],
  referrals: [queryKeys.referrals, queryKeys.bonusEntries, queryKeys.quotes],
  cards: [queryKeys.cards],
  statistics: [queryKeys.driverStatistics, queryKeys.driverProfile],
};

function updateFeed(update: (feed: FeedItem[]) => FeedItem[]) {
  queryClient.setQueryData<FeedItem[]>(queryKeys.feed, (feed) => feed && update(feed));
  // A response in flight may predate the event and would undo it.
  if (queryClient.isFetching({ queryKey: queryKeys.feed })) {
    void refetchQueries(queryKeys.feed);
  }
}

/** The version at which each order left the feed, since an older `order:new` can arrive later. */
const removalVersionsByOrderId = new Map<string, number>();

function wasRemovedAfter(orderId: string, version: number) {
  return (removalVersionsByOrderId.get(orderId) ?? 0) > version;
}

function handleNewOrder(item: FeedItem) {
  if (wasRemovedAfter(item.id, item.version)) {
    return;
  }
  updateFeed((feed) =>
    feed.some(({ id }) => id === item.id)
      ? feed.map((cached) =>
          cached.id === item.id && cached.version < item.version ? item : cached,
        )
      : [...feed, item],
  );
}

function handleOrderStatus({ orderId, version, order }: OrderStatusEvent) {
  if (!wasRemovedAfter(orderId, version)) {
    removalVersionsByOrderId.set(orderId, version);
  }
  updateFeed((feed) => feed.filter((item) => item.id !== orderId || item.version > version));
  if (!order) {
    return;
  }
  const previousStatus = getCurrentOrder()?.status;
  storeOrder(order);
  // The remaining route changes from the pickup to the dropoff.
  if (order.status === 'on_trip' && previousStatus !== 'on_trip') {
    void refetchQueries(queryKeys.driverLocation(orderId));
  }
}

// Any change of an offer can move the "Best offer" mark, so the list is refetched as well.
function handleNewOffer(offer: Offer) {
  const queryKey = queryKeys.offers(offer.orderId);
  queryClient.setQueryData<Offer[]>(queryKey, (offers) =>
    !offers || offers.some(({ id }) => id === offer.id)
      ? offers
      : [...offers.map((other) => (offer.isBest ? { ...other, isBest: false } : other)), offer],
  );
  void refetchQueries(queryKey);
}

function handleWithdrawnOffer({ offerId, orderId, status }: OfferWithdrawnEvent) {
  const queryKey = queryKeys.offers(orderId);
  queryClient.setQueryData<Offer[]>(queryKey, (offers) =>
    offers?.map((offer) => (offer.id === offerId ? { ...offer, status, isBest: false } : offer)),
  );
  void refetchQueries(queryKey, queryKeys.feed);
}

function handleDriverLocation(location: DriverLocation) {
  queryClient.setQueryData<DriverLocation | null>(
    queryKeys.driverLocation(location.orderId),
    (cached) =>
      cached && Date.parse(cached.recordedAt) > Date.parse(location.recordedAt) ? cached : location,
  );
}

/** Applies socket events to the cache, whichever screen is open, until the result is called. */
export function subscribeCacheToServerEvents() {
  const unsubscribers = [
    subscribeToServerEvent('order:new', handleNewOrder),
    subscribeToServerEvent('order:status', handleOrderStatus),
    subscribeToServerEvent('offer:new', handleNewOffer),
    subscribeToServerEvent('offer:withdrawn', handleWithdrawnOffer),
    subscribeToServerEvent('driver:location', handleDriverLocation),
    subscribeToServerEvent('account:changed', ({ resource }) =>
      refetchQueries(...RESOURCE_KEYS[resource]),
    ),
  ];
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    removalVersionsByOrderId.clear();
  };
}
