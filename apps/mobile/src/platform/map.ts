import type { ReactNode } from 'react';

export type Coordinate = { lat: number; lon: number };

/** `zoom` is a Web Mercator zoom level: 16 shows a few blocks, 12 a town. */
export type MapCamera = { center: Coordinate; zoom?: number } | { fit: Coordinate[] };

/** Heights, in points, that controls and the sheet cover. */
export type MapInsets = { top: number; bottom: number };

export type MapMarker = {
  /** The phone rasterizes `content` once per `id`, so `id` must change whenever `content` does. */
  id: string;
  coordinate: Coordinate;
  /** The point of `content` that lies on `coordinate`. Defaults to `center`. */
  anchor?: 'center' | 'bottom';
  content: ReactNode;
};

/** A car glides to each new position that has the same `id`. */
export type MapCar = Coordinate & { id: string; heading?: number };

export type MapViewProps = {
  /**
   * The map follows `camera`, compared by value, until the user moves it.
   * It centres or fits `camera` in the area between the insets.
   */
  camera: MapCamera;
  /** A new value makes the map follow `camera` again. */
  cameraKey?: string | number;
  insets?: MapInsets;
  route?: Coordinate[];
  markers?: MapMarker[];
  cars?: MapCar[];
  /** Search rings that pulse out to `radiusM`. */
  pulse?: { center: Coordinate; radiusM: number };
  /** Defaults to true. */
  isInteractive?: boolean;
  onUserMoveStart?: () => void;
  /** Receives the centre of the area between the insets. */
  onUserMoveEnd?: (center: Coordinate) => void;
};

export const NO_INSETS: MapInsets = { top: 0, bottom: 0 };
export const CAMERA_ANIMATION_MS = 450;
/** Equals the interval between a driver's positions, so a moving car never pauses. */
export const CAR_GLIDE_MS = 4000;
export const ROUTE_WIDTH = 5;
/** A car covers a dot on the ground, and a pin or a label covers a car. */
export const Z_INDEXES = { center: 1, car: 2, bottom: 3 };
