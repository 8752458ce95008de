import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../lib/api';
import { getErrorMessage } from '../lib/error-message';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Notice } from './notice';

const SKELETON_WIDTHS = ['w-2/5', 'w-1/3', 'w-1/2', 'w-1/4', 'w-2/5', 'w-1/3'];

type QueryViewProps<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** Renders the data of a query, or its loading or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.data === undefined) {
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />;
  }
  return (
    <div aria-busy={query.isPlaceholderData} className="contents aria-busy:*:opacity-60">
      {query.error && (
        <Notice role="alert" tone="warning">
          {t('common.refreshFailed')}
        </Notice>
      )}
      {children(query.data)}
    </div>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const hint = getErrorMessage(t, error);
  return (
    <div role="alert">
      {hasErrorCode(error, 'not_found') ? (
        <EmptyState icon={SearchX} title={t('common.noMatches')} hint={hint} />
      ) : (
        <EmptyState icon={CloudOff} title={t('common.loadFailed')} hint={hint}>
          <Button onClick={() => onRetry()}>{t('common.retry')}</Button>
        </EmptyState>
      )}
    </div>
  );
}

function Skeleton() {
  const { t } = useTranslation();
  return (
    <div
      role="status"
      aria-label={t('common.loading')}
      className="divide-y motion-safe:animate-pulse"
    >
      {SKELETON_WIDTHS.map((width, index) => (
        <div key={index} className="flex h-16 items-center gap-4 px-5 *:rounded-full *:bg-outline">
          <span className="size-9" />
          <span className={`h-3 ${width}`} />
          <span className="ml-auto h-6 w-24" />
        </div>
      ))}
    </div>
  );
}
