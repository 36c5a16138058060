import { interpolatePosition } from '../geo/interpolate-position';
import { computeDistanceM } from '../geo/sphere';
import type { LatLon } from '../geo/types';
import { clampNumber, interpolateLinear } from '../math/number';
import type { Fix } from './types';

const AVERAGING_TIME_S = 4;
/** Slower progress cannot be told from the drift of a receiver at rest. */
const MIN_DETECTABLE_SPEED_MPS = 0.2;
/** A receiver at rest reports less than this. A lower value proves nothing, because some receivers always report 0. */
const MIN_TRUSTED_SPEED_MPS = 0.6;
const NOISE_RADIUS_PER_ACCURACY = 2.8;
const NOISE_RADIUS_RANGE_M = [12, 30] as const;

export interface Motion {
  /** The average position of the last few seconds. */
  center: LatLon;
  /** A displacement within this radius can be noise. */
  noiseRadiusM: number;
  /** Exactly 0 at rest. */
  speedMps: number;
}

/** Estimates the speed from the time that it took to cross the noise radius, or from the reported speed. */
export function createMotionEstimator(firstFix: Fix): (fix: Fix, elapsedS: number) => Motion {
  const history = [{ center: firstFix as LatLon, timeMs: firstFix.timeMs }];
  let center: LatLon = firstFix;
  let reportedSpeedMps = firstFix.speedMps ?? 0;

  function measureSpeedMps(timeMs: number, noiseRadiusM: number): number {
    const origin = history.find((entry) => computeDistanceM(entry.center, center) > noiseRadiusM);
    return origin ? computeDistanceM(origin.center, center) / ((timeMs - origin.timeMs) / 1000) : 0;
  }

  return function estimateMotion(fix, elapsedS) {
    const weight = 1 - Math.exp(-elapsedS / AVERAGING_TIME_S);
    center = interpolatePosition(center, fix, weight);
    reportedSpeedMps = interpolateLinear(reportedSpeedMps, fix.speedMps ?? 0, weight);
    const noiseRadiusM = clampNumber(NOISE_RADIUS_PER_ACCURACY * fix.accuracyM, ...NOISE_RADIUS_RANGE_M);
    const measuredSpeedMps = measureSpeedMps(fix.timeMs, noiseRadiusM);

    history.unshift({ center, timeMs: fix.timeMs });
    const oldestTimeMs = fix.timeMs - (noiseRadiusM / MIN_DETECTABLE_SPEED_MPS) * 1000;
    while ((history.at(-1)?.timeMs ?? Infinity) < oldestTimeMs) history.pop();

    const trustedSpeedMps = reportedSpeedMps >= MIN_TRUSTED_SPEED_MPS ? reportedSpeedMps : 0;
    return { center, noiseRadiusM, speedMps: Math.max(measuredSpeedMps, trustedSpeedMps) };
  };
}
