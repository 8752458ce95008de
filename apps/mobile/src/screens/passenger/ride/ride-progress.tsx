import type { Order, OrderStatus } from '@porukam/api';
import { addMinutes } from 'date-fns/addMinutes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ElapsedTimer, Plate, Text } from '../../../components';
import { useFormatters } from '../../../lib/format';
import { getServerTimeMs } from '../../../lib/server-clock';
import { useCity } from '../../../queries/account';
import { useDriverLocation } from '../../../queries/orders';
import { createThemedStyles, radii } from '../../../theme';

const RIDE_STAGES = ['arriving', 'arrived', 'onTrip'] as const;
const MIN_PROMISE_DELAY_S = 180;

export function getRideStage(status: OrderStatus): (typeof RIDE_STAGES)[number] {
  if (status === 'on_trip') return 'onTrip';
  return status === 'driver_arrived' ? 'arrived' : 'arriving';
}

/** Shows the arrival time of the accepted offer while it is well after the drive of `durationS`. */
function PromisedTime({ order, durationS }: { order: Order; durationS: number }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { timeZone } = useCity();
  if (!order.acceptedAt || !order.etaMin) return null;

  const promisedAt = addMinutes(order.acceptedAt, order.etaMin);
  const delayS = (promisedAt.getTime() - getServerTimeMs()) / 1000 - durationS;
  if (delayS < MIN_PROMISE_DELAY_S) return null;

  return (
    <Text variant="caption" color="textSecondary">
      {t('passenger.ride.promisedTime', { time: formatTime(promisedAt.toISOString(), timeZone) })}
    </Text>
  );
}

/** The live arrival time or the waiting timer, the plate, and the three stages of a ride. */
export function RideProgress({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const styles = useStyles();
  const { data: location } = useDriverLocation(order.id);
  const stage = getRideStage(order.status);
  const plannedDurationS = stage === 'onTrip' ? order.durationS : (order.etaMin ?? 0) * 60;
  const durationS = location?.route?.durationS ?? plannedDurationS;

  return (
    <View style={styles.progress}>
      <View style={styles.headline}>
        <View>
          <Text role="heading" variant="title">
            {t(`passenger.ride.${stage}.title`, { duration: formatDuration(durationS) })}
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
      {stage === 'arriving' && <PromisedTime order={order} durationS={durationS} />}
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
