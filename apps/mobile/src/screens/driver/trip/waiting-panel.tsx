import type { Order } from '@porukam/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmDialog, ElapsedTimer, Text, useServerTimeMs } from '../../../components';
import { submitTripAction } from '../../../queries/trip-actions';

function NoShowButton({ orderId, allowedAt }: { orderId: string; allowedAt: string }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (useServerTimeMs() < Date.parse(allowedAt)) return null;

  function reportNoShow() {
    setIsConfirming(false);
    submitTripAction({ orderId, type: 'cancel', reason: 'passenger_no_show' });
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        size="medium"
        label={t('common.cancelReasons.passenger_no_show')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        visible={isConfirming}
        icon="person-remove-outline"
        title={t('common.cancelReasons.passenger_no_show')}
        message={t('driver.trip.noShowMessage')}
        confirmLabel={t('common.cancelOrder.confirm')}
        dismissLabel={t('driver.trip.keepWaiting')}
        onConfirm={reportNoShow}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}

export function WaitingPanel({ order: { id, arrivedAt, noShowAllowedAt } }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.row}>
        <Text variant="title">{t('driver.trip.waiting')}</Text>
        {arrivedAt && <ElapsedTimer since={arrivedAt} />}
      </View>
      {noShowAllowedAt && <NoShowButton orderId={id} allowedAt={noShowAllowedAt} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
