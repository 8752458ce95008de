import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Skeleton, Text, Touchable } from '../../../components';
import { formatPrice, useFormatters } from '../../../lib/format';
import { useDriverStatistics } from '../../../queries/driver';
import { createThemedStyles, radii } from '../../../theme';

const HEIGHT = 72;

/** Today's figures, which open the statistics. Renders nothing when they fail to load. */
export function TodaySummary() {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: statistics, isPending } = useDriverStatistics();
  const today = statistics?.week.days.at(-1);

  if (!statistics || !today) {
    return isPending ? <Skeleton height={HEIGHT} radius={radii.card} /> : null;
  }

  const { rating } = statistics;
  const figures = [
    { label: t('driver.shift.today'), value: formatPrice(today.earnings) },
    { label: t('driver.statistics.rides'), value: String(today.rideCount) },
    {
      label: t('driver.statistics.rating'),
      value: rating === undefined ? t('common.rating.new') : formatRating(rating),
    },
  ];
  return (
    <Touchable onPress={() => navigation.navigate('DriverStatistics')} style={styles.card}>
      {figures.map(({ label, value }) => (
        <View key={label} style={styles.figure}>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
          <Text variant="subtitle" maxFontSizeMultiplier={1.2}>
            {value}
          </Text>
        </View>
      ))}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  figure: { flexGrow: 1, gap: 2 },
}));
