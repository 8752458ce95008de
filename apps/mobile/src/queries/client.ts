import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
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

function isPersisted({ queryKey }: { queryKey: QueryKey }) {
  return PERSISTED_KEYS.some(([name]) => name === queryKey[0]);
}

function isPaginated(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Android cannot read a stored value above 2 MB, which a long history would reach. */
function keepFirstPage(data: unknown) {
  return isPaginated(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

function saveCache() {
  return persistQueryClientSave({
    queryClient,
    persister,
    buster: APP_VERSION,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which is every query when offline.
      shouldDehydrateQuery: (query) => isPersisted(query) && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
      serializeData: keepFirstPage,
    },
  });
}

/**
 * Stores the queries of `PERSISTED_KEYS` whenever one changes, until the returned function is
 * called. `persistQueryClientSubscribe` would also write on every position update.
 */
export function persistCacheChanges() {
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if ((type === 'updated' || type === 'removed') && isPersisted(query)) {
      void saveCache();
    }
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
