export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the equivalent angle in [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180): a longitude, or the signed difference of two bearings. */
export function normalizeSignedDeg(angleDeg: number): number {
  return angleDeg >= -180 && angleDeg < 180 ? angleDeg : normalizeBearingDeg(angleDeg + 180) - 180;
}

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function getCompassPoint(bearingDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(normalizeBearingDeg(bearingDeg) / 45)] ?? 'n';
}

/** Returns the equivalent of `angleDeg` that is nearest to `referenceDeg`, so that 359° to 1° is a step of 2°. */
export function unwrapAngleDeg(angleDeg: number, referenceDeg: number): number {
  return referenceDeg + normalizeSignedDeg(angleDeg - referenceDeg);
}
