import DMS, { type DMSTrailingComponent } from 'geographiclib-dms';
import type { LatLon } from './types';

/** 5 decimals resolve about 1 m. */
const DEFAULT_FRACTION_DIGIT_COUNT = 5;

/** Rounds to at most 6 fraction digits and drops trailing zeros: `46.5`. */
export function formatDegrees(angleDeg: number, fractionDigitCount = DEFAULT_FRACTION_DIGIT_COUNT): string {
  return String(Number(angleDeg.toFixed(fractionDigitCount)));
}

/** `46.55842, 8.33517` */
export function formatDecimalPosition({ lat, lon }: LatLon): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}

function formatSexagesimalPosition(
  { lat, lon }: LatLon,
  lastUnit: DMSTrailingComponent,
  fractionDigitCount: number,
): string {
  const [latText, lonText] = [lat, lon].map((angleDeg) => DMS.Encode(Math.abs(angleDeg), lastUnit, fractionDigitCount));
  return `${latText}${lat < 0 ? 'S' : 'N'} ${lonText}${lon < 0 ? 'W' : 'E'}`;
}

/** `46°33.505'N 8°20.110'E` */
export function formatDdmPosition(position: LatLon): string {
  return formatSexagesimalPosition(position, DMS.MINUTE, 3);
}

/** `46°33'30.31"N 8°20'06.61"E` */
export function formatDmsPosition(position: LatLon): string {
  return formatSexagesimalPosition(position, DMS.SECOND, 2);
}
