import { interpolatePosition } from '../geo/interpolate-position';
import { computeDistanceM } from '../geo/sphere';
import type { LatLon } from '../geo/types';
import { clampNumber, interpolateLinear } from '../math/number';
import { createJitterEstimator } from './noise-estimators';
import type { Fix } from './types';

const AVERAGING_TIME_S = 2.5;
/** Slower progress cannot be distinguished from the drift of a receiver at rest. */
const MIN_DETECTABLE_SPEED_MPS = 0.2;
/** A receiver at rest reports less than this. A lower value proves nothing, because some receivers always report 0. */
const MIN_TRUSTED_SPEED_MPS = 0.6;
const MIN_TRUSTED_FIX_COUNT = 3;
/** Limits the measured travel, so that one outlier does not switch the smoothing off. */
const MAX_ACCELERATION_MPS2 = 2;
const MIN_FAST_SPEED_MPS = 5;
const NOISE_RADIUS_PER_ACCURACY = 3.2;
const NOISE_RADIUS_RANGE_M = [17, 30] as const;
/** As a fraction of the noise radius. A short baseline follows the speed through a hairpin. */
const SPEED_BASELINE_RATIO = 0.25;
const SPEED_BASELINE_PER_JITTER = 5;

export interface Motion {
  /** The average position of the last few seconds. */
  center: LatLon;
  /** A displacement within this radius can be noise. */
  noiseRadiusM: number;
  /** The standard deviation of the noise from one fix to the next. */
  jitterM: number;
  /** Exactly 0 at rest. */
  speedMps: number;
  /** The distance since the previous fix. */
  travelM: number;
}

/** The user is moving if the position has recently crossed the noise radius, or if the receiver reports a speed. */
export function createMotionEstimator(firstFix: Fix): (fix: Fix, elapsedS: number) => Motion {
  /** The newest entry is first. */
  const history = [{ center: firstFix as LatLon, timeMs: firstFix.timeMs }];
  const estimateJitterM = createJitterEstimator(firstFix);
  let center: LatLon = firstFix;
  let reportedSpeedMps = firstFix.speedMps ?? 0;
  let trustedFixCount = reportedSpeedMps >= MIN_TRUSTED_SPEED_MPS ? MIN_TRUSTED_FIX_COUNT : 0;
  let travelSpeedMps = reportedSpeedMps;
  let previousFix = firstFix;
  let fastStepCount = 0;

  function measureSpeedMps(timeMs: number, baselineM: number): number {
    const origin = history.find((entry) => computeDistanceM(entry.center, center) > baselineM);
    return origin ? computeDistanceM(origin.center, center) / ((timeMs - origin.timeMs) / 1000) : 0;
  }

  return function estimateMotion(fix, elapsedS) {
    const weight = 1 - Math.exp(-elapsedS / AVERAGING_TIME_S);
    center = interpolatePosition(center, fix, weight);
    reportedSpeedMps = interpolateLinear(reportedSpeedMps, fix.speedMps ?? 0, weight);
    const noiseRadiusM = clampNumber(NOISE_RADIUS_PER_ACCURACY * fix.accuracyM, ...NOISE_RADIUS_RANGE_M);
    const isMoving = measureSpeedMps(fix.timeMs, noiseRadiusM) > 0;
    const jitterM = estimateJitterM(fix);
    const baselineM = clampNumber(
      SPEED_BASELINE_PER_JITTER * jitterM,
      SPEED_BASELINE_RATIO * noiseRadiusM,
      noiseRadiusM,
    );
    const measuredSpeedMps = isMoving ? measureSpeedMps(fix.timeMs, baselineM) : 0;

    history.unshift({ center, timeMs: fix.timeMs });
    const oldestTimeMs = fix.timeMs - (noiseRadiusM / MIN_DETECTABLE_SPEED_MPS) * 1000;
    while ((history.at(-1)?.timeMs ?? Infinity) < oldestTimeMs) history.pop();

    trustedFixCount = reportedSpeedMps >= MIN_TRUSTED_SPEED_MPS ? trustedFixCount + 1 : 0;
    const trustedSpeedMps = trustedFixCount >= MIN_TRUSTED_FIX_COUNT ? reportedSpeedMps : 0;
    const speedMps = Math.max(measuredSpeedMps, trustedSpeedMps);
    // The averaged position slows down in a hairpin, so a step that is too long to be noise counts directly.
    const stepM = computeDistanceM(previousFix, fix);
    const isFastStep = stepM > Math.max(2 * SPEED_BASELINE_PER_JITTER * jitterM, MIN_FAST_SPEED_MPS * elapsedS);
    const targetSpeedMps = Math.max(speedMps, isMoving && isFastStep ? stepM / elapsedS : 0);
    fastStepCount = isFastStep ? fastStepCount + 1 : 0;
    const reachableSpeedMps =
      fastStepCount >= MIN_TRUSTED_FIX_COUNT ? Infinity : travelSpeedMps + MAX_ACCELERATION_MPS2 * elapsedS;
    travelSpeedMps = Math.max(Math.min(targetSpeedMps, reachableSpeedMps), trustedSpeedMps);
    previousFix = fix;
    return { center, noiseRadiusM, jitterM, speedMps, travelM: travelSpeedMps * elapsedS };
  };
}
