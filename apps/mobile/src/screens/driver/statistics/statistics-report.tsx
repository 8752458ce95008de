import type { DriverStatistics, EarningsPeriod } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountRows, Card, Icon, Text } from '../../../components';
import { formatPrice, useFormatters } from '../../../lib/format';
import { EarningsChart } from './earnings-chart';

type TileProps = { label: string; value: string; detail: string; hasStar?: boolean };

function FigureTile({ label, value, detail, hasStar = false }: TileProps) {
  return (
    <Card accessible style={styles.tile}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={styles.value}>
        {hasStar && <Icon name="star" size={20} color="star" />}
        <Text variant="title">{value}</Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    </Card>
  );
}

type Props = { statistics: DriverStatistics; period: EarningsPeriod };

export function StatisticsReport({ statistics, period }: Props) {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();
  const { rating, ratingCount, totalRideCount, owedAmount } = statistics;
  const { earnings, rideCount } = period;

  return (
    <>
      <Card style={styles.earnings}>
        <Text variant="caption" color="textSecondary">
          {t('driver.statistics.earned')}
        </Text>
        <Text variant="price">{formatPrice(earnings)}</Text>
        <EarningsChart days={period.days} />
      </Card>
      <View style={styles.tiles}>
        <FigureTile
          label={t('driver.statistics.rating')}
          hasStar={rating !== undefined}
          value={rating === undefined ? t('common.rating.new') : formatRating(rating)}
          detail={t('driver.statistics.ratingCount', { count: ratingCount })}
        />
        <FigureTile
          label={t('driver.statistics.rides')}
          value={String(rideCount)}
          detail={
            rideCount > 0
              ? t('driver.statistics.average', {
                  amount: formatPrice(Math.round(earnings / rideCount)),
                })
              : t('driver.statistics.totalRides', { total: totalRideCount })
          }
        />
      </View>
      <AmountRows
        variant="outline"
        rows={[
          { label: t('driver.statistics.cash'), amount: period.cashAmount },
          { label: t('driver.statistics.card'), amount: period.cardAmount },
          { label: t('driver.statistics.subsidy'), amount: period.subsidyAmount },
        ]}
        total={{ label: t('driver.statistics.owed'), amount: owedAmount }}
      />
      <Text variant="caption" color="textSecondary">
        {t('driver.statistics.owedHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  earnings: { gap: 2 },
  tiles: { flexDirection: 'row', gap: 12 },
  tile: { flex: 1, gap: 4 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
