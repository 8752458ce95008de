import type { Coordinate, MapCamera } from './map';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
/** The centre of the area between the map's insets, and the zoom level. */
export type Viewport = Coordinate & { zoom: number };

const DEFAULT_ZOOM = 16;
const TILE_SIZE = 256;
const EQUATOR_LENGTH_M = 40_075_017;
/** Space around fitted coordinates, in points. The top leaves room for a pin and its label. */
const FIT_PADDING = { top: 72, bottom: 28, side: 56 };
/** In a lower area, the vertical padding shrinks in proportion. */
const FULL_PADDING_HEIGHT = 170;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** The width of the world, in points. */
export const getWorldSize = (zoom: number) => TILE_SIZE * 2 ** zoom;

/** Projects to Web Mercator, in which both axes run from 0 to 1. */
export function projectCoordinate({ lat, lon }: Coordinate): Point {
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(toRadians(lat))) / (2 * Math.PI) };
}

function unprojectPoint({ x, y }: Point): Coordinate {
  const lat = (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
  return { lat, lon: (x - 0.5) * 360 };
}

export function getPointsPerMeter({ lat, zoom }: Viewport): number {
  return getWorldSize(zoom) / (EQUATOR_LENGTH_M * Math.cos(toRadians(lat)));
}

/** The offset of `coordinate` from the centre of `viewport`, in points. */
export function getOffset(viewport: Viewport, coordinate: Coordinate): Point {
  const center = projectCoordinate(viewport);
  const point = projectCoordinate(coordinate);
  const worldSize = getWorldSize(viewport.zoom);
  return { x: (point.x - center.x) * worldSize, y: (point.y - center.y) * worldSize };
}

/** The inverse of `getOffset`. */
export function getCoordinateAt(viewport: Viewport, offset: Point): Coordinate {
  const center = projectCoordinate(viewport);
  const worldSize = getWorldSize(viewport.zoom);
  return unprojectPoint({ x: center.x + offset.x / worldSize, y: center.y + offset.y / worldSize });
}

/** Returns the viewport that shows `camera` in `area`, or undefined for an empty `fit`. */
export function resolveCamera(camera: MapCamera, area: Size): Viewport | undefined {
  if ('center' in camera) {
    return { lat: camera.center.lat, lon: camera.center.lon, zoom: camera.zoom ?? DEFAULT_ZOOM };
  }
  if (camera.fit.length === 0) return undefined;

  const points = camera.fit.map(projectCoordinate);
  const min = points.reduce((a, b) => ({ x: Math.min(a.x, b.x), y: Math.min(a.y, b.y) }));
  const max = points.reduce((a, b) => ({ x: Math.max(a.x, b.x), y: Math.max(a.y, b.y) }));
  const paddingScale = Math.min(1, area.height / FULL_PADDING_HEIGHT);
  const width = area.width - 2 * FIT_PADDING.side;
  const height = area.height - (FIT_PADDING.top + FIT_PADDING.bottom) * paddingScale;
  const worldSize = Math.min(width / (max.x - min.x), height / (max.y - min.y));
  const zoom = Math.min(DEFAULT_ZOOM, Math.log2(worldSize / TILE_SIZE));

  const center = unprojectPoint({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 });
  const paddingOffset = { x: 0, y: ((FIT_PADDING.bottom - FIT_PADDING.top) * paddingScale) / 2 };
  return { ...getCoordinateAt({ ...center, zoom }, paddingOffset), zoom };
}
