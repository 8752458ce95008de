import type { Place, Quote } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Button,
  MapBackButton,
  MapScene,
  MapTopBar,
  PriceStepper,
  RouteBadges,
  RouteCard,
  showErrorToast,
  SwitchRow,
  Text,
  useRouteMap,
} from '../../../components';
import { hasErrorCode } from '../../../lib/api-error';
import { formatPrice, useFormatters } from '../../../lib/format';
import { usePassengerNavigation } from '../../../navigation/passenger-routes';
import { useBackButton } from '../../../navigation/use-back-button';
import { useCity } from '../../../queries/account';
import { useCreateOrder, useNearbyDrivers, useQuote } from '../../../queries/orders';
import { extractPlace } from '../../../queries/places';
import { useIsOnline } from '../../../stores/connection-store';
import {
  setDraftRoute,
  updateDraft,
  useOrderDraftStore,
  type DraftPickup,
} from '../../../stores/order-draft-store';
import {
  useEntranceNumber,
  useOrderPreferencesStore,
} from '../../../stores/order-preferences-store';
import { usePaymentChoice } from '../payment/use-payment-choice';
import { useLabelledPlace } from '../places/use-labelled-place';
import { getPriceError } from '../price-limits';
import { EntranceButton } from './entrance-button';
import { OrderOptions } from './order-options';
import { QuoteError, QuoteSkeleton } from './quote-states';
import { Savings } from './savings';

function closePriceOffer() {
  setDraftRoute({ dropoff: undefined });
}

interface PriceOfferSceneProps {
  draftPickup: DraftPickup;
  dropoff: Place;
}

export function PriceOfferScene({ draftPickup, dropoff }: PriceOfferSceneProps) {
  const { t } = useTranslation();
  const { formatRouteLength } = useFormatters();
  const navigation = usePassengerNavigation();
  const pickup = useLabelledPlace(draftPickup);
  const { data: quote, error, isFetching, refetch } = useQuote(pickup, dropoff);
  const map = useRouteMap({ ...quote, pickup: draftPickup, dropoff });
  const isRouteRefused = !quote && hasErrorCode(error, 'validation_failed');

  useBackButton(closePriceOffer);

  return (
    <MapScene
      map={{ ...map, cameraKey: quote?.polyline }}
      topBar={<MapTopBar left={<MapBackButton onPress={closePriceOffer} />} />}
      footer={
        !isRouteRefused && <FindDriverButton pickup={pickup} dropoff={dropoff} quote={quote} />
      }
    >
      <RouteCard
        pickup={pickup ?? { label: t('passenger.places.findingAddress') }}
        dropoff={dropoff}
        pickupRight={pickup && <EntranceButton pickup={pickup} />}
        dropoffRight={
          quote && (
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {formatRouteLength(quote)}
            </Text>
          )
        }
        onPointPress={(point) => navigation.navigate('RouteSearch', { point })}
      />
      {quote && <PriceFields quote={quote} pickup={draftPickup} />}
      {!quote && !error && <QuoteSkeleton />}
      {!quote && error && (
        <QuoteError error={error} isRetrying={isFetching} onRetry={() => void refetch()} />
      )}
    </MapScene>
  );
}

function useOfferedPrice(quote: Quote | undefined) {
  const { t } = useTranslation();
  const price = useOrderDraftStore((draft) => draft.price) ?? quote?.suggestedFare ?? 0;
  return { price, priceError: quote && getPriceError(t, price, quote.minPrice, quote.maxPrice) };
}

function PriceFields({ quote, pickup }: { quote: Quote; pickup: DraftPickup }) {
  const { t } = useTranslation();
  const { price, priceError } = useOfferedPrice(quote);
  const autoAccept = useOrderPreferencesStore((preferences) => preferences.autoAccept);

  return (
    <>
      <RouteWarnings quote={quote} pickup={pickup} />
      <PriceStepper
        label={t('passenger.price.yourPrice')}
        value={price}
        onChange={(nextPrice) => updateDraft({ price: nextPrice })}
        min={quote.minPrice}
        max={quote.maxPrice}
        hint={t('passenger.price.suggested', { price: formatPrice(quote.suggestedFare) })}
        error={priceError}
      />
      <OrderOptions />
      <View>
        <Savings quote={quote} price={priceError ? undefined : price} />
        <SwitchRow
          label={t('passenger.price.autoAccept')}
          value={autoAccept}
          onValueChange={(value) => useOrderPreferencesStore.setState({ autoAccept: value })}
        />
      </View>
    </>
  );
}

function RouteWarnings({ quote, pickup }: { quote: Quote; pickup: DraftPickup }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { data: nearbyDrivers } = useNearbyDrivers(pickup);

  return (
    <RouteBadges route={quote}>
      {nearbyDrivers?.driverCount === 0 && (
        <Badge
          tone="warning"
          icon="car"
          label={t('passenger.price.noCars', { radius: formatDistance(nearbyDrivers.radiusM) })}
        />
      )}
    </RouteBadges>
  );
}

interface FindDriverButtonProps {
  pickup: Place | undefined;
  dropoff: Place;
  quote: Quote | undefined;
}

function FindDriverButton({ pickup, dropoff, quote }: FindDriverButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { price, priceError } = useOfferedPrice(quote);
  const { paymentMethod, isLoading } = usePaymentChoice();
  const entranceNumber = useEntranceNumber(useCity().id, pickup);
  const createOrder = useCreateOrder();

  function submitOrder(place: Place) {
    const { comment, useBonus } = useOrderDraftStore.getState();
    const request = {
      pickup: place,
      dropoff: extractPlace(dropoff),
      offeredPrice: price,
      paymentMethod,
      comment: comment || undefined,
      entranceNumber,
      useBonus,
      autoAccept: useOrderPreferencesStore.getState().autoAccept,
    };
    createOrder.mutate(request, { onError: showErrorToast });
  }

  return (
    <Button
      label={t('passenger.price.findDriver')}
      disabled={!quote || priceError !== undefined || !isOnline || isLoading}
      loading={createOrder.isPending}
      onPress={() => pickup && submitOrder(pickup)}
    />
  );
}
