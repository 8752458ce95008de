import type { Order } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPrice } from '../lib/format';
import { tabularNumerals } from '../theme';
import { Card, Divider } from './card';
import { Text } from './text';

interface AmountRow {
  label: string;
  /** A negative amount is a saving and is shown in green. */
  amount: number;
}

interface AmountRowsProps {
  rows: AmountRow[];
  total?: AmountRow;
  variant?: 'outline' | 'filled';
}

export function AmountRows({ rows, total, variant = 'filled' }: AmountRowsProps) {
  return (
    <Card variant={variant}>
      {rows.map((row) => (
        <AmountLine key={row.label} {...row} />
      ))}
      {total && (
        <>
          <Divider />
          <AmountLine isTotal {...total} />
        </>
      )}
    </Card>
  );
}

function AmountLine({ label, amount, isTotal = false }: AmountRow & { isTotal?: boolean }) {
  return (
    <View accessible style={styles.line}>
      <Text variant={isTotal ? 'bodyStrong' : 'body'} style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" color={amount < 0 ? 'success' : 'text'} style={tabularNumerals}>
        {formatPrice(amount)}
      </Text>
    </View>
  );
}

/** The passenger's receipt of an accepted order. */
export function PriceBreakdown({ order }: { order: Order }) {
  const { t } = useTranslation();
  const price = order.finalPrice ?? order.offeredPrice;
  const savings = [
    { label: t('common.price.discount'), amount: -order.discount },
    { label: t('common.price.bonus'), amount: -order.bonusSpent },
  ].filter(({ amount }) => amount < 0);

  return (
    <AmountRows
      rows={[{ label: t('common.price.agreed'), amount: price }, ...savings]}
      total={{ label: t('common.price.total'), amount: order.amountDue ?? price }}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
});
