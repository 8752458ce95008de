import type { City } from '@porukam/api';
import { skipToken, useQuery } from '@tanstack/react-query';
import { getDistance } from 'geolib';

import type { Coordinate } from '../../src/platform';
import { fetchCityMap } from '../dev-api';
import { citiesQuery, devQueryClient } from '../dev-queries';
import { buildMapLayers, type MapLayers } from './map-layers';

function findNearestCity(cities: City[], { lat, lon }: Coordinate): City | undefined {
  const getDistanceM = (city: City) =>
    getDistance({ lat, lon }, { lat: city.centerLat, lon: city.centerLon });
  return [...cities].sort((a, b) => getDistanceM(a) - getDistanceM(b))[0];
}

/** Loads the roads and areas of the city that is nearest to `center`. */
export function useMapLayers(center: Coordinate | undefined): MapLayers | undefined {
  const { data: cities } = useQuery(citiesQuery, devQueryClient);
  const city = cities && center && findNearestCity(cities, center);

  return useQuery(
    {
      queryKey: ['map', city?.id],
      queryFn: city
        ? async () => buildMapLayers(await fetchCityMap(city.id), city.centerLat, city.centerLon)
        : skipToken,
    },
    devQueryClient,
  ).data;
}
