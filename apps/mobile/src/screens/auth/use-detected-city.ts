import type { City } from '@porukam/api';
import { getDistance } from 'geolib';
import { useEffect, useState } from 'react';

import { usePlatform, type Coordinate, type LocationService } from '../../platform';

export type CityDetection =
  { status: 'locating' | 'unavailable' | 'out_of_zone' } | { status: 'found'; cityId: string };

function isInZone(position: Coordinate, city: City) {
  return (
    getDistance(position, { lat: city.centerLat, lon: city.centerLon }) <= city.radiusKm * 1000
  );
}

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
  const city = cities.find((candidate) => candidate.isOpen && isInZone(position, candidate));
  return city ? { status: 'found', cityId: city.id } : { status: 'out_of_zone' };
}
