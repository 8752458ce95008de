import type { Order } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../../components';
import { formatPrice } from '../../../lib/format';
import { splitFare } from './fare';

export function FareCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { earnings, subsidy, passengerAmount } = splitFare(order);
  const isCash = order.paymentMethod === 'cash';

  return (
    <Card accessible variant="filled" style={styles.card}>
      <View style={styles.row}>
        <Text style={styles.fill}>
          {t(isCash ? 'driver.fare.collectCash' : 'driver.fare.cardPayment')}
        </Text>
        <Text variant="title">{formatPrice(isCash ? passengerAmount : earnings)}</Text>
      </View>
      {!isCash && (
        <Text variant="caption" color="textSecondary">
          {t('driver.fare.noCash')}
        </Text>
      )}
      {isCash && subsidy > 0 && (
        <View style={styles.row}>
          <Text variant="caption" color="textSecondary" style={styles.fill}>
            {t('driver.fare.subsidy')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatPrice(subsidy)}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
});
