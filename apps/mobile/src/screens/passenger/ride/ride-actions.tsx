import type { CancelReason, Order } from '@porukam/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  CancelOrderDialog,
  FieldMessage,
  IconButton,
  SafetyDialog,
  useDialPhone,
  useShareTrip,
} from '../../../components';
import { submitTripAction, useQueuedTripActions } from '../../../queries/trip-actions';
import { useIsOnline } from '../../../stores/connection-store';

const CANCEL_REASONS: CancelReason[] = [
  'plans_changed',
  'wrong_address',
  'driver_too_far',
  'driver_asked',
  'other',
];

export function RideActions({ order }: { order: Order }) {
  const { t } = useTranslation();
  const dialPhone = useDialPhone();
  const shareTrip = useShareTrip(order);
  const [openDialog, setOpenDialog] = useState<'safety' | 'cancel'>();
  const closeDialog = () => setOpenDialog(undefined);
  const phone = order.driver?.phone;
  const canCancel = order.status !== 'on_trip';
  const isCancelQueued = useQueuedTripActions(order.id).length > 0;
  const isOnline = useIsOnline();

  function cancelRide(reason: CancelReason | undefined) {
    closeDialog();
    submitTripAction({ orderId: order.id, type: 'cancel', reason });
  }

  return (
    <>
      <View style={styles.row}>
        <Button
          icon="call"
          label={t('common.call')}
          disabled={!phone}
          onPress={() => phone && dialPhone(phone)}
          style={styles.callButton}
        />
        <IconButton
          variant="outline"
          icon="share-outline"
          label={t('common.safety.share')}
          onPress={shareTrip}
        />
        <IconButton
          variant="outline"
          icon="shield-checkmark-outline"
          label={t('common.safety.title')}
          onPress={() => setOpenDialog('safety')}
        />
      </View>
      {canCancel && (
        <Button
          variant="dangerText"
          label={t('passenger.ride.cancel')}
          loading={isCancelQueued}
          onPress={() => setOpenDialog('cancel')}
        />
      )}
      {isCancelQueued && !isOnline && (
        <FieldMessage align="center" hint={t('passenger.ride.cancelQueued')} />
      )}
      <SafetyDialog order={order} visible={openDialog === 'safety'} onDismiss={closeDialog} />
      <CancelOrderDialog
        visible={canCancel && openDialog === 'cancel'}
        reasons={CANCEL_REASONS}
        onConfirm={cancelRide}
        onDismiss={closeDialog}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  callButton: { flex: 1 },
});
