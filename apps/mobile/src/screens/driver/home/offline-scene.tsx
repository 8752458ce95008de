import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, Text } from '../../../components';
import { useIsOnline } from '../../../stores/connection-store';
import { DriverMapScene } from '../driver-map-scene';
import { TodaySummary } from './today-summary';
import type { ShiftControls } from './use-shift-controls';

export function OfflineScene({ topBar, shift }: { topBar: ReactNode; shift: ShiftControls }) {
  const { t } = useTranslation();
  const isConnected = useIsOnline();

  if (shift.permission === 'denied') {
    return (
      <DriverMapScene
        topBar={topBar}
        hasLocationPermission={false}
        footer={<Button label={t('driver.shift.allowLocation')} onPress={shift.allowLocation} />}
      >
        <EmptyState
          isCompact
          icon="location-outline"
          tone="warning"
          title={t('driver.shift.deniedTitle')}
          message={t('driver.shift.deniedMessage')}
        />
      </DriverMapScene>
    );
  }

  return (
    <DriverMapScene
      topBar={topBar}
      hasLocationPermission={shift.permission === 'granted'}
      footer={
        <Button
          label={t('driver.shift.goOnline')}
          loading={shift.isPending}
          disabled={!isConnected}
          onPress={() => shift.setOnline(true)}
        />
      }
    >
      <View>
        <Text role="heading" variant="title">
          {t('driver.shift.offlineTitle')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('driver.shift.offlineMessage')}
        </Text>
      </View>
      <TodaySummary />
    </DriverMapScene>
  );
}
