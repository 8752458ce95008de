import polyline from '@mapbox/polyline';
import type { Route } from '@porukam/api';
import { useMemo } from 'react';

import { useFormatters } from '../lib/format';
import type { Coordinate, MapMarker, MapViewProps } from '../platform';
import { DropoffPin, PickupDot } from './map-drawings';

export function decodePolyline(encoded: string): Coordinate[] {
  return polyline.decode(encoded).map(([lat, lon]) => ({ lat, lon }));
}

export function createPickupMarker(coordinate: Coordinate): MapMarker {
  return { id: 'pickup', coordinate, content: <PickupDot /> };
}

export function createDropoffMarker(coordinate: Coordinate, label?: string): MapMarker {
  return {
    id: `dropoff/${label ?? ''}`,
    coordinate,
    anchor: 'bottom',
    content: <DropoffPin label={label} />,
  };
}

type RouteOverview = { pickup: Coordinate; dropoff: Coordinate } & Partial<Route>;

/** The map props that show a whole route: its line, both markers and the travel time. */
export function useRouteMap({
  pickup,
  dropoff,
  polyline: encoded,
  durationS,
}: RouteOverview): MapViewProps {
  const { formatDuration } = useFormatters();
  return useMemo(() => {
    const route = encoded ? decodePolyline(encoded) : [];
    const label = durationS === undefined ? undefined : formatDuration(durationS);
    return {
      camera: { fit: [pickup, dropoff, ...route] },
      route,
      markers: [createPickupMarker(pickup), createDropoffMarker(dropoff, label)],
    };
  }, [pickup, dropoff, encoded, durationS, formatDuration]);
}
