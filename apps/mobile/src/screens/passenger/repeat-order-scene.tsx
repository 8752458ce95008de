import type { Order, OrderRequest } from '@porukam/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  MapScene,
  MapTopBar,
  MenuButton,
  showErrorToast,
  useRouteMap,
} from '../../components';
import { useBackButton } from '../../navigation/use-back-button';
import { dismissCurrentOrder, useCreateOrder } from '../../queries/orders';
import { useIsOnline } from '../../stores/connection-store';

interface RepeatOrderSceneProps {
  /** An order that ended without a ride. */
  order: Order;
  /** The fields in which the new order differs from `order`. */
  changes: Partial<OrderRequest>;
  actionLabel: string;
  disabled?: boolean;
  children: ReactNode;
}

/** Shows the route of `order`, and sends the order again with one tap. */
export function RepeatOrderScene({
  order,
  changes,
  actionLabel,
  disabled = false,
  children,
}: RepeatOrderSceneProps) {
  const { t } = useTranslation();
  const map = useRouteMap(order);
  const isOnline = useIsOnline();
  const createOrder = useCreateOrder();

  useBackButton(dismissCurrentOrder);

  function repeatOrder() {
    const request: OrderRequest = {
      pickup: order.pickup,
      dropoff: order.dropoff,
      offeredPrice: order.offeredPrice,
      paymentMethod: order.paymentMethod,
      comment: order.comment,
      entranceNumber: order.entranceNumber,
      useBonus: order.useBonus,
      autoAccept: order.autoAccept,
      ...changes,
    };
    createOrder.mutate(request, { onError: showErrorToast });
  }

  return (
    <MapScene
      map={map}
      topBar={<MapTopBar left={<MenuButton variant="map" />} />}
      footer={
        <>
          <Button
            label={actionLabel}
            disabled={disabled || !isOnline}
            loading={createOrder.isPending}
            onPress={repeatOrder}
          />
          <Button variant="text" label={t('passenger.backToMap')} onPress={dismissCurrentOrder} />
        </>
      }
    >
      {children}
    </MapScene>
  );
}
