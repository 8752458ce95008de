import { useState } from 'react';

import { CAR_GLIDE_MS, type Coordinate, type MapCar } from './map';
import { interpolateNumber, useTween } from './use-tween';

type Pose = Coordinate & { heading: number };

/** A car completes its turn in this fraction of a glide. */
const TURN_FRACTION = 0.2;
/** At town speed and street zoom, a car moves less than a point in this time. */
const STEP_MS = 45;

function interpolatePose(from: Pose, to: Pose, progress: number): Pose {
  const shortestTurn = ((((to.heading - from.heading) % 360) + 540) % 360) - 180;
  return {
    lat: interpolateNumber(from.lat, to.lat, progress),
    lon: interpolateNumber(from.lon, to.lon, progress),
    heading: from.heading + shortestTurn * Math.min(1, progress / TURN_FRACTION),
  };
}

/** A stationary device reports no heading, so a car keeps its last one. */
function useLastHeading(heading: number | undefined): number {
  const [lastHeading, setLastHeading] = useState(heading ?? 0);
  if (heading !== undefined && heading !== lastHeading) {
    setLastHeading(heading);
  }
  return heading ?? lastHeading;
}

/** Where to draw `car` while it glides and turns to its latest position. */
export function useCarPose({ lat, lon, heading }: MapCar): Pose {
  const target = { lat, lon, heading: useLastHeading(heading) };
  const [pose = target] = useTween(target, {
    durationMs: CAR_GLIDE_MS,
    minStepMs: STEP_MS,
    interpolate: interpolatePose,
  });
  return pose;
}
