import { measureEffort, type RouteElevation } from './route-elevation';
import { estimateHikingTimeS, type RouteEffort } from './time-estimate';

interface PaceSample {
  timeMs: number;
  distanceAlongM: number;
}

/** Compares the user's recent moving time with the hiking estimate for the same ground. */
export interface Pace {
  lastSample: PaceSample | null;
  actualS: number;
  estimatedS: number;
}

/** Starts at the hiking estimate, with the weight of this many seconds. */
const INITIAL_WEIGHT_S = 120;
/** The time constant with which older movement loses its weight. */
const DECAY_TIME_S = 1800;
const STEP_M = 50;
/** A slower step includes a rest; a faster one is a jump along the route. */
const MIN_SPEED_MPS = 0.2;
const MAX_SPEED_MPS = 25;

export const INITIAL_PACE: Pace = { lastSample: null, actualS: INITIAL_WEIGHT_S, estimatedS: INITIAL_WEIGHT_S };

export function updatePace(pace: Pace, sample: PaceSample, elevation: RouteElevation | null): Pace {
  const { lastSample } = pace;
  if (!lastSample) return { ...pace, lastSample: sample };
  const advanceM = sample.distanceAlongM - lastSample.distanceAlongM;
  if (Math.abs(advanceM) < STEP_M) return pace;
  const durationS = Math.abs(sample.timeMs - lastSample.timeMs) / 1000;
  const speedMps = advanceM / durationS;
  if (speedMps < MIN_SPEED_MPS || speedMps > MAX_SPEED_MPS) return { ...pace, lastSample: sample };
  const effort = measureEffort(elevation, lastSample.distanceAlongM, sample.distanceAlongM);
  const weight = Math.exp(-durationS / DECAY_TIME_S);
  return {
    lastSample: sample,
    actualS: pace.actualS * weight + durationS,
    estimatedS: pace.estimatedS * weight + estimateHikingTimeS(effort),
  };
}

/** Moving time, without breaks. */
export function estimateRemainingTimeS({ actualS, estimatedS }: Pace, effort: RouteEffort): number {
  return (estimateHikingTimeS(effort) * actualS) / estimatedS;
}
