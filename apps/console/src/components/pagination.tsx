import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { setCursors, useUrlState } from '../lib/use-url-state';
import { Button } from './button';

export function Pagination({ nextCursor, isLoading }: { nextCursor?: string; isLoading: boolean }) {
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
