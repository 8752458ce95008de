import type { DriverProfile, Shift } from '@porukam/api';
import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from '../lib/api';
import { hasErrorCode } from '../lib/api-error';
import { isActiveOrder } from '../lib/order-status';
import { queryClient, refetchQueries } from './client';
import { queryKeys } from './keys';
import { getCurrentOrder, storeOrder } from './order-cache';
import { sendQueuedTripActions } from './trip-actions';

async function fetchDriverProfile() {
  try {
    return await api.driver.getProfile();
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}

function storeProfile(profile: DriverProfile) {
  queryClient.setQueryData(queryKeys.driverProfile, profile);
}

function storeOnlineFlag(online: boolean) {
  queryClient.setQueryData<DriverProfile | null>(queryKeys.driverProfile, (profile) =>
    profile && profile.online !== online ? { ...profile, online } : undefined,
  );
}

/** Caches the response to a position report, which replaces socket events in the background. */
export function storeShift({ online, feed, currentOrder }: Shift) {
  storeOnlineFlag(online);
  queryClient.setQueryData(queryKeys.feed, feed);
  // Android suspends the queue's retry timer in the background.
  void sendQueuedTripActions();
  const followedOrder = getCurrentOrder();
  if (currentOrder) {
    storeOrder(currentOrder);
  } else if (followedOrder && isActiveOrder(followedOrder)) {
    void refetchQueries(queryKeys.currentOrder);
  }
}

/** `data` is null before onboarding. */
export function useDriverProfile() {
  return useQuery({ queryKey: queryKeys.driverProfile, queryFn: fetchDriverProfile });
}

export function useSaveDriverProfile() {
  return useMutation({ mutationFn: api.driver.saveProfile, onSuccess: storeProfile });
}

export function useUploadLicencePhoto() {
  return useMutation({ mutationFn: api.driver.uploadLicencePhoto, onSuccess: storeProfile });
}

export function useSetPresence() {
  return useMutation({
    mutationFn: api.driver.setPresence,
    onSuccess: (_result, { online }) => storeOnlineFlag(online),
    onSettled: () => void refetchQueries(queryKeys.driverProfile, queryKeys.feed),
  });
}

export function useFeed() {
  return useQuery({ queryKey: queryKeys.feed, queryFn: api.driver.listFeed, staleTime: 0 });
}

export function useFeedItemRoute(orderId: string) {
  return useQuery({
    queryKey: queryKeys.feedItemRoute(orderId),
    queryFn: () => api.driver.getFeedItemRoute(orderId),
  });
}

export function useDriverStatistics() {
  return useQuery({ queryKey: queryKeys.driverStatistics, queryFn: api.driver.getStatistics });
}
