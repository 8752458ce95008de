import type { operations, OperatorDriverPage } from '@porukam/api';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api, readBody } from '../lib/api';
import { REFRESH_INTERVAL_MS } from './client';

type Query<Operation extends keyof operations> = operations[Operation]['parameters']['query'];

const LIVE_OPTIONS = { refetchInterval: REFRESH_INTERVAL_MS };
const LIST_OPTIONS = { placeholderData: keepPreviousData };

export function useCounters() {
  return useQuery({
    queryKey: ['counters'],
    queryFn: () => readBody(api.GET('/operator/counters')),
    ...LIVE_OPTIONS,
  });
}

export function useOverview(query: Query<'getOverview'>) {
  return useQuery({
    queryKey: ['overview', query],
    queryFn: () => readBody(api.GET('/operator/overview', { params: { query } })),
    ...LIST_OPTIONS,
    ...LIVE_OPTIONS,
  });
}

function fetchDrivers(query: Query<'listOperatorDrivers'>) {
  return readBody(api.GET('/operator/drivers', { params: { query } }));
}

export function useDrivers(query: Query<'listOperatorDrivers'>) {
  return useQuery({
    queryKey: ['drivers', query],
    queryFn: () => fetchDrivers(query),
    ...LIST_OPTIONS,
  });
}

function isQueueEmpty({ state }: { state: { data?: OperatorDriverPage } }) {
  return !state.data?.items.length;
}

/** Only an empty queue refreshes by itself, so that an application never changes during its review. */
export function useApplications(query: Query<'listOperatorDrivers'>) {
  return useQuery({
    queryKey: ['applications', query],
    queryFn: () => fetchDrivers({ ...query, filter: 'application' }),
    refetchInterval: (queue) => isQueueEmpty(queue) && REFRESH_INTERVAL_MS,
    refetchOnWindowFocus: isQueueEmpty,
    refetchOnReconnect: isQueueEmpty,
    ...LIST_OPTIONS,
  });
}

export function useDriver(id: string) {
  return useQuery({
    queryKey: ['driver', id],
    queryFn: () => readBody(api.GET('/operator/drivers/{id}', { params: { path: { id } } })),
  });
}

export function useRatings(query: Query<'listOperatorRatings'>) {
  return useQuery({
    queryKey: ['ratings', query],
    queryFn: () => readBody(api.GET('/operator/ratings', { params: { query } })),
    ...LIST_OPTIONS,
  });
}

export function useOrders(query: Query<'listOperatorOrders'>) {
  return useQuery({
    queryKey: ['orders', query],
    queryFn: () => readBody(api.GET('/operator/orders', { params: { query } })),
    ...LIST_OPTIONS,
  });
}

export function useOrder(id: string) {
  return useQuery({
    queryKey: ['order', id],
    queryFn: () => readBody(api.GET('/operator/orders/{id}', { params: { path: { id } } })),
    ...LIVE_OPTIONS,
  });
}

export function useBalances(query: Query<'listDriverBalances'>) {
  return useQuery({
    queryKey: ['balances', query],
    queryFn: () => readBody(api.GET('/operator/payouts', { params: { query } })),
    ...LIST_OPTIONS,
  });
}
