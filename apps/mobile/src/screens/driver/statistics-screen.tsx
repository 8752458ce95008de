import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState, OptionButton, Screen, Skeleton } from '../../components';
import { getErrorMessage } from '../../lib/error-messages';
import { useDriverStatistics } from '../../queries/driver';
import { radii } from '../../theme';
import { StatisticsReport } from './statistics/statistics-report';

const PERIOD_NAMES = ['week', 'month'] as const;
const SKELETON_CARD_HEIGHTS = [260, 104, 160];

export function StatisticsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [periodName, setPeriodName] = useState<(typeof PERIOD_NAMES)[number]>('week');
  const { data: statistics, error, isFetching, refetch } = useDriverStatistics();

  function renderContent() {
    if (statistics) {
      return <StatisticsReport statistics={statistics} period={statistics[periodName]} />;
    }
    if (error) {
      return (
        <ErrorState message={getErrorMessage(error)} isRetrying={isFetching} onRetry={refetch} />
      );
    }
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
        {SKELETON_CARD_HEIGHTS.map((height) => (
          <Skeleton key={height} height={height} radius={radii.card} />
        ))}
      </View>
    );
  }

  return (
    <Screen
      title={t('driver.statistics.title')}
      onBack={navigation.goBack}
      contentStyle={styles.content}
    >
      <View role="radiogroup" aria-label={t('driver.statistics.period')} style={styles.periods}>
        {PERIOD_NAMES.map((name) => (
          <OptionButton
            key={name}
            label={t(`driver.statistics.${name}`)}
            selected={name === periodName}
            onPress={() => setPeriodName(name)}
          />
        ))}
      </View>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  periods: { flexDirection: 'row', gap: 10 },
});
