import type { UseQueryResult } from '@tanstack/react-query';
import { SearchX, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { clearFilters, useUrlState } from '../lib/use-url-state';
import { Button } from './button';
import { Card } from './card';
import { EmptyState } from './empty-state';
import { CityFilter } from './filters';
import { PageHeader } from './page-header';
import { Pagination } from './pagination';
import { QueryView } from './query-view';
import { SearchFilter } from './search-filter';

type EmptyListProps = {
  section: 'approvals' | 'drivers' | 'ratings' | 'orders' | 'payouts';
  emptyIcon: LucideIcon;
  noMatchesHint?: string;
};

type ListPageProps<Item> = EmptyListProps & {
  query: UseQueryResult<{ items: Item[]; nextCursor?: string }>;
  /** Adds a search field. */
  searchLabel?: string;
  action?: ReactNode;
  /** The row above the items. */
  toolbar?: ReactNode;
  children: (items: Item[]) => ReactNode;
};

/** The page of a section whose items are paged and can be filtered by city. */
export function ListPage<Item>({
  query,
  searchLabel,
  action,
  toolbar,
  children,
  ...emptyListProps
}: ListPageProps<Item>) {
  const { t } = useTranslation();
  const { section } = emptyListProps;
  return (
    <>
      <PageHeader title={t(`${section}.title`)} subtitle={t(`${section}.subtitle`)}>
        {searchLabel && <SearchFilter label={searchLabel} />}
        <CityFilter />
        {action}
      </PageHeader>
      <Card>
        {toolbar && <div className="flex flex-wrap items-center gap-3 px-5 py-4">{toolbar}</div>}
        <QueryView query={query}>
          {({ items, nextCursor }) => (
            <>
              {items.length > 0 ? children(items) : <EmptyList {...emptyListProps} />}
              <Pagination nextCursor={nextCursor} isLoading={query.isPlaceholderData} />
            </>
          )}
        </QueryView>
      </Card>
    </>
  );
}

function EmptyList({ section, emptyIcon, noMatchesHint }: EmptyListProps) {
  const { t } = useTranslation();
  if (!useUrlState().hasFilters) {
    return (
      <EmptyState icon={emptyIcon} title={t(`${section}.empty`)} hint={t(`${section}.emptyHint`)} />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.noMatches')}
      hint={noMatchesHint ?? t('common.noMatchesHint')}
    >
      <Button onClick={clearFilters}>{t('common.clearFilters')}</Button>
    </EmptyState>
  );
}
