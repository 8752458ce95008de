import type { Order } from '@porukam/api';
import { useEffect } from 'react';

import { MapHost } from '../../components';
import { useCurrentOrder } from '../../queries/orders';
import { useUnpaidOrder } from '../../queries/payments';
import { resetDraft, useOrderDraftStore } from '../../stores/order-draft-store';
import { MapHomeScene } from './home/map-home-scene';
import { UnpaidOrderScene } from './payment/unpaid-order-scene';
import { RideSummaryScreen } from './payment/ride-summary-screen';
import { PriceOfferScene } from './price-offer/price-offer-scene';
import { CancelledScene } from './ride/cancelled-scene';
import { RideScene } from './ride/ride-scene';
import { ExpiredScene } from './waiting/expired-scene';
import { WaitingScene } from './waiting/waiting-scene';

/** Shows the scene of the current order's status or, without an order, of the draft. */
export function PassengerHomeScreen() {
  const order = useCurrentOrder();
  const orderId = order?.id;

  useEffect(() => {
    if (orderId) resetDraft();
  }, [orderId]);

  if (order?.status === 'completed') {
    return <RideSummaryScreen key={order.id} order={order} />;
  }
  return <MapHost>{order ? <OrderScene key={order.id} order={order} /> : <DraftScene />}</MapHost>;
}

function OrderScene({ order }: { order: Order }) {
  switch (order.status) {
    case 'searching':
      return <WaitingScene order={order} />;
    case 'expired':
      return <ExpiredScene order={order} />;
    case 'cancelled':
      return <CancelledScene order={order} />;
    default:
      return <RideScene order={order} />;
  }
}

function DraftScene() {
  const { data: unpaidOrder } = useUnpaidOrder();
  const pickup = useOrderDraftStore((draft) => draft.pickup);
  const dropoff = useOrderDraftStore((draft) => draft.dropoff);

  if (unpaidOrder) {
    return <UnpaidOrderScene order={unpaidOrder} />;
  }
  if (pickup && dropoff) {
    return <PriceOfferScene draftPickup={pickup} dropoff={dropoff} />;
  }
  return <MapHomeScene />;
}
