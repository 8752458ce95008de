import type { CancelReason, Order } from '@porukam/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CancelOrderDialog } from '../../../components';
import { usePlatform } from '../../../platform';
import { submitTripAction, useQueuedTripActions } from '../../../queries/trip-actions';
import { useDoubleTapGuard } from './use-double-tap-guard';

const CANCEL_REASONS: CancelReason[] = ['passenger_asked', 'wrong_address', 'car_problem', 'other'];

function getNextStep({ status }: Order) {
  if (status === 'on_trip') return { status: 'completed', labelKey: 'complete' } as const;
  if (status === 'driver_arrived') return { status: 'on_trip', labelKey: 'start' } as const;
  return { status: 'driver_arrived', labelKey: 'arrived' } as const;
}

export function TripButtons({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { playHaptic } = usePlatform();
  const { isGuarded, startGuard } = useDoubleTapGuard();
  const [isCancelDialogOpen, setIsCancelDialogOpen] = useState(false);
  const isCancelling = useQueuedTripActions(order.id).some(({ type }) => type === 'cancel');
  const nextStep = getNextStep(order);

  function advanceTrip() {
    startGuard();
    playHaptic('success');
    submitTripAction({ orderId: order.id, type: 'advance', status: nextStep.status });
  }

  function cancelTrip(reason: CancelReason | undefined) {
    setIsCancelDialogOpen(false);
    submitTripAction({ orderId: order.id, type: 'cancel', reason });
  }

  return (
    <>
      <Button
        label={t(`driver.trip.${nextStep.labelKey}`)}
        loading={isGuarded}
        disabled={isCancelling}
        onPress={advanceTrip}
      />
      {order.status !== 'on_trip' && (
        <Button
          variant="dangerText"
          label={t(isCancelling ? 'driver.trip.cancelling' : 'driver.trip.cancel')}
          loading={isCancelling}
          onPress={() => setIsCancelDialogOpen(true)}
        />
      )}
      <CancelOrderDialog
        visible={isCancelDialogOpen}
        reasons={CANCEL_REASONS}
        onConfirm={cancelTrip}
        onDismiss={() => setIsCancelDialogOpen(false)}
      />
    </>
  );
}
