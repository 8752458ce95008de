import type { FeedItem } from '@porukam/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  FieldMessage,
  MapBackButton,
  MapScene,
  MapTopBar,
  OptionButton,
  PriceStepper,
  RouteCard,
  useRouteMap,
} from '../../../components';
import { getErrorMessage } from '../../../lib/error-messages';
import { formatPrice } from '../../../lib/format';
import { useBackButton } from '../../../navigation/use-back-button';
import { useFeed, useFeedItemRoute } from '../../../queries/driver';
import { useCreateOffer } from '../../../queries/offers';
import { useIsOnline } from '../../../stores/connection-store';
import { SheetHeading } from '../sheet-heading';
import { ArrivalPicker } from './arrival-picker';
import { suggestPrices } from './counteroffer-options';

type Props = {
  /** The order as it was when the driver opened it. */
  initialItem: FeedItem;
  onClose: () => void;
};

function usePriceError(item: FeedItem, price: number) {
  const { t } = useTranslation();
  const max = formatPrice(item.maxCounterPrice);
  if (price < item.minCounterPrice) {
    return t('driver.counteroffer.tooLow', { min: formatPrice(item.minCounterPrice) });
  }
  if (price <= item.maxCounterPrice) return undefined;
  return item.maxCounterPrice === 3 * item.offeredPrice
    ? t('driver.counteroffer.tooHigh', { max })
    : t('driver.counteroffer.notBelowDeclined', { max });
}

export function CounterofferScene({ initialItem, onClose }: Props) {
  const { t } = useTranslation();
  const isConnected = useIsOnline();
  const createOffer = useCreateOffer();
  const liveItem = useFeed().data?.find(({ id }) => id === initialItem.id);
  const item = liveItem ?? initialItem;
  const map = useRouteMap({ ...item, polyline: useFeedItemRoute(item.id).data?.polyline });
  const suggestedPrices = suggestPrices(item);
  const [price, setPrice] = useState(suggestedPrices[0] ?? item.maxCounterPrice);
  const [etaMin, setEtaMin] = useState(item.etaMin);
  const priceError = usePriceError(item, price);

  useBackButton(onClose);

  const topBar = <MapTopBar left={<MapBackButton onPress={onClose} />} />;

  if (!liveItem) {
    return (
      <MapScene
        map={map}
        topBar={topBar}
        footer={<Button label={t('driver.counteroffer.backToOrders')} onPress={onClose} />}
      >
        <EmptyState isCompact icon="time-outline" tone="warning" title={t('driver.feed.taken')} />
      </MapScene>
    );
  }

  const sendOffer = () =>
    createOffer.mutate(
      { orderId: item.id, price, etaMin, offeredPrice: item.offeredPrice },
      { onSuccess: onClose },
    );
  return (
    <MapScene
      map={map}
      topBar={topBar}
      footer={
        <>
          {createOffer.error && (
            <FieldMessage align="center" error={getErrorMessage(createOffer.error)} />
          )}
          <Button
            label={
              price > 0
                ? t('driver.counteroffer.submit', { price: formatPrice(price) })
                : t('driver.counteroffer.submitEmpty')
            }
            disabled={priceError !== undefined || !isConnected}
            loading={createOffer.isPending}
            onPress={sendOffer}
          />
        </>
      }
    >
      <SheetHeading
        title={t('driver.counteroffer.title')}
        detail={t('driver.counteroffer.passengerPrice', { price: formatPrice(item.offeredPrice) })}
      />
      <RouteCard pickup={item.pickup} dropoff={item.dropoff} numberOfLines={1} />
      <PriceStepper
        label={t('driver.counteroffer.priceLabel')}
        value={price}
        onChange={setPrice}
        min={item.minCounterPrice}
        max={item.maxCounterPrice}
        hint={t('driver.counteroffer.range', {
          min: item.minCounterPrice,
          max: formatPrice(item.maxCounterPrice),
        })}
        error={priceError}
      />
      {suggestedPrices.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t('driver.counteroffer.suggestions')}
          style={styles.row}
        >
          {suggestedPrices.map((suggestedPrice) => (
            <OptionButton
              key={suggestedPrice}
              label={formatPrice(suggestedPrice)}
              selected={suggestedPrice === price}
              onPress={() => setPrice(suggestedPrice)}
            />
          ))}
        </View>
      )}
      <ArrivalPicker drivingTimeMin={item.etaMin} etaMin={etaMin} onChange={setEtaMin} />
    </MapScene>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
});
