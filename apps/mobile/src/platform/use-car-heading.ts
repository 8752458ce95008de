import { useState } from 'react';

import type { MapCar } from './map';

/** A stationary device reports no heading, so a car keeps its last one. */
export function useCarHeading({ heading }: MapCar): number {
  const [lastHeading, setLastHeading] = useState(heading ?? 0);
  if (heading !== undefined && heading !== lastHeading) {
    setLastHeading(heading);
  }
  return heading ?? lastHeading;
}
