import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError, hasErrorCode } from '../lib/api';

export const SESSION_KEY = 'session';
export const REFRESH_INTERVAL_MS = 30_000;
const MAX_RETRY_COUNT = 2;

/** Shows the sign-in form, and leaves no data of the previous session in memory. */
export function endSession() {
  queryClient.setQueryData([SESSION_KEY], null);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY });
}

function endExpiredSession(error: unknown) {
  if (hasErrorCode(error, 'unauthorized')) {
    endSession();
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: endExpiredSession }),
  mutationCache: new MutationCache({ onError: endExpiredSession }),
  // With `networkMode: 'always'` a request made offline fails visibly instead of waiting.
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && error instanceof ApiError && !error.body,
    },
    mutations: { networkMode: 'always' },
  },
});
