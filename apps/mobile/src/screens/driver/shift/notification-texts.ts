import type { FeedItem, Order } from '@porukam/api';

import { i18n } from '../../../i18n';
import { formatPrice } from '../../../lib/format';
import type { NotificationContent } from '../../../platform';

const formatRoute = ({ pickup, dropoff }: Order | FeedItem) => `${pickup.label} → ${dropoff.label}`;

export function describeNewOrder(item: FeedItem): NotificationContent {
  const price = formatPrice(item.offeredPrice);
  return { title: i18n.t('driver.notifications.newOrder', { price }), body: formatRoute(item) };
}

export function describeAcceptedOffer(order: Order): NotificationContent {
  return { title: i18n.t('driver.notifications.offerAccepted'), body: formatRoute(order) };
}

export function describeCancellation(order: Order): NotificationContent {
  return { title: i18n.t('driver.notifications.orderCancelled'), body: formatRoute(order) };
}

export function describeShift(): NotificationContent {
  return {
    title: i18n.t('driver.notifications.shiftTitle'),
    body: i18n.t('driver.notifications.shiftBody'),
  };
}
