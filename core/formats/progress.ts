import { interpolateLinear } from '../math/number';
import type { ProgressCallback } from './types';

/** Returns the callback for a step that spans `startFraction` to `endFraction` of the whole work. */
export function scaleProgress(
  onProgress: ProgressCallback,
  startFraction: number,
  endFraction: number,
): ProgressCallback {
  return (fraction) => onProgress(interpolateLinear(startFraction, endFraction, fraction));
}
