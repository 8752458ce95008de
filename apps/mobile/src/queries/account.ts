import type { City, User } from '@porukam/api';
import { useMutation, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { api } from '../lib/api';
import { hasErrorCode } from '../lib/api-error';
import { usePreferencesStore } from '../stores/preferences-store';
import { queryClient, refetchQueries } from './client';
import { queryKeys } from './keys';

export type Account = { user: User; city: City };

/** Provided above every signed-in screen, once the user and the cities have loaded. */
export const AccountContext = createContext<Account | null>(null);

function useAccount() {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useUser and useCity require an AccountContext provider');
  }
  return account;
}

export function useUser() {
  return useAccount().user;
}

export function useCity() {
  return useAccount().city;
}

async function fetchUser() {
  try {
    return await api.account.get();
  } catch (error) {
    if (hasErrorCode(error, 'sign_up_required')) {
      return null;
    }
    throw error;
  }
}

/** `data` is null before sign-up. */
export function useUserQuery() {
  return useQuery({ queryKey: queryKeys.user, queryFn: fetchUser });
}

export function useCities() {
  return useQuery({ queryKey: queryKeys.cities, queryFn: api.service.listCities });
}

export function useServiceConfig() {
  return useQuery({ queryKey: queryKeys.config, queryFn: api.service.getConfig });
}

export function useSignUp() {
  return useMutation({
    mutationFn: api.account.create,
    onSuccess: (user) => {
      usePreferencesStore.setState({ inviteCode: null });
      queryClient.setQueryData(queryKeys.user, user);
    },
    // After a timeout or `already_signed_up`, the user may exist.
    onError: () => void refetchQueries(queryKeys.user),
  });
}

const ROLE_AND_CITY_KEYS = [
  queryKeys.currentOrder,
  queryKeys.history,
  queryKeys.recentPlaces,
  queryKeys.savedPlaces,
  queryKeys.driverProfile,
  queryKeys.driverStatistics,
  queryKeys.feed,
];

export function useUpdateUser() {
  const previous = useUser();
  return useMutation({
    mutationFn: api.account.update,
    onSuccess: (user) => {
      if (user.role !== previous.role || user.cityId !== previous.cityId) {
        ROLE_AND_CITY_KEYS.forEach((queryKey) => void queryClient.resetQueries({ queryKey }));
      }
      queryClient.setQueryData(queryKeys.user, user);
    },
  });
}

export function useDeletionPreview() {
  return useQuery({
    queryKey: queryKeys.deletionPreview,
    queryFn: api.account.previewDeletion,
    gcTime: 0,
  });
}
