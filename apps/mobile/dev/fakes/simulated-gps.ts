import type { City, DriverLocation, Order, Position, User } from '@porukam/api';
import { computeDestinationPoint, getDistance, getGreatCircleBearing } from 'geolib';

import { decodePolyline } from '../../src/components';
import type { Coordinate } from '../../src/platform';
import { queryClient } from '../../src/queries/client';
import { queryKeys } from '../../src/queries/keys';
import { getCurrentOrder } from '../../src/queries/order-cache';
import { citiesQuery, devQueryClient } from '../dev-queries';
import { getGpsPreset, type GpsPreset } from './gps-settings';

const DEFAULT_CITY_ID = 'ryazan';
const MOSCOW: Position = { lat: 55.7558, lon: 37.6173 };
const NORTH_OFFSET_M = 2000;
/** Faster than a real car, so that a trip takes about a minute. */
const SPEED_M_PER_S = 35;

type Leg = { id: string; path: Coordinate[]; startTimeMs: number };

/** The latest leg that the signed-in driver drove. The car stays at its end until `originId` changes. */
let drive: { originId: string; leg: Leg } | undefined;

function movePoint(start: Coordinate, distanceM: number, heading: number): Position {
  const { latitude, longitude } = computeDestinationPoint(start, distanceM, heading);
  return { lat: latitude, lon: longitude, heading };
}

function getPresetPosition(preset: GpsPreset, city: City): Position {
  const center = { lat: city.centerLat, lon: city.centerLon };
  return { center, north: movePoint(center, NORTH_OFFSET_M, 0), outside: MOSCOW }[preset];
}

function getPositionOnLeg({ path, startTimeMs }: Leg): Position | undefined {
  let remainingM = ((Date.now() - startTimeMs) / 1000) * SPEED_M_PER_S;
  let position: Position | undefined = path[0];
  for (const { lat, lon } of path) {
    if (!position) break;
    const start = { lat: position.lat, lon: position.lon };
    const lengthM = getDistance(start, { lat, lon });
    if (lengthM === 0) continue;
    const heading = getGreatCircleBearing(start, { lat, lon });
    if (lengthM > remainingM) return movePoint(start, remainingM, heading);
    remainingM -= lengthM;
    position = { lat, lon, heading };
  }
  return position;
}

function getLegPolyline(order: Order): string | undefined {
  if (order.status === 'on_trip') return order.polyline;
  if (order.status !== 'driver_arriving') return undefined;
  const location = queryClient.getQueryData<DriverLocation>(queryKeys.driverLocation(order.id));
  return location?.route?.polyline;
}

/** Returns a position in the user's city, which follows the route while the user drives a trip. */
export async function getSimulatedPosition(): Promise<Position> {
  const cities = await devQueryClient.fetchQuery(citiesQuery);
  const user = queryClient.getQueryData<User | null>(queryKeys.user);
  const cityId = user?.cityId ?? DEFAULT_CITY_ID;
  const city = cities.find(({ id }) => id === cityId);
  if (!city) throw new Error(`The dev server lists no city with id ${cityId}`);

  const preset = getGpsPreset();
  const originId = [user?.id, cityId, preset].join();
  if (drive?.originId !== originId) drive = undefined;

  const order = user?.role === 'driver' ? getCurrentOrder() : null;
  const polyline = order && getLegPolyline(order);
  const legId = [order?.id, order?.status].join();
  if (polyline && drive?.leg.id !== legId) {
    drive = {
      originId,
      leg: { id: legId, path: decodePolyline(polyline), startTimeMs: Date.now() },
    };
  }
  return (drive && getPositionOnLeg(drive.leg)) ?? getPresetPosition(preset, city);
}
