import { interpolateLinear } from './number';

export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function computeDotProduct(left: Vector, right: Vector): number {
  return left.x * right.x + left.y * right.y + left.z * right.z;
}

export function computeCrossProduct(left: Vector, right: Vector): Vector {
  return {
    x: left.y * right.z - left.z * right.y,
    y: left.z * right.x - left.x * right.z,
    z: left.x * right.y - left.y * right.x,
  };
}

export function computeMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

export function scaleVector({ x, y, z }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function subtractVectors(left: Vector, right: Vector): Vector {
  return { x: left.x - right.x, y: left.y - right.y, z: left.z - right.z };
}

/** The zero vector is returned unchanged. */
export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / (computeMagnitude(vector) || 1));
}

export function interpolateVectors(start: Vector, end: Vector, ratio: number): Vector {
  return {
    x: interpolateLinear(start.x, end.x, ratio),
    y: interpolateLinear(start.y, end.y, ratio),
    z: interpolateLinear(start.z, end.z, ratio),
  };
}
