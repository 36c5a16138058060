import { interpolatePosition } from '../geo/interpolate-position';
import { computeDistanceM } from '../geo/sphere';
import type { LatLon } from '../geo/types';
import type { Motion } from './motion-estimator';

/** Per smoothing stage. Fixes farther apart than this are not smoothed, so fast turns keep their length. */
const SMOOTHING_DISTANCE_M = 3;
/** Limits how fast a held position catches up, so that slow progress never looks like a sprint. */
const CATCH_UP_FACTOR = 1.5;

/** Two stages of exponential smoothing over the distance traveled. Without travel, the position holds. */
export function createPositionSmoother(firstPosition: LatLon) {
  let intermediate = firstPosition;
  let position = firstPosition;

  function moveToward(target: LatLon, getStepM: (gapM: number) => number): void {
    const gapM = computeDistanceM(position, target);
    if (gapM > 0) position = interpolatePosition(position, target, Math.max(0, getStepM(gapM)) / gapM);
  }

  return function smoothPosition(rawPosition: LatLon, { center, noiseRadiusM }: Motion, travelM: number): LatLon {
    const weight = travelM / SMOOTHING_DISTANCE_M;
    if (weight >= 1) {
      intermediate = position = rawPosition;
    } else if (weight > 0) {
      intermediate = interpolatePosition(intermediate, rawPosition, weight);
      moveToward(intermediate, (gapM) => Math.min(weight * gapM, CATCH_UP_FACTOR * travelM));
    } else {
      // Progress that is too slow to detect, as on a rock climb, still pulls the position along.
      moveToward(center, (gapM) => gapM - noiseRadiusM);
      intermediate = position;
    }
    return position;
  };
}
