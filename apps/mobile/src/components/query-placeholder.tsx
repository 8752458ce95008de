import { getErrorMessage } from '../lib/error-messages';
import { ErrorState } from './empty-state';
import { SkeletonRows } from './skeleton';

type Props = { query: { error: Error | null; refetch: () => unknown } };

/** What a screen shows while `query` has no data: a skeleton, or its error with a retry. */
export function QueryPlaceholder({ query }: Props) {
  return query.error ? (
    <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />
  ) : (
    <SkeletonRows rowCount={5} />
  );
}
