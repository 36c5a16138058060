import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeDistanceM } from '../geo/sphere';
import { computeCameraBounds, computeMetersPerPoint, fitCamera, projectToScreen, unprojectFromScreen } from './camera';

const SIZE = { width: 390, height: 600 };
const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
const positionArbitrary = fc.record({ lat: createNumberArbitrary(-70, 70), lon: createNumberArbitrary(-180, 179.9) });
const cameraArbitrary = fc.record({ center: positionArbitrary, zoom: createNumberArbitrary(6, 19) });

it('unprojectFromScreen is the inverse of projectToScreen', () => {
  const pointArbitrary = fc.record({ x: fc.nat(SIZE.width), y: fc.nat(SIZE.height) });
  const property = fc.property(cameraArbitrary, pointArbitrary, (camera, point) => {
    const { x, y } = projectToScreen(unprojectFromScreen(point, camera, SIZE), camera, SIZE);
    expect(Math.hypot(x - point.x, y - point.y)).toBeLessThan(0.001);
  });
  fc.assert(property, { seed: 1 });
});

it('computeMetersPerPoint equals the distance between adjacent screen points', () => {
  const property = fc.property(cameraArbitrary, (camera) => {
    const neighbor = unprojectFromScreen({ x: SIZE.width / 2 + 1, y: SIZE.height / 2 }, camera, SIZE);
    expect(computeMetersPerPoint(camera) / computeDistanceM(camera.center, neighbor)).toBeCloseTo(1, 4);
  });
  fc.assert(property, { seed: 2 });
});

describe('fitCamera', () => {
  it('keeps the padding on one axis and at least the padding on the other', () => {
    const spanArbitrary = createNumberArbitrary(0.05, 10);
    const property = fc.property(positionArbitrary, spanArbitrary, spanArbitrary, ({ lat, lon }, lonSpan, latSpan) => {
      const east = lon + lonSpan > 180 ? lon + lonSpan - 360 : lon + lonSpan;
      const camera = fitCamera([lon, lat - latSpan, east, lat], SIZE, 30);
      const northWest = projectToScreen({ lat, lon }, camera, SIZE);
      expect(Math.min(northWest.x, northWest.y)).toBeCloseTo(30, 3);
    });
    fc.assert(property, { seed: 3 });
  });

  it('centers a box across the antimeridian', () => {
    expect(fitCamera([179, -17, -177, -16], SIZE, 0).center.lon).toBeCloseTo(-179);
  });

  it('frames a single position at zoom 16', () => {
    expect(fitCamera([8, 46, 8, 46], SIZE, 30).zoom).toBe(16);
  });
});

describe('computeCameraBounds', () => {
  it('has west above east across the antimeridian', () => {
    const [west, , east] = computeCameraBounds({ center: { lat: 0, lon: 179.99 }, zoom: 10 }, SIZE);
    expect(west).toBeGreaterThan(east);
  });

  it('covers all longitudes if the map is wider than the world', () => {
    const [west, , east] = computeCameraBounds({ center: { lat: 0, lon: 20 }, zoom: 0 }, SIZE);
    expect([west, east]).toEqual([-180, 180]);
  });
});
