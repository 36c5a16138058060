import type { Vector } from '../math/vector';

/** In device axes: x to the right, y to the top edge, z out of the screen. */
export interface MotionSample {
  /** The unit vector toward the ground. */
  down: Vector;
  /** In microtesla. Null without a magnetometer, and before its first reading. */
  magneticFieldUt: Vector | null;
}
