import type { FeedItem } from '@porukam/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  ErrorState,
  Icon,
  SheetList,
  SkeletonRows,
  Text,
  useBottomPadding,
  useMapTopInset,
} from '../../../components';
import { getErrorMessage } from '../../../lib/error-messages';
import { formatPrice } from '../../../lib/format';
import { useDriverStatistics, useFeed } from '../../../queries/driver';
import { DriverMapScene } from '../driver-map-scene';
import { SheetHeading } from '../sheet-heading';
import { FeedCard } from './feed-card';
import { createPriceMarker } from './price-marker';
import { TodaySummary } from './today-summary';
import { useFeedEntries } from './use-feed-entries';

/** The height is fixed, so that a new order moves no card under a finger. */
const LIST_HEIGHT_RATIO = 0.66;
/** The camera's top padding is sized for a labelled pin, which is this much taller than a price. */
const UNUSED_TOP_PADDING = 24;

function FeedHeading({ orderCount }: { orderCount: number }) {
  const { t } = useTranslation();
  const today = useDriverStatistics().data?.week.days.at(-1);
  return (
    <SheetHeading
      title={[t('driver.feed.title'), orderCount].filter(Boolean).join(' · ')}
      detail={today && t('driver.shift.todayEarnings', { amount: formatPrice(today.earnings) })}
    />
  );
}

function FeedFooter() {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <Icon name="radio-outline" size={20} color="success" />
      <Text variant="caption" color="textSecondary" style={styles.footerText}>
        {t('driver.feed.moreOrders')}
      </Text>
    </View>
  );
}

function EmptyFeed({ query }: { query: ReturnType<typeof useFeed> }) {
  const { t } = useTranslation();
  if (query.data) {
    return (
      <>
        <EmptyState
          isCompact
          icon="radio-outline"
          tone="success"
          title={t('driver.feed.emptyTitle')}
          message={t('driver.feed.emptyMessage')}
        />
        <TodaySummary />
      </>
    );
  }
  return query.error ? (
    <ErrorState
      isCompact
      message={getErrorMessage(query.error)}
      isRetrying={query.isFetching}
      onRetry={query.refetch}
    />
  ) : (
    <SkeletonRows rowCount={3} />
  );
}

type Props = {
  topBar: ReactNode;
  hasLocationPermission: boolean;
  onCounter: (item: FeedItem) => void;
};

export function FeedScene({ onCounter, ...sceneProps }: Props) {
  const query = useFeed();
  const feed = query.data ?? [];
  const entries = useFeedEntries(query.data);
  const paddingBottom = useBottomPadding();
  const topInset = useMapTopInset() - UNUSED_TOP_PADDING;

  if (entries.length === 0) {
    return (
      <DriverMapScene {...sceneProps}>
        <EmptyFeed query={query} />
      </DriverMapScene>
    );
  }
  return (
    <DriverMapScene
      {...sceneProps}
      cameraKey="orders"
      topInset={topInset}
      focus={feed.map(({ pickup }) => pickup)}
      markers={feed.map(createPriceMarker)}
      heightRatio={LIST_HEIGHT_RATIO}
    >
      <FeedHeading orderCount={feed.length} />
      <SheetList
        data={entries}
        keyExtractor={({ item }) => item.id}
        ListFooterComponent={FeedFooter}
        contentContainerStyle={{ paddingBottom }}
        // The key stops FlashList from reusing one order's pending request for another.
        renderItem={({ item: entry }) => (
          <FeedCard key={entry.item.id} {...entry} onCounter={onCounter} />
        )}
      />
    </DriverMapScene>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 20,
  },
  footerText: { flexShrink: 1 },
});
