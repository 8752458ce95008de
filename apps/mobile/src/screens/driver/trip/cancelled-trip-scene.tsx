import type { Order } from '@porukam/api';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, MapScene, useAnnouncement, useRouteMap } from '../../../components';
import { useBackButton } from '../../../navigation/use-back-button';
import { usePlatform } from '../../../platform';
import { dismissCurrentOrder } from '../../../queries/orders';

const TITLE_KEYS = {
  passenger: 'driver.trip.cancelledByPassenger',
  driver: 'driver.trip.cancelledByDriver',
  operator: 'driver.trip.cancelledByOperator',
  system: 'driver.notifications.orderCancelled',
} as const;

export function CancelledTripScene({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { playHaptic } = usePlatform();
  const { cancelledBy = 'system', cancelReason, pickup, dropoff, polyline } = order;
  const map = useRouteMap({ pickup, dropoff, polyline });

  useEffect(() => playHaptic('warning'), [playHaptic]);
  useAnnouncement(t(TITLE_KEYS[cancelledBy]));
  useBackButton(dismissCurrentOrder);

  const reason =
    cancelReason &&
    t('driver.trip.cancelReason', { reason: t(`common.cancelReasons.${cancelReason}`) });
  return (
    <MapScene
      map={map}
      footer={
        <Button label={t('driver.counteroffer.backToOrders')} onPress={dismissCurrentOrder} />
      }
    >
      <EmptyState
        isCompact
        icon="close"
        tone="error"
        title={t(TITLE_KEYS[cancelledBy])}
        message={reason ?? t('driver.trip.cancelledMessage')}
      />
    </MapScene>
  );
}
