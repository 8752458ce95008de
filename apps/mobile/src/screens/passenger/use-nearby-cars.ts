import type { Position } from '@porukam/api';
import { getDistance } from 'geolib';
import { useState } from 'react';

import type { Coordinate, MapCar } from '../../platform';
import { useNearbyDrivers } from '../../queries/orders';

/** The longest move between two responses that still counts as the same car. */
const MAX_STEP_M = 250;

/**
 * Gives each anonymous position the id of the nearest unmatched car of `previousCars`, so that a
 * car glides to its next position and never to another car's.
 */
export function matchCars(previousCars: MapCar[], positions: Position[]): MapCar[] {
  const unmatchedCars = new Set(previousCars);
  let lastId = Math.max(0, ...previousCars.map((car) => Number(car.id)));

  return positions.map((position) => {
    const [nearest] = [...unmatchedCars]
      .map((car) => ({ car, distanceM: getDistance(car, position) }))
      .sort((first, second) => first.distanceM - second.distanceM);
    if (!nearest || nearest.distanceM > MAX_STEP_M) {
      return { ...position, id: String(++lastId) };
    }
    unmatchedCars.delete(nearest.car);
    return { ...position, id: nearest.car.id };
  });
}

export function useNearbyCars(center: Coordinate | undefined) {
  const { data: nearbyDrivers } = useNearbyDrivers(center);
  const positions = nearbyDrivers?.items;
  const [matched, setMatched] = useState<{ positions?: Position[]; cars: MapCar[] }>({ cars: [] });

  if (positions !== matched.positions) {
    setMatched({ positions, cars: matchCars(matched.cars, positions ?? []) });
  }
  return { cars: matched.cars, nearbyDrivers };
}
