import { interpolatePosition } from '../geo/interpolate-position';
import { computeDistanceM } from '../geo/sphere';
import type { LatLon } from '../geo/types';
import type { Motion } from './motion-estimator';

/** Fixes farther apart than this are not smoothed, so fast turns keep their length. */
const LAG_DISTANCE_M = 7;
/** Each step keeps part of the previous one, which shortens switchbacks less than exponential smoothing does. */
const INERTIA_DISTANCE_M = 5;
/** Limits how fast a held position catches up, so that slow progress does not count as moving time. */
const CATCH_UP_FACTOR = 1.5;

function moveToward(start: LatLon, target: LatLon, maxStepM: number): LatLon {
  const distanceM = computeDistanceM(start, target);
  return distanceM > maxStepM ? interpolatePosition(start, target, maxStepM / distanceM) : target;
}

/** A second-order low-pass filter over the distance traveled. Without travel, the position holds. */
export function createPositionSmoother(firstPosition: LatLon) {
  let previousPosition = firstPosition;
  let position = firstPosition;

  function computeNextPosition(rawPosition: LatLon, { center, noiseRadiusM }: Motion, travelM: number): LatLon {
    if (travelM >= LAG_DISTANCE_M) return rawPosition;
    if (travelM === 0) {
      // Progress that is too slow to detect, as on a rock climb, still pulls the position along.
      return moveToward(position, center, Math.max(0, computeDistanceM(position, center) - noiseRadiusM));
    }
    const extrapolated = interpolatePosition(previousPosition, position, 2);
    const corrected = interpolatePosition(position, rawPosition, travelM / LAG_DISTANCE_M);
    const blended = interpolatePosition(extrapolated, corrected, Math.min(1, travelM / INERTIA_DISTANCE_M));
    return moveToward(position, blended, CATCH_UP_FACTOR * travelM);
  }

  return function smoothPosition(rawPosition: LatLon, motion: Motion, travelM: number): LatLon {
    [previousPosition, position] = [position, computeNextPosition(rawPosition, motion, travelM)];
    return position;
  };
}
