import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Notice, QueryPlaceholder, SkeletonRows, useBottomPadding } from '../../components';
import { getErrorMessage } from '../../lib/error-messages';
import { GUTTER } from '../../theme';

type Props<Item> = Pick<FlashListProps<Item>, 'renderItem' | 'ItemSeparatorComponent'> & {
  query: UseInfiniteQueryResult<Item[]>;
  emptyState: ReactNode;
};

/** A list that loads its next page at the end and refreshes on a pull. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  ...listProps
}: Props<Item>) {
  const paddingBottom = useBottomPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!query.data?.length) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        {query.data ? emptyState : <QueryPlaceholder query={query} />}
      </ScrollView>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function refreshList() {
    setIsRefreshing(true);
    void query.refetch().then(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={(item) => item.id}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onRefresh={refreshList}
      refreshing={isRefreshing}
      ListFooterComponent={
        query.hasNextPage ? (
          <NextPageStatus error={query.isFetching ? null : query.error} onRetry={loadNextPage} />
        ) : null
      }
      ListFooterComponentStyle={styles.footer}
      {...listProps}
    />
  );
}

function NextPageStatus({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslation();
  return error ? (
    <Notice
      tone="warning"
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  ) : (
    <SkeletonRows rowCount={1} />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, paddingHorizontal: GUTTER },
  footer: { paddingTop: 10 },
});
