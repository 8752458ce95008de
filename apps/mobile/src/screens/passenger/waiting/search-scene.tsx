import type { Order } from '@porukam/api';

import { createPickupMarker, MapScene, type MapSceneProps } from '../../../components';
import type { Coordinate, MapViewProps } from '../../../platform';
import { useNearbyCars } from '../use-nearby-cars';

/** The circle spans a phone's width. A short map crops it, since fitting it would hide the streets. */
const FULL_WIDTH = { zoom: 12.25, radiusM: 3000 };
const CLOSE_UP = { zoom: 14, radiusM: 320 };

type SearchView = Pick<MapViewProps, 'camera' | 'pulse'>;

function getRadiusView(center: Coordinate, radiusM: number): SearchView {
  const zoom = FULL_WIDTH.zoom - Math.log2(radiusM / FULL_WIDTH.radiusM);
  return { camera: { center, zoom }, pulse: { center, radiusM } };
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
