import fc from 'fast-check';
import proj4 from 'proj4';
import { expect, it } from 'vitest';
import { createPositionArbitrary, SEEDED_RUN } from '../../dev/testing/geo-arbitraries';
import { projectMercator, unprojectMercator } from './mercator';

const WORLD_WIDTH_M = 2 * Math.PI * 6_378_137;
const positions = createPositionArbitrary(85);

it('agrees with proj4 within 1 cm', () => {
  const property = fc.property(positions, (position) => {
    const [expectedEastM, expectedNorthM] = proj4('EPSG:3857', [position.lon, position.lat]);
    const { x, y } = projectMercator(position);
    expect((x - 0.5) * WORLD_WIDTH_M).toBeCloseTo(expectedEastM, 2);
    expect((0.5 - y) * WORLD_WIDTH_M).toBeCloseTo(expectedNorthM, 2);
  });
  fc.assert(property, SEEDED_RUN);
});

it('unprojects a projected position to itself', () => {
  const property = fc.property(positions, ({ lat, lon }) => {
    expect(unprojectMercator(projectMercator({ lat, lon }))).toEqual({
      lat: expect.closeTo(lat, 9),
      lon: expect.closeTo(lon, 9),
    });
  });
  fc.assert(property, SEEDED_RUN);
});

it('clamps the poles to the edges of the unit square', () => {
  expect(projectMercator({ lat: 90, lon: 0 }).y).toBeCloseTo(0, 9);
  expect(projectMercator({ lat: -90, lon: 0 }).y).toBeCloseTo(1, 9);
});
