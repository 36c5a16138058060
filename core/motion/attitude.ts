import { RADIANS_PER_DEGREE } from '../geo/angle';
import { clampNumber } from '../math/number';
import { computeCrossProduct, computeDotProduct, normalizeVector, type Vector } from '../math/vector';

export interface Attitude {
  /** Positive is nose up. */
  pitchDeg: number;
  /** Positive is right side down. */
  rollDeg: number;
}

export type Posture = 'flat' | 'upright';

/** The down vector at which each posture reads level. */
export const POSTURE_LEVELS: Record<Posture, Vector> = {
  flat: { x: 0, y: 0, z: -1 },
  upright: { x: 0, y: -1, z: 0 },
};

// The gap between the two thresholds keeps the posture from alternating near 45° of tilt.
const MIN_FLAT_Z = Math.cos(35 * RADIANS_PER_DEGREE);
const MAX_UPRIGHT_Z = Math.cos(55 * RADIANS_PER_DEGREE);

export function detectPosture(down: Vector, previousPosture: Posture): Posture {
  if (-down.z > MIN_FLAT_Z) return 'flat';
  return -down.z < MAX_UPRIGHT_Z ? 'upright' : previousPosture;
}

/** The horizontal direction of travel, in device axes, of a phone whose down vector is `level`. */
function computeForwardAxis(level: Vector): Vector {
  const isLandscape = Math.abs(level.x) > Math.SQRT1_2;
  const rightEdge = isLandscape ? { x: 0, y: Math.sign(level.x), z: 0 } : { x: 1, y: 0, z: 0 };
  return normalizeVector(computeCrossProduct(rightEdge, level));
}

/** Pitch and roll relative to the orientation in which the down vector is `level`. Both are unit vectors. */
export function computeAttitude(down: Vector, level: Vector): Attitude {
  const forward = computeForwardAxis(level);
  const right = computeCrossProduct(level, forward);
  return {
    pitchDeg: Math.asin(clampNumber(-computeDotProduct(down, forward), -1, 1)) / RADIANS_PER_DEGREE,
    rollDeg: Math.atan2(computeDotProduct(down, right), computeDotProduct(down, level)) / RADIANS_PER_DEGREE,
  };
}
