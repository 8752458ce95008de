import {
  getOffset,
  getPointsPerMeter,
  type Point,
  type Size,
  type Viewport,
} from '../../src/platform/map-viewport';
import type { AreaKind, RoadClass } from '../dev-api';
import type { LayerName, MapLayers } from './map-layers';

export type MapPalette = Record<AreaKind | 'road', string>;

type Frame = { viewport: Viewport; size: Size; areaCenter: Point };

const AREA_STYLES: { kind: AreaKind; minZoom: number }[] = [
  { kind: 'park', minZoom: 0 },
  { kind: 'water', minZoom: 0 },
  { kind: 'building', minZoom: 12.5 },
];

/** In drawing order. `minWidth` is in points and keeps a road visible when zoomed out. */
const ROAD_STYLES: { name: RoadClass; widthM: number; minWidth: number; minZoom: number }[] = [
  { name: 'ferry', widthM: 2, minWidth: 1, minZoom: 0 },
  { name: 'service', widthM: 4, minWidth: 0.6, minZoom: 13 },
  { name: 'street', widthM: 9, minWidth: 1, minZoom: 10.5 },
  { name: 'secondary', widthM: 16, minWidth: 2, minZoom: 0 },
  { name: 'primary', widthM: 22, minWidth: 3, minZoom: 0 },
  { name: 'motorway', widthM: 26, minWidth: 3.5, minZoom: 0 },
];

/** In points; wider than half of any road. */
const CULLING_MARGIN = 60;

export function drawMap(
  canvas: HTMLCanvasElement,
  layers: MapLayers,
  palette: MapPalette,
  { viewport, size, areaCenter }: Frame,
) {
  canvas.width = size.width * devicePixelRatio;
  canvas.height = size.height * devicePixelRatio;
  const context = canvas.getContext('2d');
  if (!context) return;

  const scale = 2 ** (viewport.zoom - layers.origin.zoom);
  const originOffset = getOffset(viewport, layers.origin);
  const shift = { x: areaCenter.x + originOffset.x, y: areaCenter.y + originOffset.y };
  context.scale(devicePixelRatio, devicePixelRatio);
  context.transform(scale, 0, 0, scale, shift.x, shift.y);

  const getVisiblePaths = (layerName: LayerName) =>
    [...(layers.chunks.get(layerName)?.values() ?? [])]
      .filter(
        ({ min, max }) =>
          max.x * scale + shift.x > -CULLING_MARGIN &&
          max.y * scale + shift.y > -CULLING_MARGIN &&
          min.x * scale + shift.x < size.width + CULLING_MARGIN &&
          min.y * scale + shift.y < size.height + CULLING_MARGIN,
      )
      .map((chunk) => chunk.path);

  for (const { kind, minZoom } of AREA_STYLES) {
    if (viewport.zoom < minZoom) continue;
    context.fillStyle = palette[kind];
    getVisiblePaths(kind).forEach((path) => context.fill(path));
  }

  context.strokeStyle = palette.road;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  for (const { name, widthM, minWidth, minZoom } of ROAD_STYLES) {
    if (viewport.zoom < minZoom) continue;
    context.lineWidth = Math.max(minWidth, widthM * getPointsPerMeter(viewport)) / scale;
    context.setLineDash(name === 'ferry' ? [6 / scale, 6 / scale] : []);
    getVisiblePaths(name).forEach((path) => context.stroke(path));
  }
}
