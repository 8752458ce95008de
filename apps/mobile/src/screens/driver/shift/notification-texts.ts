import type { FeedItem, Order } from '@porukam/api';

import { i18n } from '../../../i18n';
import { formatPlace, formatPrice } from '../../../lib/format';
import type { NotificationContent } from '../../../platform';

function formatRoute({ pickup, dropoff }: Order | FeedItem) {
  return `${formatPlace(i18n.t, pickup)} → ${formatPlace(i18n.t, dropoff)}`;
}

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
