import type { Order } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AmountRows,
  Button,
  Card,
  IconCircle,
  Notice,
  RouteCard,
  Screen,
  Text,
  useDialPhone,
} from '../../../components';
import { formatPrice, useFormatters } from '../../../lib/format';
import { useBackButton } from '../../../navigation/use-back-button';
import { dismissCurrentOrder } from '../../../queries/orders';
import { splitFare } from './fare';
import { NonPaymentReport } from './non-payment-report';
import { QueuedActionsNotice } from './queued-actions-notice';
import { useDoubleTapGuard } from './use-double-tap-guard';

function PaymentNotice({ order }: { order: Order }) {
  const { t } = useTranslation();
  const dialPhone = useDialPhone();
  const phone = order.passenger?.phone;

  if (order.isNonPaymentReported) {
    return <NonPaymentReport order={order} />;
  }
  if (order.isSwitchedToCash) {
    const amount = formatPrice(splitFare(order).passengerAmount);
    return (
      <Notice
        tone="warning"
        icon="cash-outline"
        title={t('driver.summary.switchedTitle')}
        message={t('driver.summary.switched', { amount })}
      />
    );
  }
  if (order.paymentStatus === 'due') {
    return (
      <Notice
        tone="warning"
        icon="card-outline"
        title={t('driver.summary.dueTitle')}
        message={t('driver.summary.due')}
        action={phone ? { label: t('common.call'), onPress: () => dialPhone(phone) } : undefined}
      />
    );
  }
  if (order.paymentStatus === 'pending') {
    return <Notice tone="accent" icon="hourglass-outline" message={t('driver.summary.pending')} />;
  }
  return null;
}

export function TripSummaryScreen({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatRouteLength } = useFormatters();
  const { isGuarded } = useDoubleTapGuard({ isInitiallyGuarded: true });
  useBackButton(dismissCurrentOrder);
  const { earnings, subsidy, passengerAmount } = splitFare(order);
  const collectsCash = order.paymentMethod === 'cash' && passengerAmount > 0;
  const cashlessKey =
    order.paymentStatus === 'due' ? 'driver.fare.cardPayment' : 'driver.fare.noCash';
  const rows = [
    { label: t(`driver.statistics.${order.paymentMethod}`), amount: passengerAmount },
    { label: t('driver.fare.subsidy'), amount: subsidy },
  ].filter(({ amount }) => amount > 0);

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('driver.summary.done')}
            loading={isGuarded}
            onPress={dismissCurrentOrder}
          />
          {order.isSwitchedToCash && !order.isNonPaymentReported && (
            <NonPaymentReport order={order} />
          )}
        </>
      }
    >
      <View style={styles.hero}>
        <IconCircle icon="checkmark" tone="success" size={72} />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {t('driver.summary.title')}
        </Text>
        <Text variant="price">{formatPrice(collectsCash ? passengerAmount : earnings)}</Text>
        <Text color="textSecondary" align="center">
          {t(collectsCash ? 'driver.fare.collectCash' : cashlessKey)}
        </Text>
      </View>
      <QueuedActionsNotice orderId={order.id} />
      <PaymentNotice order={order} />
      <AmountRows rows={rows} total={{ label: t('driver.fare.earned'), amount: earnings }} />
      <Card style={styles.route}>
        <RouteCard pickup={order.pickup} dropoff={order.dropoff} />
        <Text variant="caption" color="textSecondary">
          {formatRouteLength(order)}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: 12 },
  title: { marginVertical: 12 },
  route: { gap: 4 },
});
