import type { Place } from '@porukam/api';
import { useMemo } from 'react';

import type { Coordinate } from '../../../platform';
import { findCachedLabel, useReverseGeocode } from '../../../queries/places';

/**
 * Returns `point` as a Place, or undefined while its address loads. The request is keyed by the
 * coordinates, so a slow response never labels a newer point. After a failure the label is the
 * cached one or else the coordinates, as it is for a point with no address.
 */
export function useLabelledPlace(
  point: (Coordinate & { label?: string }) | undefined,
): Place | undefined {
  const { data: address, isError } = useReverseGeocode(point?.label ? undefined : point);

  return useMemo(() => {
    if (!point) {
      return undefined;
    }
    const { lat, lon } = point;
    const fallbackLabel = isError
      ? (findCachedLabel({ lat, lon }) ?? `${lat.toFixed(5)}, ${lon.toFixed(5)}`)
      : undefined;
    const label = point.label ?? address?.label ?? fallbackLabel;
    return label === undefined ? undefined : { label, lat, lon };
  }, [point, address, isError]);
}
