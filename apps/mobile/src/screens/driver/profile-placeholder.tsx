import type { UseQueryResult } from '@tanstack/react-query';

import { ErrorState, SkeletonRows } from '../../components';
import { getErrorMessage } from '../../lib/error-messages';

/** The loading or error state of a `query` that has no data. */
export function ProfilePlaceholder({ query }: { query: UseQueryResult }) {
  return query.error ? (
    <ErrorState
      message={getErrorMessage(query.error)}
      isRetrying={query.isFetching}
      onRetry={query.refetch}
    />
  ) : (
    <SkeletonRows />
  );
}
