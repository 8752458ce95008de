import type { Order } from '@porukam/api';
import { getBoundsOfDistance } from 'geolib';

import { createPickupMarker, MapScene, type MapSceneProps } from '../../../components';
import type { Coordinate, MapViewProps } from '../../../platform';
import { useNearbyCars } from '../use-nearby-cars';

/** The camera pads what it fits, so fitting this share of the radius shows the whole circle. */
const FITTED_RADIUS_RATIO = 0.8;
const CLOSE_UP = { zoom: 14, radiusM: 320 };

type SearchView = Pick<MapViewProps, 'camera' | 'pulse'>;

function getRadiusView(center: Coordinate, radiusM: number): SearchView {
  const corners = getBoundsOfDistance(center, radiusM * FITTED_RADIUS_RATIO);
  const fit = corners.map(({ latitude, longitude }) => ({ lat: latitude, lon: longitude }));
  return { camera: { fit }, pulse: { center, radiusM } };
}

function getCloseUpView(center: Coordinate): SearchView {
  return { camera: { center, zoom: CLOSE_UP.zoom }, pulse: { center, radiusM: CLOSE_UP.radiusM } };
}

/**
 * A MapScene that shows the dispatch radius of `order` and the cars around its pickup.
 * A sheet with `heightRatio` leaves room for the pickup only.
 */
export function SearchScene({
  order: { pickup, radiusM },
  ...sceneProps
}: Omit<MapSceneProps, 'map'> & { order: Order }) {
  const { cars } = useNearbyCars(pickup);
  const view = sceneProps.heightRatio ? getCloseUpView(pickup) : getRadiusView(pickup, radiusM);

  return (
    <MapScene map={{ ...view, markers: [createPickupMarker(pickup)], cars }} {...sceneProps} />
  );
}
