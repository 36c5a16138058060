import { normalizeBearingDeg, normalizeSignedDeg, RADIANS_PER_DEGREE } from './angle';
import type { LatLon } from './types';

export const EARTH_RADIUS_M = 6_371_008.8;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
export const ANTIPODE_DISTANCE_M = Math.PI * EARTH_RADIUS_M;

/** Great-circle distance by the haversine formula. */
export function computeDistanceM(start: LatLon, end: LatLon): number {
  const latSine = Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((end.lon - start.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(start.lat * RADIANS_PER_DEGREE) * Math.cos(end.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  // The arcsine loses precision near 1, so a nearly antipodal arc is measured through its supplement.
  if (haversine > 0.99) return ANTIPODE_DISTANCE_M - computeDistanceM(start, { lat: -end.lat, lon: end.lon + 180 });
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Initial great-circle bearing, clockwise from true north, in [0, 360). */
export function computeBearingDeg(start: LatLon, end: LatLon): number {
  const startLat = start.lat * RADIANS_PER_DEGREE;
  const endLat = end.lat * RADIANS_PER_DEGREE;
  const lonDelta = (end.lon - start.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(endLat);
  const north = Math.cos(startLat) * Math.sin(endLat) - Math.sin(startLat) * Math.cos(endLat) * Math.cos(lonDelta);
  return normalizeBearingDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** The position `distanceM` from `start` along the great circle with the initial bearing `bearingDeg`. */
export function computeDestination(start: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const startLat = start.lat * RADIANS_PER_DEGREE;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const arc = distanceM / EARTH_RADIUS_M;
  const northward = Math.sin(arc) * Math.cos(bearing);
  // Unit vector of the destination, with the x axis in the meridian plane of `start`.
  const x = Math.cos(startLat) * Math.cos(arc) - Math.sin(startLat) * northward;
  const y = Math.sin(arc) * Math.sin(bearing);
  const z = Math.sin(startLat) * Math.cos(arc) + Math.cos(startLat) * northward;
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lon: normalizeSignedDeg(start.lon + Math.atan2(y, x) / RADIANS_PER_DEGREE),
  };
}
