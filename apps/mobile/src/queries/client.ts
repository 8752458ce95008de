import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { APP_VERSION } from '../lib/app-version';
import { PERSISTED_KEYS } from './keys';

const STALE_TIME_MS = 30_000;
const PERSIST_THROTTLE_MS = 500;

// The HTTP client retries, and `useServerConnection` refetches. With networkMode 'always' an
// offline request fails with a message, where the default would leave it pending.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: STALE_TIME_MS,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always' },
  },
});

for (const key of PERSISTED_KEYS) {
  queryClient.setQueryDefaults(key, { gcTime: Infinity });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'query-cache',
  throttleTime: PERSIST_THROTTLE_MS,
});

/** Loads the stored queries as stale. A cache that another version of the app wrote is discarded. */
export async function restoreCache() {
  await persistQueryClientRestore({
    queryClient,
    persister,
    buster: APP_VERSION,
    maxAge: Infinity,
  });
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Stores the queries of `PERSISTED_KEYS` on every change, until the returned function is called. */
export function persistCacheChanges() {
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: APP_VERSION,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which is every query when offline.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && PERSISTED_KEYS.some(([name]) => name === queryKey[0]),
      shouldDehydrateMutation: () => false,
    },
  });
}

export async function clearCache() {
  queryClient.clear();
  await persister.removeClient();
}

/** Refetches the queries of `keys` that are on screen, and marks the others stale. */
export async function refetchQueries(...keys: QueryKey[]) {
  await Promise.all(
    keys.map(async (queryKey) => {
      // Invalidation alone would reuse a first fetch that started before the change.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}

/** Refetches everything on screen, since socket events may have been lost. */
export function refetchAllQueries() {
  return refetchQueries([]);
}
