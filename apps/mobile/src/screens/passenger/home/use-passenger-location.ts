import type { City } from '@porukam/api';
import { getDistance } from 'geolib';
import { useEffect, useState } from 'react';

import { findOpenCity, isInCityZone } from '../../../lib/city-zone';
import { useLocationPermission, usePlatform, type Coordinate } from '../../../platform';
import { useCities, useCity } from '../../../queries/account';

/** A shorter move is GPS noise, which would make the pickup address flicker. */
const MIN_MOVE_M = 30;

export type PassengerLocation =
  | { status: 'locating' | 'denied'; position?: undefined }
  | { status: 'inside' | 'outside'; position: Coordinate }
  | { status: 'other_city'; position: Coordinate; city: City };

/** Asks for location permission once, and relates the device's position to the city zones. */
export function usePassengerLocation(): PassengerLocation {
  const { location } = usePlatform();
  const city = useCity();
  const { data: cities = [] } = useCities();
  const { permission, requestPermission } = useLocationPermission();
  const [hasPrompted, setHasPrompted] = useState(false);
  const [position, setPosition] = useState<Coordinate>();

  useEffect(() => {
    if (permission === 'undetermined' && !hasPrompted) {
      void requestPermission().then(() => setHasPrompted(true));
    }
  }, [permission, hasPrompted, requestPermission]);

  useEffect(() => {
    if (permission !== 'granted') return;
    return location.watchPosition(({ lat, lon }) =>
      setPosition((previous) =>
        previous && getDistance(previous, { lat, lon }) < MIN_MOVE_M ? previous : { lat, lon },
      ),
    );
  }, [permission, location]);

  if (permission === 'denied' || (permission === 'undetermined' && hasPrompted)) {
    return { status: 'denied' };
  }
  if (!position) {
    return { status: 'locating' };
  }
  if (isInCityZone(position, city)) {
    return { status: 'inside', position };
  }
  const otherCity = findOpenCity(cities, position);
  return otherCity
    ? { status: 'other_city', position, city: otherCity }
    : { status: 'outside', position };
}
