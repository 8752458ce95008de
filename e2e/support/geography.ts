export type Point = { lat: number; lon: number };

export const RYAZAN_CENTER: Point = { lat: 54.62544, lon: 39.73586 };

const METRES_PER_LATITUDE_DEGREE = (6_378_137 * Math.PI) / 180;

export function moveNorth(point: Point, distanceM: number): Point {
  return { lat: point.lat + distanceM / METRES_PER_LATITUDE_DEGREE, lon: point.lon };
}
