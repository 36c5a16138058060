import { clampNumber } from '../math/number';
import { RADIANS_PER_DEGREE } from './angle';
import type { LatLon } from './types';

export const MAX_MERCATOR_LAT = 85.0511287798;

/** Web Mercator position in the unit square: `x` grows to the east and `y` to the south. */
export interface MercatorPoint {
  x: number;
  y: number;
}

export function projectMercator({ lat, lon }: LatLon): MercatorPoint {
  const latRadians = clampNumber(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

/** An `x` outside [0, 1] gives a longitude outside ±180°. */
export function unprojectMercator({ x, y }: MercatorPoint): LatLon {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE, lon: (x - 0.5) * 360 };
}
