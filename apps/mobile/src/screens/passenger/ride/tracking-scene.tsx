import type { DriverLocation, Order } from '@porukam/api';
import { useState } from 'react';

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

/** The location before `location`, from which the car glides. The camera must keep it in view. */
function usePreviousLocation(location: DriverLocation | null | undefined) {
  const [{ latest, previous }, setLocations] = useState({ latest: location, previous: location });
  if (location !== latest) {
    setLocations({ latest: location, previous: latest });
  }
  return previous;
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
  const previousLocation = usePreviousLocation(location);
  const glideStart = previousLocation ? [previousLocation] : [];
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
        camera: { fit: [target.coordinate, ...glideStart, ...cars, ...route] },
        cameraKey: order.status,
        markers: [target],
        route,
        cars,
      }}
      {...sceneProps}
    />
  );
}
