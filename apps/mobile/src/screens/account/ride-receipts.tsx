import type { Order } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountRows, Notice, PriceBreakdown } from '../../components';
import { useFormatters } from '../../lib/format';
import { useReturnHome } from '../../navigation/use-return-home';
import { splitFare } from '../driver/trip/fare';
import { NonPaymentReport } from '../driver/trip/non-payment-report';

export function PassengerReceipt({ order }: { order: Order }) {
  return (
    <View style={styles.receipt}>
      <PriceBreakdown order={order} />
      <PaymentNotice order={order} />
    </View>
  );
}

function PaymentNotice({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatCard } = useFormatters();
  const returnHome = useReturnHome();
  const { paymentStatus, paymentMethod, payment } = order;

  if (paymentStatus === 'due') {
    return (
      <Notice
        tone="error"
        icon="alert-circle"
        title={t('account.history.paymentDue')}
        message={t('account.ride.dueMessage')}
        action={{ label: t('account.ride.pay'), onPress: returnHome }}
      />
    );
  }
  if (paymentStatus === 'pending') {
    return <Notice tone="warning" icon="time-outline" message={t('account.ride.pendingMessage')} />;
  }
  const cardMessage = payment
    ? t('account.ride.paidWith', { card: formatCard(payment.cardBrand, payment.cardLast4) })
    : t('account.ride.nothingToPay');
  return (
    <Notice
      tone="success"
      icon="checkmark-circle"
      message={paymentMethod === 'cash' ? t('account.ride.paidInCash') : cardMessage}
    />
  );
}

export function DriverReceipt({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { earnings, subsidy, passengerAmount } = splitFare(order);
  const fareLabel = t(
    order.paymentMethod === 'cash' ? 'account.ride.cashFare' : 'account.ride.cardFare',
  );

  return (
    <View style={styles.receipt}>
      <AmountRows
        rows={[
          { label: fareLabel, amount: passengerAmount },
          ...(subsidy > 0 ? [{ label: t('account.ride.subsidy'), amount: subsidy }] : []),
        ]}
        total={{ label: t('account.ride.earned'), amount: earnings }}
      />
      {order.isSwitchedToCash && <NonPaymentReport order={order} />}
    </View>
  );
}

const styles = StyleSheet.create({
  receipt: { gap: 8 },
});
