import type { Order } from '@porukam/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Dialog,
  EMPTY_RATING,
  RatingFields,
  showErrorToast,
  showToast,
  Stars,
  Text,
} from '../../components';
import { useRateOrder } from '../../queries/orders';
import { isRateable } from './order-details';

/** The passenger's rating of a past ride, or a way to give it while that is allowed. */
export function RideRating({ order }: { order: Order }) {
  const { t } = useTranslation();
  const rateOrder = useRateOrder();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [rating, setRating] = useState(EMPTY_RATING);

  if (order.rating) {
    return (
      <View style={styles.rating}>
        <View style={styles.row}>
          <Text color="textSecondary">{t('account.ride.yourRating')}</Text>
          <Stars value={order.rating.stars} />
        </View>
        {order.rating.comment ? <Text>{order.rating.comment}</Text> : null}
      </View>
    );
  }
  if (!isRateable(order)) {
    return null;
  }

  // A toast reports the result, because the refetched order may close the dialog in either case.
  function sendRating() {
    rateOrder.mutate(
      { orderId: order.id, ...rating },
      {
        onSuccess: () => showToast(t('account.ride.rated'), 'success'),
        onError: showErrorToast,
      },
    );
  }

  const closeDialog = () => setIsDialogOpen(false);

  return (
    <>
      <Button
        variant="tonal"
        size="medium"
        icon="star-outline"
        style={styles.button}
        label={t('account.ride.rate')}
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        visible={isDialogOpen}
        title={t('account.ride.rateTitle')}
        onDismiss={closeDialog}
        actions={
          <>
            <Button
              label={t('account.ride.sendRating')}
              disabled={rating.stars === 0}
              loading={rateOrder.isPending}
              onPress={sendRating}
            />
            <Button variant="text" label={t('common.cancel')} onPress={closeDialog} />
          </>
        }
      >
        <RatingFields value={rating} onChange={setRating} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  rating: { gap: 6, paddingBottom: 10 },
  button: { marginBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
