import { interpolateVectors, type Vector } from '../math/vector';

/** Exponential smoothing whose lag is `timeConstantS` at any sample rate. The first reading passes unchanged. */
export function createLowPassFilter(timeConstantS: number) {
  let previous: { vector: Vector; timeS: number } | null = null;
  return function filterReading(reading: Vector, timeS: number): Vector {
    const elapsedS = previous ? Math.abs(timeS - previous.timeS) : Infinity;
    const vector = interpolateVectors(previous?.vector ?? reading, reading, 1 - Math.exp(-elapsedS / timeConstantS));
    previous = { vector, timeS };
    return vector;
  };
}
