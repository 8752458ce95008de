import type { Order } from '@porukam/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  DriverRow,
  EMPTY_RATING,
  PriceBreakdown,
  RatingFields,
  RouteCard,
  Screen,
  showErrorToast,
  showToast,
  Text,
} from '../../../components';
import { hasErrorCode } from '../../../lib/api-error';
import { useBackButton } from '../../../navigation/use-back-button';
import { dismissCurrentOrder, useRateOrder } from '../../../queries/orders';
import { DuePaymentActions } from './due-payment-actions';
import { PaymentResult } from './payment-result';

/** The receipt of a completed order, with its rating form or, first, its due payment. */
export function RideSummaryScreen({ order }: { order: Order }) {
  const { t } = useTranslation();
  const [rating, setRating] = useState(EMPTY_RATING);
  const rateOrder = useRateOrder();
  const isDue = order.paymentStatus === 'due';
  const canRate = !isDue && order.rateableUntil !== undefined;

  useBackButton(dismissCurrentOrder);

  function submitRating() {
    const onSuccess = () => {
      showToast(t('passenger.rating.thanks'), 'success');
      dismissCurrentOrder();
    };
    const onError = (error: Error) => {
      showErrorToast(error);
      if (hasErrorCode(error, 'already_rated') || hasErrorCode(error, 'rating_unavailable')) {
        dismissCurrentOrder();
      }
    };
    rateOrder.mutate({ orderId: order.id, ...rating }, { onSuccess, onError });
  }

  const footer = (
    <>
      {isDue && <DuePaymentActions order={order} />}
      {canRate && (
        <Button
          label={t('passenger.rating.send')}
          disabled={rating.stars === 0}
          loading={rateOrder.isPending}
          onPress={submitRating}
        />
      )}
      {isDue || canRate ? (
        <Button variant="text" label={t('passenger.rating.later')} onPress={dismissCurrentOrder} />
      ) : (
        <Button label={t('passenger.backToMap')} onPress={dismissCurrentOrder} />
      )}
    </>
  );
  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <PaymentResult hasIcon order={order} />
      {order.amountDue !== order.finalPrice && <PriceBreakdown order={order} />}
      {canRate && order.driver ? (
        <View style={styles.rating}>
          <Text role="heading" variant="title" align="center">
            {t('passenger.rating.title')}
          </Text>
          <View style={styles.driver}>
            <DriverRow driver={order.driver} />
          </View>
          <RatingFields value={rating} onChange={setRating} />
        </View>
      ) : (
        <Card>
          <RouteCard pickup={order.pickup} dropoff={order.dropoff} />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: 20 },
  rating: { gap: 10, paddingTop: 12 },
  driver: { maxWidth: '100%', alignSelf: 'center' },
});
