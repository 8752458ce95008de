import fc from 'fast-check';

import { getCoordinateAt, getOffset, resolveCamera } from './map-viewport';

const AREA = { width: 390, height: 300 };

const coordinateArbitrary = fc.record({
  lat: fc.double({ min: 48, max: 67, noNaN: true }),
  lon: fc.double({ min: 30, max: 82, noNaN: true }),
});

test('getCoordinateAt inverts getOffset', () => {
  const viewport = { lat: 54.6, lon: 39.7, zoom: 14 };
  const property = fc.property(coordinateArbitrary, (expected) => {
    const actual = getCoordinateAt(viewport, getOffset(viewport, expected));
    expect(actual.lat).toBeCloseTo(expected.lat, 6);
    expect(actual.lon).toBeCloseTo(expected.lon, 6);
  });
  fc.assert(property, { seed: 1 });
});

test.each([80, 300, 700])('every fitted coordinate lies inside an area %i high', (height) => {
  const property = fc.property(fc.array(coordinateArbitrary, { minLength: 1 }), (fit) => {
    const viewport = resolveCamera({ fit }, { ...AREA, height });
    return fit.every((coordinate) => {
      const offset = viewport && getOffset(viewport, coordinate);
      return offset && Math.abs(offset.x) < AREA.width / 2 && Math.abs(offset.y) < height / 2;
    });
  });
  fc.assert(property, { seed: 1 });
});

test('an area 120 high keeps 50 points above the fitted coordinates, for a pin', () => {
  const north = { lat: 54.7, lon: 39.7 };
  const area = { ...AREA, height: 120 };

  const viewport = resolveCamera({ fit: [north, { lat: 54.6, lon: 39.7 }] }, area);

  expect(viewport && area.height / 2 + getOffset(viewport, north).y).toBeGreaterThan(50);
});

test('one fitted coordinate gets a street-level zoom', () => {
  expect(resolveCamera({ fit: [{ lat: 54.6, lon: 39.7 }] }, AREA)?.zoom).toBe(16);
});
