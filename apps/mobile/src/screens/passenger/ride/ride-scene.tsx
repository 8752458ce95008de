import type { Order } from '@porukam/api';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  DriverRow,
  MapTopBar,
  MenuButton,
  RouteBadges,
  RouteCard,
  StatusPill,
  Text,
} from '../../../components';
import { formatPrice, useFormatters } from '../../../lib/format';
import { usePlatform } from '../../../platform';
import { usePaymentChoice } from '../payment/use-payment-choice';
import { SavingsNotice } from '../savings-notice';
import { RideActions } from './ride-actions';
import { getRideStage, RideProgress } from './ride-progress';
import { TrackingScene } from './tracking-scene';

export function RideScene({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { playHaptic } = usePlatform();
  const stage = getRideStage(order.status);

  useEffect(() => {
    if (stage === 'arrived') playHaptic('success');
  }, [stage, playHaptic]);

  const statusPill = <StatusPill label={t(`passenger.ride.${stage}.status`)} />;
  return (
    <TrackingScene
      order={order}
      topBar={<MapTopBar left={<MenuButton variant="map" />} center={statusPill} />}
      footer={<RideActions order={order} />}
    >
      <RideProgress order={order} />
      {order.driver && <DriverRow driver={order.driver} right={<AmountDue order={order} />} />}
      <RouteCard
        pickup={order.pickup}
        dropoff={order.dropoff}
        numberOfLines={1}
        pickupRight={
          stage !== 'onTrip' &&
          order.entranceNumber && (
            <Text variant="caption" color="textSecondary">
              {t('common.entrance', { number: order.entranceNumber })}
            </Text>
          )
        }
      />
      <RouteBadges route={order} />
      <SavingsNotice discount={order.discount} bonusSpent={order.bonusSpent} />
    </TrackingScene>
  );
}

function AmountDue({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatCard } = useFormatters();
  const { defaultCard } = usePaymentChoice();
  const card = defaultCard ? formatCard(defaultCard.brand, defaultCard.last4) : t('common.card');

  return (
    <View accessible>
      <Text variant="title" align="right">
        {formatPrice(order.amountDue ?? order.offeredPrice)}
      </Text>
      <Text variant="caption" color="textSecondary" align="right" maxFontSizeMultiplier={1.3}>
        {order.paymentMethod === 'card' ? card : t('common.cash')}
      </Text>
    </View>
  );
}
