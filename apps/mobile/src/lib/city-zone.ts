import type { City } from '@porukam/api';
import { getDistance } from 'geolib';

import type { Coordinate } from '../platform';

export function getCityCenter(city: City): Coordinate {
  return { lat: city.centerLat, lon: city.centerLon };
}

export function isInCityZone(position: Coordinate, city: City): boolean {
  return getDistance(position, getCityCenter(city)) <= city.radiusKm * 1000;
}

/** The open city whose zone contains `position`. */
export function findOpenCity(cities: City[], position: Coordinate): City | undefined {
  return cities.find((city) => city.isOpen && isInCityZone(position, city));
}
