import { toLatLon } from '@tarnway/core/geo/coordinate';
import { computeDistanceM } from '@tarnway/core/geo/sphere';
import { expect, it } from 'vitest';
import { getTerrainElevationM } from './elevation';
import { MAIN_TRAIL, SAMPLE_TRAILS, TRAILHEAD } from './sample-trails';

it.each(SAMPLE_TRAILS)('$name has the elevation of the terrain', ({ geometry }) => {
  const errorsM = geometry.map((coordinate) => Math.abs(coordinate[2] - getTerrainElevationM(toLatLon(coordinate))));

  expect(Math.max(...errorsM)).toBeLessThan(0.06);
});

it('ends the main trail at the trailhead', () => {
  expect(computeDistanceM(toLatLon(MAIN_TRAIL.geometry.at(-1)), TRAILHEAD)).toBeLessThan(0.01);
});
