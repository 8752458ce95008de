import type { DailyEarnings } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components';
import { formatPrice, useFormatters } from '../../../lib/format';
import { createThemedStyles } from '../../../theme';

const MAX_BAR_HEIGHT = 116;
const MIN_BAR_HEIGHT = 4;
const MAX_LABELLED_DAY_COUNT = 7;
/** A day is already a date in the city's time zone. Parsed as UTC, it must be shown as UTC. */
const DATE_TIME_ZONE = 'UTC';

function AxisLabel({ children }: { children: string }) {
  return (
    <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.2}>
      {children}
    </Text>
  );
}

/** One bar a day, with today highlighted. `days` is oldest first. */
export function EarningsChart({ days }: { days: DailyEarnings[] }) {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const styles = useStyles();
  const maxEarnings = Math.max(...days.map(({ earnings }) => earnings));
  const isLabelled = days.length <= MAX_LABELLED_DAY_COUNT;
  const axisDays = [days[0], days[Math.floor(days.length / 2)], days.at(-1)];

  return (
    <View style={styles.chart}>
      {maxEarnings === 0 && (
        <Text color="textSecondary" align="center" style={styles.emptyMessage}>
          {t('driver.statistics.noRides')}
        </Text>
      )}
      <View style={[styles.bars, { gap: isLabelled ? 8 : 3 }]}>
        {days.map(({ date, earnings }, index) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatDate(date, DATE_TIME_ZONE)}: ${formatPrice(earnings)}`}
            style={styles.column}
          >
            {isLabelled && earnings > 0 && (
              <Text
                variant="caption"
                color="textSecondary"
                align="center"
                allowFontScaling={false}
                style={styles.amount}
              >
                {earnings}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                index === days.length - 1 && styles.todayBar,
                earnings === 0 && styles.emptyBar,
                {
                  height: Math.max(
                    MIN_BAR_HEIGHT,
                    (earnings / (maxEarnings || 1)) * MAX_BAR_HEIGHT,
                  ),
                },
              ]}
            />
            {isLabelled && <AxisLabel>{formatWeekday(date, DATE_TIME_ZONE)}</AxisLabel>}
          </View>
        ))}
      </View>
      {!isLabelled && (
        <View aria-hidden style={styles.axis}>
          {axisDays.map(
            (day) =>
              day && <AxisLabel key={day.date}>{formatDate(day.date, DATE_TIME_ZONE)}</AxisLabel>,
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { height: MAX_BAR_HEIGHT + 46, gap: 4 },
  bars: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, gap: 4 },
  amount: { marginHorizontal: -4, fontSize: 11, lineHeight: 14 },
  bar: { borderRadius: 8, backgroundColor: colors.accent },
  todayBar: { backgroundColor: colors.highlight },
  emptyBar: { backgroundColor: colors.outline },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  emptyMessage: { position: 'absolute', top: 52, left: 0, right: 0 },
}));
