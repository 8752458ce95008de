import polyline from '@mapbox/polyline';

import {
  getWorldSize,
  projectCoordinate,
  type Point,
  type Viewport,
} from '../../src/platform/map-viewport';
import type { AreaKind, CityMap, RoadClass } from '../dev-api';

export type LayerName = AreaKind | RoadClass;

/** The features of one layer that start in one grid cell, so that drawing can skip them together. */
export type Chunk = { path: Path2D; min: Point; max: Point };

/** Paths are in points at the zoom of `origin`, relative to it: a canvas has single precision. */
export type MapLayers = {
  isDemo: boolean;
  origin: Viewport;
  chunks: Map<LayerName, Map<string, Chunk>>;
};

const PATH_ZOOM = 16;
const CELL_SIZE = 512;

export function buildMapLayers(cityMap: CityMap, lat: number, lon: number): MapLayers {
  const origin = { lat, lon, zoom: PATH_ZOOM };
  const originPoint = projectCoordinate(origin);
  const worldSize = getWorldSize(PATH_ZOOM);
  const chunks: MapLayers['chunks'] = new Map();

  function addFeature(layerName: LayerName, encodedPoints: string) {
    const points = polyline.decode(encodedPoints).map(([pointLat, pointLon]) => {
      const { x, y } = projectCoordinate({ lat: pointLat, lon: pointLon });
      return { x: (x - originPoint.x) * worldSize, y: (y - originPoint.y) * worldSize };
    });
    const [start] = points;
    if (!start) return;

    const cells = chunks.get(layerName) ?? new Map<string, Chunk>();
    const cellKey = `${Math.floor(start.x / CELL_SIZE)},${Math.floor(start.y / CELL_SIZE)}`;
    const chunk = cells.get(cellKey) ?? { path: new Path2D(), min: start, max: start };
    chunks.set(layerName, cells.set(cellKey, chunk));

    chunk.path.moveTo(start.x, start.y);
    for (const { x, y } of points) {
      chunk.path.lineTo(x, y);
      chunk.min = { x: Math.min(chunk.min.x, x), y: Math.min(chunk.min.y, y) };
      chunk.max = { x: Math.max(chunk.max.x, x), y: Math.max(chunk.max.y, y) };
    }
  }

  cityMap.areas.forEach((area) => addFeature(area.kind, area.polyline));
  cityMap.roads.forEach((road) => addFeature(road.class, road.polyline));
  return { isDemo: cityMap.isDemo, origin, chunks };
}
