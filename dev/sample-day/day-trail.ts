import { toLatLon } from '@tarnway/core/geo/coordinate';
import { computeDestination } from '@tarnway/core/geo/sphere';
import type { Coordinate } from '@tarnway/core/geo/types';
import { SAMPLE_TRAILS, type SampleTrail } from '../terrain/sample-trails';

/** `startRatio` is the share of the trail's coordinates that lie before the detour. */
const DETOUR = { startRatio: 0.14, bearingDeg: 160, lengthM: 140 };

function requireTrail(trailId: string): SampleTrail {
  const trail = SAMPLE_TRAILS.find(({ id }) => id === trailId);
  if (!trail) throw new RangeError(`trailId must identify a sample trail, got ${trailId}`);
  return trail;
}

export const DAY_TRAIL = requireTrail('heron-tarn-run');

/** The trail with one straight out-and-back detour. */
export function getWalkedLine(): Coordinate[] {
  const detourIndex = Math.round(DETOUR.startRatio * DAY_TRAIL.geometry.length);
  return DAY_TRAIL.geometry.flatMap((coordinate, index): Coordinate[] => {
    if (index !== detourIndex) return [coordinate];
    const { lat, lon } = computeDestination(toLatLon(coordinate), DETOUR.bearingDeg, DETOUR.lengthM);
    return [coordinate, [lon, lat], coordinate];
  });
}
