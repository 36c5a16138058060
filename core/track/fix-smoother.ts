import { computeDistanceM } from '../geo/sphere';
import type { LatLon } from '../geo/types';
import { interpolateLinear } from '../math/number';
import { createElevationSmoother } from './elevation-smoother';
import { createMotionEstimator, type Motion } from './motion-estimator';
import { createPositionSmoother } from './position-smoother';
import type { Fix } from './types';

const RECENT_ELEVATION_TIME_S = 2;
const MIN_LAG_M = 0.25;

export interface SmoothedFix extends LatLon {
  ele: number | null;
  /** Estimated; exactly 0 at rest. */
  speedMps: number;
  raw: Fix;
}

export type FixSmoother = ReturnType<typeof createFixSmoother>;

/** Smooths one continuous run of plausible fixes with increasing times. */
export function createFixSmoother(firstFix: Fix) {
  const estimateMotion = createMotionEstimator(firstFix);
  const smoothPosition = createPositionSmoother(firstFix);
  let smoothElevation = firstFix.ele === null ? null : createElevationSmoother(firstFix.ele);
  let recentEle = firstFix.ele;
  let motion: Motion | null = null;
  let output: SmoothedFix = { lat: firstFix.lat, lon: firstFix.lon, ele: firstFix.ele, speedMps: 0, raw: firstFix };

  function addElevation(rawEle: number, travelM: number, elapsedS: number): number {
    recentEle = interpolateLinear(recentEle ?? rawEle, rawEle, 1 - Math.exp(-elapsedS / RECENT_ELEVATION_TIME_S));
    smoothElevation ??= createElevationSmoother(rawEle);
    return smoothElevation(rawEle, travelM, elapsedS);
  }

  function addFix(fix: Fix): void {
    const elapsedS = (fix.timeMs - output.raw.timeMs) / 1000;
    motion = estimateMotion(fix, elapsedS);
    const { lat, lon } = smoothPosition(fix, motion);
    const ele = fix.ele === null ? null : addElevation(fix.ele, motion.travelM, elapsedS);
    output = { lat, lon, ele, speedMps: motion.speedMps, raw: fix };
  }

  /** The last output without the lag of smoothing. Null if the lag is negligible. */
  function getClosingOutput(): SmoothedFix | null {
    const { lat, lon } = motion?.speedMps === 0 ? motion.center : output.raw;
    const closingOutput = { ...output, lat, lon, ele: recentEle };
    const eleLagM = Math.abs((recentEle ?? 0) - (output.ele ?? 0));
    return Math.max(computeDistanceM(output, closingOutput), eleLagM) >= MIN_LAG_M ? closingOutput : null;
  }

  return { addFix, getOutput: () => output, getClosingOutput };
}
