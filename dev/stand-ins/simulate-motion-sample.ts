import { RADIANS_PER_DEGREE } from '@tarnway/core/geo/angle';
import { scaleVector, type Vector } from '@tarnway/core/math/vector';
import type { Attitude, Posture } from '@tarnway/core/motion/attitude';

export interface PhonePose extends Attitude {
  posture: Posture;
  /** From magnetic north. */
  headingDeg: number;
}

/** The Earth's field in the Alps, in world axes: x to magnetic east, y to magnetic north, z up. */
const EARTH_FIELD_UT: Vector = { x: 0, y: 22, z: -43 };
const WORLD_DOWN: Vector = { x: 0, y: 0, z: -1 };

function rotateInPlane(first: number, second: number, angleDeg: number): [number, number] {
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  return [first * cosine - second * sine, first * sine + second * cosine];
}

function convertToDeviceAxes(world: Vector, { posture, headingDeg, pitchDeg, rollDeg }: PhonePose): Vector {
  const [levelRight, levelForward] = rotateInPlane(world.x, world.y, headingDeg);
  const [pitchedUp, forward] = rotateInPlane(world.z, levelForward, pitchDeg);
  const [right, up] = rotateInPlane(levelRight, pitchedUp, rollDeg);
  return posture === 'flat' ? { x: right, y: forward, z: up } : { x: right, y: up, z: -forward };
}

/** The sample that ideal sensors report in `pose`. `fieldFactor` scales the magnetic field. */
export function simulateMotionSample(pose: PhonePose, fieldFactor = 1) {
  return {
    down: convertToDeviceAxes(WORLD_DOWN, pose),
    magneticFieldUt: convertToDeviceAxes(scaleVector(EARTH_FIELD_UT, fieldFactor), pose),
  };
}
