import type { Order } from '@porukam/api';

/** Splits the driver's earnings into the passenger's part and the part that the service adds. */
export function splitFare(order: Order) {
  const earnings = order.finalPrice ?? order.offeredPrice;
  const subsidy = order.discount + order.bonusSpent;
  return { earnings, subsidy, passengerAmount: earnings - subsidy };
}
