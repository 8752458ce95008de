import type { Order } from '@porukam/api';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Notice, showToast } from '../../../components';
import { formatPrice } from '../../../lib/format';
import { dismissCurrentOrder } from '../../../queries/orders';
import { RepeatOrderScene } from '../repeat-order-scene';

export function CancelledScene({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isCancelledByDriver = order.cancelledBy === 'driver';
  const isOwnCancellation = order.cancelledBy === 'passenger';

  useEffect(() => {
    if (isOwnCancellation) {
      showToast(t('passenger.cancelled.byPassenger'));
      dismissCurrentOrder();
    }
  }, [isOwnCancellation, t]);

  if (isOwnCancellation) {
    return null;
  }
  const actor = isCancelledByDriver ? 'byDriver' : 'byService';
  return (
    <RepeatOrderScene
      order={order}
      changes={isCancelledByDriver ? { excludedDriverId: order.driverId } : {}}
      actionLabel={t(`passenger.cancelled.${actor}.action`)}
    >
      <EmptyState
        isCompact
        icon="close"
        tone="error"
        title={t(`passenger.cancelled.${actor}.title`)}
        message={t(`passenger.cancelled.${actor}.message`, {
          price: formatPrice(order.offeredPrice),
        })}
      />
      {order.cancelReason && order.cancelReason !== 'other' && (
        <Notice
          icon="chatbubble-outline"
          message={t(`common.cancelReasons.${order.cancelReason}`)}
        />
      )}
    </RepeatOrderScene>
  );
}
