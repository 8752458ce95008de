import type { Place, SavedPlace } from '@porukam/api';
import { keepPreviousData, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { getDistance } from 'geolib';

import { api, type Point } from '../lib/api';
import { useUser } from './account';
import { queryClient, refetchQueries } from './client';
import { queryKeys } from './keys';

/** About the error of a GPS position. */
const SAME_ADDRESS_RADIUS_M = 30;

export function extractPoint({ lat, lon }: Point): Point {
  return { lat, lon };
}

export function extractPlace({ label, lat, lon }: Place): Place {
  return { label, lat, lon };
}

/** Keeps the previous results on screen while the next query loads. An empty query is not sent. */
export function usePlaceSearch(query: string, near?: Point) {
  const { cityId } = useUser();
  const text = query.trim();
  const point = near && extractPoint(near);
  return useQuery({
    queryKey: queryKeys.placeSearch(cityId, text, point),
    queryFn: text ? () => api.places.search(cityId, text, point) : skipToken,
    placeholderData: text ? keepPreviousData : undefined,
  });
}

async function fetchAddress(cityId: string, point: Point) {
  const address = await api.places.reverseGeocode(cityId, point);
  queryClient.setQueryData(queryKeys.lastAddress, extractPlace(address));
  return address;
}

/** Returns the label of the last point that was looked up, even before a restart, if `point` is beside it. */
export function findCachedLabel(point: Point) {
  const address = queryClient.getQueryData<Place>(queryKeys.lastAddress);
  return address && getDistance(address, point) <= SAME_ADDRESS_RADIUS_M
    ? address.label
    : undefined;
}

export function useReverseGeocode(position: Point | undefined) {
  const { cityId } = useUser();
  const point = position && extractPoint(position);
  return useQuery({
    queryKey: queryKeys.reverseGeocode(cityId, point),
    queryFn: point ? () => fetchAddress(cityId, point) : skipToken,
  });
}

export function useHubs() {
  const { cityId } = useUser();
  return useQuery({ queryKey: queryKeys.hubs(cityId), queryFn: () => api.places.listHubs(cityId) });
}

export function useRecentPlaces() {
  return useQuery({ queryKey: queryKeys.recentPlaces, queryFn: api.places.listRecent });
}

export function useSavedPlaces() {
  return useQuery({ queryKey: queryKeys.savedPlaces, queryFn: api.places.listSaved });
}

export function useSavePlace() {
  return useMutation({
    mutationFn: ({ kind, place }: SavedPlace) =>
      api.places.save({ kind, place: extractPlace(place) }),
    onSuccess: () => refetchQueries(queryKeys.savedPlaces),
  });
}

export function useDeleteSavedPlace() {
  return useMutation({
    mutationFn: api.places.deleteSaved,
    onSuccess: () => refetchQueries(queryKeys.savedPlaces),
  });
}
