import type { FeedItem, Position, Shift } from '@porukam/api';
import { AppState } from 'react-native';

import { api } from '../../../lib/api';
import { convertToApiError } from '../../../lib/api-error';
import { isActiveOrder } from '../../../lib/order-status';
import type { NotificationContent, Platform } from '../../../platform';
import { queryClient } from '../../../queries/client';
import { storeShift } from '../../../queries/driver';
import { queryKeys } from '../../../queries/keys';
import { getCurrentOrder, storeOrder } from '../../../queries/order-cache';
import { restoreSession } from '../../../queries/session';
import { sendQueuedTripActions } from '../../../queries/trip-actions';
import {
  describeAcceptedOffer,
  describeCancellation,
  describeNewOrder,
} from './notification-texts';

/** Admits Android's 4-second updates despite jitter, and thins out iOS's 1-second ones. */
const MIN_REPORT_INTERVAL_MS = 3500;

let lastReportTime = -Infinity;

/**
 * Caches `shift` and returns a notification for each change. What the socket has delivered is
 * already in the cache, and so is not announced twice.
 */
async function applyShift(shift: Shift): Promise<NotificationContent[]> {
  const knownFeed = queryClient.getQueryData<FeedItem[]>(queryKeys.feed) ?? [];
  const isKnown = (item: FeedItem) =>
    knownFeed.some(({ id, offeredPrice }) => id === item.id && offeredPrice >= item.offeredPrice);
  const notifications = shift.feed.filter((item) => !isKnown(item)).map(describeNewOrder);

  const knownOrder = getCurrentOrder();
  if (shift.currentOrder?.status === 'accepted' && shift.currentOrder.id !== knownOrder?.id) {
    notifications.push(describeAcceptedOffer(shift.currentOrder));
  }
  if (!shift.currentOrder && knownOrder && isActiveOrder(knownOrder)) {
    const order = storeOrder(await api.orders.get(knownOrder.id));
    if (order.status === 'cancelled' && order.cancelledBy !== 'driver') {
      notifications.push(describeCancellation(order));
    }
  }
  storeShift(shift);
  return notifications;
}

/**
 * The body of the background location task. It uses HTTP because Android suspends timers in the
 * background, which can stall the socket's reconnection.
 */
export async function reportBackgroundPosition(platform: Platform, position: Position) {
  if (AppState.currentState === 'active') return;
  if (performance.now() - lastReportTime < MIN_REPORT_INTERVAL_MS) return;
  lastReportTime = performance.now();

  try {
    if (!(await restoreSession(platform))) {
      await platform.location.stopBackgroundUpdates();
      return;
    }
    const shift = await api.driver.reportPosition(position);
    await Promise.all((await applyShift(shift)).map(platform.notifications.show));
    await sendQueuedTripActions();
    if (!shift.online && !shift.currentOrder) await platform.location.stopBackgroundUpdates();
  } catch (error) {
    // After a network failure, the next position is the retry.
    if (!convertToApiError(error).isTransient) platform.crashReporter.captureError(error);
  }
}
