import type { PaymentRequest } from '@porukam/api';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';

import { api } from '../lib/api';
import { refetchQueries } from './client';
import { queryKeys } from './keys';
import { useOrderMutation } from './orders';

const CARD_SESSION_INTERVAL_MS = 1_000;

export function useCards() {
  return useQuery({ queryKey: queryKeys.cards, queryFn: api.payments.listCards });
}

export function useSetDefaultCard() {
  return useMutation({
    mutationFn: api.payments.setDefaultCard,
    onSettled: () => refetchQueries(queryKeys.cards),
  });
}

export function useRemoveCard() {
  return useMutation({
    mutationFn: api.payments.removeCard,
    onSettled: () => refetchQueries(queryKeys.cards),
  });
}

export function useCreateCardSession() {
  return useMutation({ mutationFn: api.payments.createCardSession });
}

async function fetchCardSession(sessionId: string) {
  const session = await api.payments.getCardSession(sessionId);
  if (session.status === 'linked') {
    await refetchQueries(queryKeys.cards);
  }
  return session;
}

/** Polls until the provider has linked or rejected the card. */
export function useCardSession(sessionId: string | undefined) {
  return useQuery({
    queryKey: queryKeys.cardSession(sessionId),
    queryFn: sessionId ? () => fetchCardSession(sessionId) : skipToken,
    refetchInterval: ({ state }) =>
      (state.data?.status ?? 'pending') === 'pending' && CARD_SESSION_INTERVAL_MS,
  });
}

/** `data` is null when no payment is pending or due. */
export function useUnpaidOrder() {
  return useQuery({ queryKey: queryKeys.unpaidOrder, queryFn: api.payments.getUnpaidOrder });
}

export function usePayOrder() {
  return useOrderMutation(({ orderId, ...request }: PaymentRequest & { orderId: string }) =>
    api.payments.payOrder(orderId, request),
  );
}

export function useReportNonPayment() {
  return useOrderMutation(api.payments.reportNonPayment);
}
