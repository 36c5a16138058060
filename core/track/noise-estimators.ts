/**
 * Receivers differ widely in noise, and `accuracyM` does not tell by how much, so it is measured in the fixes. A residual
 * is the offset of a value from the line between its neighbors. Noise makes consecutive residuals point in opposite
 * directions, whereas a real turn or hill makes them point the same way.
 */
import { normalizeSignedDeg, RADIANS_PER_DEGREE } from '../geo/angle';
import { interpolatePosition } from '../geo/interpolate-position';
import { METERS_PER_DEGREE } from '../geo/sphere';
import { interpolateLinear } from '../math/number';
import type { Fix } from './types';

const JITTER_WINDOW_SIZE = 61;
const ROUGHNESS_WINDOW_SIZE = 100;

function computeResidual(start: Fix, middle: Fix, end: Fix) {
  const expected = interpolatePosition(start, end, (middle.timeMs - start.timeMs) / (end.timeMs - start.timeMs));
  const lonScale = Math.cos(middle.lat * RADIANS_PER_DEGREE);
  return {
    eastM: normalizeSignedDeg(middle.lon - expected.lon) * lonScale * METERS_PER_DEGREE,
    northM: (middle.lat - expected.lat) * METERS_PER_DEGREE,
  };
}

/** Estimates the standard deviation of the position noise from one fix to the next. The median ignores outliers. */
export function createJitterEstimator(firstFix: Fix): (fix: Fix) => number {
  const variances: number[] = [];
  let [start, middle] = [firstFix, firstFix];
  let previousResidual = { eastM: 0, northM: 0 };

  return function estimateJitterM(fix) {
    const residual = computeResidual(start, middle, fix);
    variances.push(-(residual.eastM * previousResidual.eastM + residual.northM * previousResidual.northM) / 2);
    if (variances.length > JITTER_WINDOW_SIZE) variances.shift();
    [start, middle, previousResidual] = [middle, fix, residual];
    const medianVariance = new Float64Array(variances).sort()[Math.floor(variances.length / 2)] ?? 0;
    return Math.sqrt(Math.max(0, medianVariance));
  };
}

/** Estimates the mean altitude residual that is due to noise, scaled to an interval of 1 s. */
export function createRoughnessEstimator(firstEle: number): (ele: number, elapsedS: number) => number {
  let previous = { ele: firstEle, changeM: 0, residualM: 0, elapsedS: 1 };
  let sampleCount = 0;
  let roughnessM = 0;

  return function estimateRoughnessM(ele, elapsedS) {
    const changeM = ele - previous.ele;
    const spanS = previous.elapsedS + elapsedS;
    const residualM = (previous.changeM * elapsedS - changeM * previous.elapsedS) / spanS;
    const noiseM = residualM * previous.residualM <= 0 ? Math.abs(residualM) : 0;
    previous = { ele, changeM, residualM, elapsedS };
    sampleCount = Math.min(sampleCount + 1, ROUGHNESS_WINDOW_SIZE);
    roughnessM = interpolateLinear(roughnessM, noiseM / Math.sqrt(spanS / 2), 1 / sampleCount);
    return roughnessM;
  };
}
