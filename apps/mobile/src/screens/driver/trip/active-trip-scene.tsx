import type { Order } from '@porukam/api';
import { useEffect } from 'react';

import { Notice, RouteBadges } from '../../../components';
import { usePlatform } from '../../../platform';
import { submitTripAction } from '../../../queries/trip-actions';
import { FareCard } from './fare-card';
import { PassengerRow } from './passenger-row';
import { QueuedActionsNotice } from './queued-actions-notice';
import { TripButtons } from './trip-buttons';
import { TripMapScene } from './trip-map-scene';
import { WaitingPanel } from './waiting-panel';

export function ActiveTripScene({ order }: { order: Order }) {
  const { keepScreenAwake, playHaptic } = usePlatform();
  const { id: orderId, status, comment } = order;

  useEffect(() => keepScreenAwake(), [keepScreenAwake]);

  useEffect(() => {
    if (status !== 'accepted') return;
    playHaptic('success');
    submitTripAction({ orderId, type: 'advance', status: 'driver_arriving' });
  }, [orderId, status, playHaptic]);

  return (
    <TripMapScene order={order} footer={<TripButtons order={order} />}>
      <QueuedActionsNotice orderId={orderId} />
      {status === 'driver_arrived' && <WaitingPanel order={order} />}
      <PassengerRow order={order} />
      {comment && status !== 'on_trip' ? (
        <Notice icon="chatbubble-outline" message={comment} />
      ) : null}
      <RouteBadges route={order} />
      <FareCard order={order} />
    </TripMapScene>
  );
}
