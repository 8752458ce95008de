import type { Order } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle, Text, type IconName } from '../../../components';
import { formatPrice, useFormatters } from '../../../lib/format';
import type { Tone } from '../../../theme';

type PaymentOutcome = 'paid' | 'covered' | 'cash' | 'pending' | 'due';

const OUTCOME_STYLES: Record<PaymentOutcome, { icon: IconName; tone: Tone }> = {
  paid: { icon: 'checkmark', tone: 'success' },
  covered: { icon: 'gift-outline', tone: 'success' },
  cash: { icon: 'cash-outline', tone: 'accent' },
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  due: { icon: 'card-outline', tone: 'error' },
};

function getPaymentOutcome({ paymentStatus, paymentMethod, amountDue }: Order): PaymentOutcome {
  if (paymentStatus === 'pending' || paymentStatus === 'due') return paymentStatus;
  if (amountDue === 0) return 'covered';
  return paymentMethod === 'card' ? 'paid' : 'cash';
}

/** The amount due of a completed order and the state of its payment. */
export function PaymentResult({ order, hasIcon = false }: { order: Order; hasIcon?: boolean }) {
  const { t } = useTranslation();
  const { formatCard } = useFormatters();
  const outcome = getPaymentOutcome(order);
  const { payment } = order;
  const card = payment ? formatCard(payment.cardBrand, payment.cardLast4) : t('common.card');

  return (
    <View aria-live="polite" style={styles.result}>
      {hasIcon && <IconCircle {...OUTCOME_STYLES[outcome]} size={72} />}
      <View>
        <Text role="heading" variant="price" align="center">
          {formatPrice(order.amountDue ?? 0)}
        </Text>
        <Text
          variant={outcome === 'due' ? 'bodyStrong' : 'body'}
          color={outcome === 'due' ? 'error' : 'textSecondary'}
          align="center"
        >
          {t(`passenger.payment.outcomes.${outcome}`, { card })}
        </Text>
        {outcome === 'due' && (
          <Text variant="caption" color="textSecondary" align="center">
            {t(`passenger.payment.failures.${payment?.failure ?? 'declined'}`, { card })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center', gap: 10 },
});
