import type { City } from '@porukam/api';
import { useEffect, useState } from 'react';

import { findOpenCity } from '../../lib/city-zone';
import { usePlatform, type Coordinate, type LocationService } from '../../platform';

export type CityDetection =
  { status: 'locating' | 'unavailable' | 'out_of_zone' } | { status: 'found'; cityId: string };

async function requestPosition(location: LocationService) {
  const permission = await location.requestPermission();
  return permission === 'granted' ? location.getCurrentPosition() : null;
}

/** Asks for the device's position once and finds the open city whose zone contains it. */
export function useDetectedCity(cities: City[]): CityDetection {
  const { location } = usePlatform();
  const [position, setPosition] = useState<Coordinate | null>();

  useEffect(() => {
    requestPosition(location).then(setPosition, () => setPosition(null));
  }, [location]);

  if (!position) {
    return { status: position === undefined ? 'locating' : 'unavailable' };
  }
  const city = findOpenCity(cities, position);
  return city ? { status: 'found', cityId: city.id } : { status: 'out_of_zone' };
}
