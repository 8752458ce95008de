import type { Order, OrderStatus } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ElapsedTimer, Plate, Text } from '../../../components';
import { useFormatters } from '../../../lib/format';
import { useDriverLocation } from '../../../queries/orders';
import { createThemedStyles, radii } from '../../../theme';

const RIDE_STAGES = ['arriving', 'arrived', 'onTrip'] as const;

export function getRideStage(status: OrderStatus): (typeof RIDE_STAGES)[number] {
  if (status === 'on_trip') return 'onTrip';
  return status === 'driver_arrived' ? 'arrived' : 'arriving';
}

/** The live arrival time or the waiting timer, the plate, and the three stages of a ride. */
export function RideProgress({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const styles = useStyles();
  const { data: location } = useDriverLocation(order.id);
  const stage = getRideStage(order.status);
  const plannedDurationS = stage === 'onTrip' ? order.durationS : (order.etaMin ?? 0) * 60;
  const duration = formatDuration(location?.route?.durationS ?? plannedDurationS);

  return (
    <View style={styles.progress}>
      <View style={styles.headline}>
        <View>
          <Text role="heading" variant="title">
            {t(`passenger.ride.${stage}.title`, { duration })}
          </Text>
          {stage === 'arrived' && order.arrivedAt && (
            <View accessible style={styles.waiting}>
              <Text variant="caption" color="textSecondary">
                {t('passenger.ride.waiting')}
              </Text>
              <ElapsedTimer since={order.arrivedAt} variant="label" color="accent" />
            </View>
          )}
        </View>
        {order.driver && <Plate size="large" plate={order.driver.plate} />}
      </View>
      <View style={styles.stages}>
        {RIDE_STAGES.map((name, index) => (
          <View
            key={name}
            style={[styles.stage, index <= RIDE_STAGES.indexOf(stage) && styles.reachedStage]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: { gap: 14, paddingTop: 4, paddingBottom: 2 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  waiting: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stages: { flexDirection: 'row', gap: 6 },
  stage: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.outline },
  reachedStage: { backgroundColor: colors.accent },
}));
