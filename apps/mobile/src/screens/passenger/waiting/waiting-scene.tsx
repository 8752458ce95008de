import type { Offer, Order } from '@porukam/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import {
  Button,
  MapTopBar,
  MenuButton,
  Notice,
  PriceStepper,
  RouteCard,
  StatusPill,
} from '../../../components';
import { formatPrice, useFormatters } from '../../../lib/format';
import { useServerEvent } from '../../../lib/socket';
import { useBackButton } from '../../../navigation/use-back-button';
import { usePlatform } from '../../../platform';
import { useOffers } from '../../../queries/offers';
import { CancelSearchDialog } from './cancel-search-dialog';
import { OfferList } from './offer-list';
import { SearchHeader } from './search-header';
import { SearchScene } from './search-scene';
import { usePriceRaise } from './use-price-raise';

const OFFER_SHEET_HEIGHT_RATIO = 0.72;

/** Offers leave the list only when the passenger's own raise has made them obsolete. */
function selectListedOffers(offers: Offer[], offeredPrice: number) {
  return offers.filter((offer) => offer.price >= offeredPrice);
}

export function WaitingScene({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const offersQuery = useOffers(order.id);
  const offers = selectListedOffers(offersQuery.data ?? [], order.offeredPrice);
  const openOfferCount = offers.filter((offer) => offer.status === 'open').length;
  const [isRaising, setIsRaising] = useState(false);
  const [isCancelling, setIsCancelling] = useState(false);
  const stopRaising = () => setIsRaising(false);
  const { canRaise, stepperProps, buttonProps } = usePriceRaise(order, stopRaising);
  const isListShown = offers.length > 0 && !isRaising;

  useNewOfferFeedback();
  useBackButton(isRaising ? stopRaising : undefined);

  const title =
    openOfferCount > 0
      ? t('passenger.offers.count', { count: openOfferCount })
      : t('passenger.waiting.title');
  const recipients =
    order.recipientCount > 0
      ? t('passenger.waiting.recipients', { count: order.recipientCount })
      : t('passenger.waiting.noRecipients');
  const radius = t('passenger.waiting.radius', { radius: formatDistance(order.radiusM) });

  const listContent = (
    <>
      <SearchHeader
        order={order}
        title={title}
        subtitle={t('passenger.waiting.currentPrice', { price: formatPrice(order.offeredPrice) })}
      />
      <OfferList offers={offers} offeredPrice={order.offeredPrice} />
    </>
  );
  const listFooter = (
    <View style={styles.buttons}>
      <Button
        variant="dangerOutline"
        label={t('passenger.waiting.cancelShort')}
        onPress={() => setIsCancelling(true)}
        style={styles.cancelButton}
      />
      <Button
        variant="outline"
        label={t('passenger.waiting.raise')}
        disabled={!canRaise}
        onPress={() => setIsRaising(true)}
        style={styles.raiseButton}
      />
    </View>
  );

  const raiseContent = (
    <>
      <SearchHeader order={order} title={title} subtitle={recipients} />
      <RouteCard pickup={order.pickup} dropoff={order.dropoff} numberOfLines={1} />
      {offersQuery.isLoadingError && (
        <Notice
          tone="warning"
          message={t('passenger.offers.loadFailed')}
          action={{ label: t('common.retry'), onPress: () => void offersQuery.refetch() }}
        />
      )}
      {canRaise && <PriceStepper {...stepperProps} />}
    </>
  );
  const raiseFooter = (
    <>
      {canRaise && <Button {...buttonProps} />}
      {isRaising ? (
        <Button variant="text" label={t('passenger.offers.back')} onPress={stopRaising} />
      ) : (
        <Button
          variant="dangerText"
          label={t('passenger.waiting.cancel')}
          onPress={() => setIsCancelling(true)}
        />
      )}
    </>
  );

  return (
    <>
      <SearchScene
        order={order}
        topBar={
          <MapTopBar left={<MenuButton variant="map" />} center={<StatusPill label={radius} />} />
        }
        heightRatio={isListShown ? OFFER_SHEET_HEIGHT_RATIO : undefined}
        footer={isListShown ? listFooter : raiseFooter}
      >
        {isListShown ? listContent : raiseContent}
      </SearchScene>
      <CancelSearchDialog
        orderId={order.id}
        visible={isCancelling}
        onDismiss={() => setIsCancelling(false)}
      />
    </>
  );
}

/** Plays a haptic for each new offer and announces it to screen readers. */
function useNewOfferFeedback() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { playHaptic } = usePlatform();

  useServerEvent('offer:new', (offer) => {
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(
      t('passenger.offers.announcement', {
        name: offer.driver.name,
        price: formatPrice(offer.price),
        duration: formatDuration(offer.etaMin * 60),
      }),
    );
  });
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10 },
  cancelButton: { minWidth: '34%', flexShrink: 1 },
  raiseButton: { flexGrow: 1, flexShrink: 1 },
});
