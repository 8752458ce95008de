import type { CSSProperties } from 'react';

import { CarDrawing } from '../../src/components';
import {
  ROUTE_WIDTH,
  Z_INDEXES,
  type Coordinate,
  type MapCar,
  type MapViewProps,
} from '../../src/platform/map';
import {
  getOffset,
  getPointsPerMeter,
  type Point,
  type Viewport,
} from '../../src/platform/map-viewport';
import { PulseRings } from '../../src/platform/pulse-rings';
import { useCarPose } from '../../src/platform/use-car-pose';
import { useTheme } from '../../src/theme';

type ToPoint = (coordinate: Coordinate) => Point;

function getPlacementStyle({ x, y }: Point, transform: string, zIndex: number): CSSProperties {
  return {
    zIndex,
    position: 'absolute',
    display: 'flex',
    width: 'max-content',
    transform: `translate(${x}px, ${y}px) ${transform}`,
  };
}

function GlidingCar({ car, toPoint }: { car: MapCar; toPoint: ToPoint }) {
  const pose = useCarPose(car);
  const transform = `translate(-50%, -50%) rotate(${pose.heading}deg)`;

  return (
    <div data-testid="map-car" style={getPlacementStyle(toPoint(pose), transform, Z_INDEXES.car)}>
      <CarDrawing />
    </div>
  );
}

type Props = MapViewProps & { viewport: Viewport; areaCenter: Point };

export function MapOverlays({ viewport, areaCenter, pulse, route, cars, markers }: Props) {
  const { colors } = useTheme();
  const toPoint: ToPoint = (coordinate) => {
    const { x, y } = getOffset(viewport, coordinate);
    return { x: areaCenter.x + x, y: areaCenter.y + y };
  };

  return (
    <div style={{ position: 'absolute', inset: 0, isolation: 'isolate', pointerEvents: 'none' }}>
      {pulse && (
        <PulseRings
          center={toPoint(pulse.center)}
          radius={pulse.radiusM * getPointsPerMeter(viewport)}
        />
      )}
      {route && (
        <svg aria-hidden width="100%" height="100%" style={{ position: 'absolute' }}>
          <polyline
            points={route
              .map(toPoint)
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={colors.accent}
            strokeWidth={ROUTE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </svg>
      )}
      {cars?.map((car) => (
        <GlidingCar key={car.id} car={car} toPoint={toPoint} />
      ))}
      {markers?.map(({ id, coordinate, anchor = 'center', content }) => (
        <div
          key={id}
          style={getPlacementStyle(
            toPoint(coordinate),
            `translate(-50%, ${anchor === 'bottom' ? '-100%' : '-50%'})`,
            Z_INDEXES[anchor],
          )}
        >
          {content}
        </div>
      ))}
    </div>
  );
}
