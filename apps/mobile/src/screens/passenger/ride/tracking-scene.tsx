import type { DriverLocation, Order } from '@porukam/api';

import {
  createDropoffMarker,
  createPickupMarker,
  decodePolyline,
  MapScene,
  type MapSceneProps,
} from '../../../components';
import { useDriverLocation } from '../../../queries/orders';

function getRemainingPolyline(order: Order, location: DriverLocation | null | undefined) {
  switch (order.status) {
    case 'driver_arrived':
      return '';
    case 'on_trip':
      return location?.route?.polyline ?? order.polyline;
    default:
      return location?.route?.polyline ?? '';
  }
}

/**
 * A MapScene that follows the driver's car. The sheet's content arrives as elements, so a new
 * position does not render it again.
 */
export function TrackingScene({
  order,
  ...sceneProps
}: Omit<MapSceneProps, 'map'> & { order: Order }) {
  const { data: location } = useDriverLocation(order.id);
  const route = decodePolyline(getRemainingPolyline(order, location));
  const target =
    order.status === 'on_trip'
      ? createDropoffMarker(order.dropoff)
      : createPickupMarker(order.pickup);
  const cars = location
    ? [{ id: 'driver', lat: location.lat, lon: location.lon, heading: location.heading }]
    : [];

  return (
    <MapScene
      map={{
        camera: { fit: [target.coordinate, ...cars, ...route] },
        cameraKey: order.status,
        markers: [target],
        route,
        cars,
      }}
      {...sceneProps}
    />
  );
}
