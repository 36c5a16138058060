import { interpolatePosition } from '../geo/interpolate-position';
import { computeDistanceM } from '../geo/sphere';
import type { LatLon } from '../geo/types';
import { clampNumber } from '../math/number';
import type { Motion } from './motion-estimator';

/** Fixes farther apart than this are not smoothed, so fast turns keep their length. */
const LAG_DISTANCE_M = 7;
/** Each step keeps part of the previous one, which shortens switchbacks less than exponential smoothing does. */
const INERTIA_DISTANCE_M = 5;
/** Both distances apply at this jitter, and scale with its square root. */
const REFERENCE_JITTER_M = 0.2;
const SCALE_RANGE = [0.2, 4] as const;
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

  function computeNextPosition(rawPosition: LatLon, { center, noiseRadiusM, jitterM, travelM }: Motion): LatLon {
    const scaledTravelM = travelM / clampNumber(Math.sqrt(jitterM / REFERENCE_JITTER_M), ...SCALE_RANGE);
    if (Math.min(travelM, scaledTravelM) >= LAG_DISTANCE_M) return rawPosition;
    if (travelM === 0) {
      // Progress that is too slow to detect, as on a rock climb, still pulls the position along.
      return moveToward(position, center, Math.max(0, computeDistanceM(position, center) - noiseRadiusM));
    }
    const extrapolated = interpolatePosition(previousPosition, position, 2);
    const corrected = interpolatePosition(position, rawPosition, Math.min(1, scaledTravelM / LAG_DISTANCE_M));
    const blended = interpolatePosition(extrapolated, corrected, Math.min(1, scaledTravelM / INERTIA_DISTANCE_M));
    // The measured speed dips in a hairpin, so the length of the previous step is always allowed.
    const maxStepM = Math.max(CATCH_UP_FACTOR * travelM, computeDistanceM(previousPosition, position));
    // Inertia must not carry the position past a user who has stopped.
    return moveToward(position, blended, Math.min(maxStepM, computeDistanceM(position, rawPosition)));
  }

  return function smoothPosition(rawPosition: LatLon, motion: Motion): LatLon {
    [previousPosition, position] = [position, computeNextPosition(rawPosition, motion)];
    return position;
  };
}
