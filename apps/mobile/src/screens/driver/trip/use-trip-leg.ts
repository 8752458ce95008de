import type { Order, Place, Route } from '@porukam/api';

import { useDriverLocation } from '../../../queries/orders';

/** Where the driver is heading, and what remains of the way there. */
export function useTripLeg(order: Order): { destination: Place; route?: Route } {
  const { data: location } = useDriverLocation(order.id);
  if (order.status === 'driver_arrived') {
    return { destination: order.pickup };
  }
  if (order.status !== 'on_trip') {
    return { destination: order.pickup, route: location?.route };
  }
  // A location from before the start, such as the last one received offline, leads to the pickup.
  const isAfterStart =
    location && order.startedAt && Date.parse(location.recordedAt) > Date.parse(order.startedAt);
  return { destination: order.dropoff, route: (isAfterStart && location.route) || order };
}
