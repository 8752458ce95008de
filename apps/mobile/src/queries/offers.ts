import type { OfferRequest } from '@porukam/api';
import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from '../lib/api';
import { refetchQueries } from './client';
import { queryKeys } from './keys';
import { useOrderMutation } from './orders';

/** Offers of every status, oldest first. */
export function useOffers(orderId: string) {
  return useQuery({ queryKey: queryKeys.offers(orderId), queryFn: () => api.offers.list(orderId) });
}

export function useAcceptOffer() {
  return useOrderMutation(api.offers.accept);
}

export function useDeclineOffer() {
  return useMutation({
    mutationFn: api.offers.decline,
    onSettled: () => refetchQueries(queryKeys.allOffers),
  });
}

export function useCreateOffer() {
  return useMutation({
    mutationFn: ({ orderId, ...request }: OfferRequest & { orderId: string }) =>
      api.offers.create(orderId, request),
    // With the passenger's auto-accept, the offer assigns the order at once.
    onSettled: () => refetchQueries(queryKeys.feed, queryKeys.currentOrder),
  });
}

export function useWithdrawOffer() {
  return useMutation({
    mutationFn: api.offers.withdraw,
    onSettled: () => refetchQueries(queryKeys.feed),
  });
}
