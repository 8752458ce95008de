import { useShallow } from 'zustand/react/shallow';

import { api } from '../lib/api';
import { convertToApiError, type ApiError } from '../lib/api-error';
import { generateIdempotencyKey } from '../lib/api/http';
import { getServerTimeMs } from '../lib/server-clock';
import { onSignOut } from '../stores/session-store';
import {
  isActionApplied,
  useTripActionStore,
  type QueuedTripAction,
  type TripAction,
} from '../stores/trip-action-store';
import { refetchQueries } from './client';
import { queryKeys } from './keys';
import { storeOrder } from './order-cache';

const RETRY_INTERVAL_MS = 5_000;

let isSending = false;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

onSignOut(() => clearTimeout(retryTimer));

function getActions() {
  return useTripActionStore.getState().actions;
}

function isSameAction(first: TripAction, second: TripAction) {
  const getTarget = (action: TripAction) =>
    action.type === 'advance' ? action.status : 'cancelled';
  return first.orderId === second.orderId && getTarget(first) === getTarget(second);
}

/** Queues `action` and sends it as soon as possible. An action that is already queued is ignored. */
export function submitTripAction(action: TripAction) {
  if (getActions().some((queued) => isSameAction(queued, action))) {
    return;
  }
  const queuedAction = {
    ...action,
    idempotencyKey: generateIdempotencyKey(),
    queuedAt: new Date(getServerTimeMs()).toISOString(),
  };
  useTripActionStore.setState({ actions: [...getActions(), queuedAction] });
  void sendQueuedTripActions();
}

export function useQueuedTripActions(orderId: string) {
  return useTripActionStore(
    useShallow(({ actions }) => actions.filter((action) => action.orderId === orderId)),
  );
}

function requestAction(action: QueuedTripAction) {
  return action.type === 'advance'
    ? api.orders.advance(action.orderId, { status: action.status }, action.idempotencyKey)
    : api.orders.cancel(action.orderId, { reason: action.reason }, action.idempotencyKey);
}

function removeAction(action: QueuedTripAction) {
  useTripActionStore.setState({ actions: getActions().filter((queued) => queued !== action) });
}

/** The server's state wins. The order's later actions depend on `action`, so they are dropped. */
function handleRefusal(action: QueuedTripAction, error: ApiError) {
  useTripActionStore.setState({
    actions: getActions().filter(({ orderId }) => orderId !== action.orderId),
    lastRefusal: error,
  });
}

/** Returns false when `action` stays in the queue for another attempt. */
async function sendAction(action: QueuedTripAction) {
  try {
    storeOrder(await requestAction(action));
    removeAction(action);
    return true;
  } catch (cause) {
    const error = convertToApiError(cause);
    // Sign-out empties the queue and aborts the request.
    if (!getActions().includes(action)) {
      return true;
    }
    if (error.isTransient || error.code === 'internal_error' || error.code === 'rate_limited') {
      return false;
    }
    // The cached order was behind the server's when the action was queued.
    if (isActionApplied(action, error.params.status)) {
      removeAction(action);
    } else {
      handleRefusal(action, error);
    }
    void refetchQueries(queryKeys.currentOrder);
    return true;
  }
}

/** Sends the queue in order, one action at a time. */
export async function sendQueuedTripActions() {
  if (isSending) {
    return;
  }
  isSending = true;
  clearTimeout(retryTimer);
  for (let action = getActions()[0]; action; action = getActions()[0]) {
    if (!(await sendAction(action))) {
      retryTimer = setTimeout(() => void sendQueuedTripActions(), RETRY_INTERVAL_MS);
      break;
    }
  }
  isSending = false;
}
