import { QueryClient, queryOptions } from '@tanstack/react-query';

import { fetchCities } from './dev-api';

/** Separate from the app's client, which persists its cache and clears it on sign-out. */
export const devQueryClient = new QueryClient({
  defaultOptions: { queries: { staleTime: Infinity, retry: true, retryDelay: 2000 } },
});

export const citiesQuery = queryOptions({ queryKey: ['cities'], queryFn: fetchCities });
