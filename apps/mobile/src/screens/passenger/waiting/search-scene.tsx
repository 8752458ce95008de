import type { Order } from '@porukam/api';
import { getBoundsOfDistance } from 'geolib';

import { createPickupMarker, MapScene, type MapSceneProps } from '../../../components';
import { useNearbyCars } from '../use-nearby-cars';

/** A MapScene that shows the dispatch radius of `order` and the cars around its pickup. */
export function SearchScene({
  order: { pickup, radiusM },
  ...sceneProps
}: Omit<MapSceneProps, 'map'> & { order: Order }) {
  const { cars } = useNearbyCars(pickup);
  const corners = getBoundsOfDistance(pickup, radiusM).map(({ latitude, longitude }) => ({
    lat: latitude,
    lon: longitude,
  }));

  return (
    <MapScene
      map={{
        camera: { fit: corners },
        pulse: { center: pickup, radiusM },
        markers: [createPickupMarker(pickup)],
        cars,
      }}
      {...sceneProps}
    />
  );
}
