import { getCompassPoint, normalizeBearingDeg } from '@tarnway/core/geo/angle';
import { t } from 'i18next';
import { createMeasurement, MISSING_VALUE, type Measurement } from './formatter';

/** `90°`. A bearing that rounds to 360° gives `0°`. */
export function formatBearingAngle(bearingDeg: number, maxFractionDigitCount = 0): string {
  return `${Number(normalizeBearingDeg(bearingDeg).toFixed(maxFractionDigitCount)) % 360}°`;
}

/** `90.4° east` */
export function formatBearing(bearingDeg: number | null): Measurement {
  if (bearingDeg === null) return createMeasurement(MISSING_VALUE);
  return createMeasurement(formatBearingAngle(bearingDeg, 1), t(`common.directions.${getCompassPoint(bearingDeg)}`));
}

/** `312° NW` */
export function formatHeading(headingDeg: number | null): Measurement {
  if (headingDeg === null) return createMeasurement(MISSING_VALUE);
  return createMeasurement(formatBearingAngle(headingDeg), t(`compass.points.${getCompassPoint(headingDeg)}`));
}
