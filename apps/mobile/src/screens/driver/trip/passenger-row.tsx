import type { Order } from '@porukam/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, IconButton, SafetyDialog, Text, useDialPhone } from '../../../components';
import { formatPlace, useFormatters } from '../../../lib/format';

export function PassengerRow({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatPersonName } = useFormatters();
  const dialPhone = useDialPhone();
  const [isSafetyOpen, setIsSafetyOpen] = useState(false);
  const name = formatPersonName(order.passenger?.name ?? '');
  const phone = order.passenger?.phone;

  return (
    <View style={styles.row}>
      <Avatar name={name} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {order.status === 'on_trip'
            ? t('driver.trip.pickup', { address: formatPlace(t, order.pickup) })
            : t('driver.trip.dropoff', { address: formatPlace(t, order.dropoff) })}
        </Text>
      </View>
      <IconButton
        icon="shield-checkmark-outline"
        label={t('common.safety.title')}
        onPress={() => setIsSafetyOpen(true)}
      />
      {phone && (
        <IconButton icon="call" label={t('common.call')} onPress={() => dialPhone(phone)} />
      )}
      <SafetyDialog order={order} visible={isSafetyOpen} onDismiss={() => setIsSafetyOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1, marginLeft: 4 },
});
