import type { Order } from '@porukam/api';
import { useTranslation } from 'react-i18next';

import {
  Button,
  MapScene,
  MapTopBar,
  MenuButton,
  Notice,
  showToast,
  useDialPhone,
  useRouteMap,
} from '../../../components';
import { formatPrice } from '../../../lib/format';
import { useServerEvent } from '../../../lib/socket';
import { DuePaymentActions } from './due-payment-actions';
import { PaymentResult } from './payment-result';

/** Replaces the map home while the payment of `order` is pending or due. */
export function UnpaidOrderScene({ order }: { order: Order }) {
  const { t } = useTranslation();
  const map = useRouteMap({ ...order, durationS: undefined });
  const dialPhone = useDialPhone();
  const isDue = order.paymentStatus === 'due';
  const phone = order.driver?.phone;

  // A settled order leaves this scene, so a toast carries the result.
  useServerEvent('order:status', ({ order: changedOrder }) => {
    if (changedOrder?.id === order.id && changedOrder.paymentStatus === 'paid') {
      const amount = formatPrice(order.amountDue ?? 0);
      showToast(
        t(`passenger.payment.settled.${changedOrder.paymentMethod}`, { amount }),
        'success',
      );
    }
  });

  return (
    <MapScene
      map={map}
      topBar={<MapTopBar left={<MenuButton variant="map" />} />}
      footer={
        <>
          {isDue && <DuePaymentActions order={order} />}
          {phone && (
            <Button
              variant="text"
              icon="call"
              label={t('passenger.payment.callDriver')}
              onPress={() => dialPhone(phone)}
            />
          )}
        </>
      }
    >
      <PaymentResult order={order} />
      <Notice
        tone={isDue ? 'error' : 'warning'}
        message={t(isDue ? 'passenger.payment.blockedByDue' : 'passenger.payment.blockedByPending')}
      />
    </MapScene>
  );
}
