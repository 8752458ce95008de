import type { FeedItem } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  Card,
  Notice,
  RouteBadges,
  RouteCard,
  showErrorToast,
  Text,
} from '../../../components';
import { formatPlace, formatPrice, useFormatters } from '../../../lib/format';
import { useCreateOffer, useWithdrawOffer } from '../../../queries/offers';
import { useIsOnline } from '../../../stores/connection-store';
import type { FeedEntry } from './use-feed-entries';

type ActionsProps = { item: FeedItem; onCounter: (item: FeedItem) => void };

function OrderActions({ item, onCounter }: ActionsProps) {
  const { t } = useTranslation();
  const isConnected = useIsOnline();
  const createOffer = useCreateOffer();
  const withdrawOffer = useWithdrawOffer();
  const { id: orderId, offer, offeredPrice, etaMin } = item;

  if (offer?.status === 'open') {
    return (
      <Notice
        tone="warning"
        icon="hourglass-outline"
        message={t('driver.feed.offerSent', { price: formatPrice(offer.price) })}
        action={{
          label: t('driver.feed.withdraw'),
          loading: withdrawOffer.isPending,
          onPress: () => withdrawOffer.mutate(offer.id, { onError: showErrorToast }),
        }}
      />
    );
  }

  const canCounter = item.maxCounterPrice >= item.minCounterPrice;
  const acceptOrder = () =>
    createOffer.mutate(
      { orderId, price: offeredPrice, offeredPrice, etaMin },
      { onError: showErrorToast },
    );
  return (
    <>
      {offer?.status === 'declined' && (
        <Notice
          tone="error"
          icon="close-circle-outline"
          message={t('driver.feed.declined', { price: formatPrice(offer.price) })}
        />
      )}
      {(canCounter || item.canAccept) && (
        <View style={styles.row}>
          <Button
            variant="outline"
            size="medium"
            label={t('driver.feed.counter')}
            disabled={!canCounter || !isConnected || createOffer.isPending}
            onPress={() => onCounter(item)}
            style={styles.fill}
          />
          <Button
            size="medium"
            label={t('driver.feed.accept')}
            disabled={!item.canAccept || !isConnected}
            loading={createOffer.isPending}
            onPress={acceptOrder}
            style={styles.fill}
          />
        </View>
      )}
    </>
  );
}

export function FeedCard({ item, isTaken, onCounter }: FeedEntry & ActionsProps) {
  const { t } = useTranslation();
  const { formatDistance, formatRouteLength } = useFormatters();
  const price = formatPrice(item.offeredPrice);
  const pricePerKm = Math.round(item.offeredPrice / (item.distanceM / 1000));
  const details = [
    formatRouteLength(item),
    item.distanceM >= 1000 && t('driver.feed.pricePerKm', { price: formatPrice(pricePerKm) }),
    t(`common.${item.paymentMethod}`),
  ];

  return (
    <Card
      role="group"
      aria-label={t('driver.feed.orderLabel', { price, dropoff: formatPlace(t, item.dropoff) })}
      style={styles.card}
    >
      <View style={[styles.row, styles.header]}>
        <Text variant="headline" color={isTaken ? 'textSecondary' : 'text'} style={styles.price}>
          {price}
        </Text>
        <Badge
          tone={isTaken ? 'neutral' : 'accent'}
          icon="navigate"
          label={t('driver.feed.distanceToPickup', {
            distance: formatDistance(item.distanceToPickupM),
          })}
        />
      </View>
      <RouteCard pickup={item.pickup} dropoff={item.dropoff} />
      <Text variant="caption" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
      <RouteBadges route={item} />
      {item.comment ? <Notice icon="chatbubble-outline" message={item.comment} /> : null}
      {isTaken ? (
        <Notice icon="remove-circle-outline" message={t('driver.feed.taken')} />
      ) : (
        <OrderActions item={item} onCounter={onCounter} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', gap: 10 },
  header: { flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  price: { fontSize: 28, lineHeight: 32 },
  fill: { flex: 1 },
});
