import { getGreatCircleBearing } from 'geolib';

import { MapScene, type MapSceneProps } from '../../components';
import { getCityCenter } from '../../lib/city-zone';
import { useDevicePosition, type Coordinate, type MapViewProps } from '../../platform';
import { useCity } from '../../queries/account';

const CITY_ZOOM = 13;
const DRIVER_ZOOM = 15;

type Props = Omit<MapSceneProps, 'map'> &
  Pick<MapViewProps, 'route' | 'markers' | 'cameraKey'> & {
    hasLocationPermission: boolean;
    /** Kept in view together with the car. */
    focus?: Coordinate[];
  };

/** A map scene with the driver's own car. A new position re-renders none of `children`. */
export function DriverMapScene({
  hasLocationPermission,
  focus = [],
  route,
  markers,
  cameraKey,
  ...sceneProps
}: Props) {
  const city = useCity();
  const position = useDevicePosition(hasLocationPermission);
  // A stationary device has no heading, so the car then faces along the route.
  const heading = route?.[0] && route[1] && getGreatCircleBearing(route[0], route[1]);
  const cars = position ? [{ id: 'own-car', heading, ...position }] : [];

  function getCamera() {
    if (focus.length > 0) return { fit: [...cars, ...focus] };
    if (position) return { center: position, zoom: DRIVER_ZOOM };
    return { center: getCityCenter(city), zoom: CITY_ZOOM };
  }

  return (
    <MapScene map={{ camera: getCamera(), cameraKey, cars, route, markers }} {...sceneProps} />
  );
}
