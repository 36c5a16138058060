import { normalizeBearingDeg, RADIANS_PER_DEGREE } from '../geo/angle';
import { clampNumber } from '../math/number';
import { computeCrossProduct, computeDotProduct, interpolateVectors, type Vector } from '../math/vector';

const TOP_EDGE_AXIS: Vector = { x: 0, y: 1, z: 0 };
const CAMERA_AXIS: Vector = { x: 0, y: 0, z: -1 };
const MAX_FLAT_TILT_DEG = 45;
const MIN_UPRIGHT_TILT_DEG = 70;

/**
 * The tilt-compensated heading from magnetic north: of the top edge while the phone is flat, and of the rear camera
 * while it is upright. The two axes are blended in between, so that raising the phone causes no jump.
 */
export function computeMagneticHeadingDeg(down: Vector, magneticField: Vector): number {
  const east = computeCrossProduct(down, magneticField);
  const north = computeCrossProduct(east, down);
  const tiltDeg = Math.acos(clampNumber(-down.z, -1, 1)) / RADIANS_PER_DEGREE;
  const uprightRatio = clampNumber((tiltDeg - MAX_FLAT_TILT_DEG) / (MIN_UPRIGHT_TILT_DEG - MAX_FLAT_TILT_DEG), 0, 1);
  const forward = interpolateVectors(TOP_EDGE_AXIS, CAMERA_AXIS, uprightRatio);
  const heading = Math.atan2(computeDotProduct(forward, east), computeDotProduct(forward, north));
  return normalizeBearingDeg(heading / RADIANS_PER_DEGREE);
}
