import type { CancelReason, Order } from '@porukam/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  CancelOrderDialog,
  IconButton,
  SafetyDialog,
  useDialPhone,
  useShareTrip,
} from '../../../components';
import { submitTripAction } from '../../../queries/trip-actions';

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
          onPress={() => setOpenDialog('cancel')}
        />
      )}
      <SafetyDialog order={order} visible={openDialog === 'safety'} onDismiss={closeDialog} />
      <CancelOrderDialog
        visible={canCancel && openDialog === 'cancel'}
        reasons={CANCEL_REASONS}
        onConfirm={(reason) => submitTripAction({ orderId: order.id, type: 'cancel', reason })}
        onDismiss={closeDialog}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  callButton: { flex: 1 },
});
