import { interpolateLinear } from '../math/number';
import { normalizeSignedDeg } from './angle';
import type { LatLon } from './types';

/** Linear in latitude and longitude, which suits nearby positions. It takes the short way across the antimeridian. */
export function interpolatePosition(start: LatLon, end: LatLon, ratio: number): LatLon {
  return {
    lat: interpolateLinear(start.lat, end.lat, ratio),
    lon: normalizeSignedDeg(start.lon + normalizeSignedDeg(end.lon - start.lon) * ratio),
  };
}
