import { useState } from 'react';

import { NO_INSETS, type MapViewProps } from './map';
import { resolveCamera, type Size } from './map-viewport';

const MIN_AREA_HEIGHT = 80;

/**
 * Implements the `camera` and `cameraKey` rules of `MapViewProps` for a map of `size`.
 * `target` is undefined once the user has moved the map, which the map reports with `releaseCamera`.
 */
export function useMapCamera({ camera, cameraKey, insets = NO_INSETS }: MapViewProps, size: Size) {
  const [release, setRelease] = useState<Pick<MapViewProps, 'cameraKey'>>();
  if (release && release.cameraKey !== cameraKey) {
    setRelease(undefined);
  }

  const area = {
    width: size.width,
    height: Math.max(MIN_AREA_HEIGHT, size.height - insets.top - insets.bottom),
  };
  return {
    area,
    areaCenter: { x: area.width / 2, y: insets.top + area.height / 2 },
    target: release ? undefined : resolveCamera(camera, area),
    releaseCamera: () => setRelease({ cameraKey }),
  };
}
