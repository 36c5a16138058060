import type { LatLon } from '../geo/types';

export interface GeomagneticField {
  /** Positive if magnetic north lies east of true north. */
  declinationDeg: number;
  strengthUt: number;
}

const MIN_EARTH_STRENGTH_UT = 22;
const MAX_EARTH_STRENGTH_UT = 67;
const DISTURBED_DEVIATION_RATIO = 0.25;
const RECOVERED_DEVIATION_RATIO = 0.15;

/** Evaluates the World Magnetic Model, which is imported on first use so that it adds no work to start-up. */
export async function computeGeomagneticField({ lat, lon }: LatLon, timeMs: number): Promise<GeomagneticField> {
  const { default: geomagnetism } = await import('geomagnetism');
  const point = geomagnetism.model(new Date(timeMs), { allowOutOfBoundsModel: true }).point([lat, lon]);
  return { declinationDeg: point.decl, strengthUt: point.f / 1000 };
}

/**
 * True if `strengthUt` is not that of the Earth's field, which indicates a magnet nearby or a lost calibration.
 * Without `expectedField`, any strength that occurs on Earth passes. `wasDisturbed` adds hysteresis.
 */
export function isFieldDisturbed(
  strengthUt: number,
  expectedField: GeomagneticField | null,
  wasDisturbed: boolean,
): boolean {
  const ratio = wasDisturbed ? RECOVERED_DEVIATION_RATIO : DISTURBED_DEVIATION_RATIO;
  const minStrengthUt = (expectedField?.strengthUt ?? MIN_EARTH_STRENGTH_UT) * (1 - ratio);
  const maxStrengthUt = (expectedField?.strengthUt ?? MAX_EARTH_STRENGTH_UT) * (1 + ratio);
  return strengthUt < minStrengthUt || strengthUt > maxStrengthUt;
}
