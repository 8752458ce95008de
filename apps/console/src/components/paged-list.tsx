import type { UseQueryResult } from '@tanstack/react-query';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { setCursors, useUrlState } from '../lib/use-url-state';
import { Button } from './button';
import { QueryView } from './query-view';

type PagedListProps<Item> = {
  query: UseQueryResult<{ items: Item[]; nextCursor?: string }>;
  emptyState: ReactNode;
  children: (items: Item[]) => ReactNode;
};

export function PagedList<Item>({ query, emptyState, children }: PagedListProps<Item>) {
  return (
    <QueryView query={query}>
      {({ items, nextCursor }) => (
        <>
          {items.length > 0 ? children(items) : emptyState}
          <Pagination nextCursor={nextCursor} isLoading={query.isPlaceholderData} />
        </>
      )}
    </QueryView>
  );
}

function Pagination({ nextCursor, isLoading }: { nextCursor?: string; isLoading: boolean }) {
  const { t } = useTranslation();
  const { cursors } = useUrlState();
  if (cursors.length === 0 && !nextCursor) {
    return null;
  }

  function openNextPage() {
    // While a page loads, `nextCursor` is still that of the previous page.
    if (nextCursor && !isLoading) {
      setCursors([...cursors, nextCursor]);
    }
  }

  return (
    <nav aria-label={t('common.pages')} className="flex items-center gap-2 border-t px-5 py-3">
      <span aria-live="polite" className="grow text-caption text-secondary">
        {t('common.page', { number: cursors.length + 1 })}
      </span>
      <Button
        size="small"
        icon={ChevronLeft}
        disabled={cursors.length === 0}
        onClick={() => setCursors(cursors.slice(0, -1))}
      >
        {t('common.previousPage')}
      </Button>
      <Button size="small" disabled={!nextCursor} onClick={openNextPage}>
        {t('common.nextPage')}
        <ChevronRight size={16} />
      </Button>
    </nav>
  );
}
