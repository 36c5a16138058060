import { clampNumber, interpolateLinear } from '../math/number';
import { createRoughnessEstimator } from './noise-estimators';

const SMOOTHING_DISTANCE_M = 10;
/** Lets the elevation settle at rest, and follow a climb that has no horizontal progress. */
const SMOOTHING_TIME_S = 240;
const TREND_DISTANCE_M = 200;
const SETTLING_DISTANCE_M = 400;
/** Relief is the mean difference between the altitude and its trend. Noise alone gives about the flat value. */
const FLAT_TERRAIN = { reliefM: 3, deadBandM: 6 };
const STEEP_TERRAIN = { reliefM: 13, deadBandM: 1 };
/** A smooth altitude, as from a barometer, needs no dead band, and low hills would be lost in one. */
const MAX_DEAD_BAND_PER_ROUGHNESS = 18;

function approachValue(value: number, target: number, weight: number): number {
  return interpolateLinear(value, target, Math.min(1, weight));
}

function computeDeadBandM(reliefM: number): number {
  const steepness = (reliefM - FLAT_TERRAIN.reliefM) / (STEEP_TERRAIN.reliefM - FLAT_TERRAIN.reliefM);
  return interpolateLinear(FLAT_TERRAIN.deadBandM, STEEP_TERRAIN.deadBandM, clampNumber(steepness, 0, 1));
}

/**
 * Smooths altitude over the distance traveled, then applies a dead band. The band is wide on flat ground, where most
 * change is noise, and narrow on steep ground, where most change is real.
 */
export function createElevationSmoother(firstEle: number) {
  const estimateRoughnessM = createRoughnessEstimator(firstEle);
  let smoothedEle = firstEle;
  let trendEle = firstEle;
  let outputEle = firstEle;
  let reliefM = FLAT_TERRAIN.reliefM;

  return function smoothElevation(rawEle: number, travelM: number, elapsedS: number): number {
    smoothedEle = approachValue(smoothedEle, rawEle, travelM / SMOOTHING_DISTANCE_M + elapsedS / SMOOTHING_TIME_S);
    trendEle = approachValue(trendEle, rawEle, travelM / TREND_DISTANCE_M);
    reliefM = approachValue(reliefM, Math.abs(rawEle - trendEle), travelM / TREND_DISTANCE_M);
    const maxDeadBandM = MAX_DEAD_BAND_PER_ROUGHNESS * estimateRoughnessM(rawEle, elapsedS);
    const deadBandM = Math.min(computeDeadBandM(reliefM), maxDeadBandM);
    const settledEle = approachValue(outputEle, smoothedEle, travelM / SETTLING_DISTANCE_M);
    outputEle = clampNumber(settledEle, smoothedEle - deadBandM, smoothedEle + deadBandM);
    return outputEle;
  };
}
