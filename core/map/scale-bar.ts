const ROUND_FACTORS = [5, 2, 1];

/** Returns the largest of 1, 2 or 5 times a power of ten that does not exceed `maximum`. */
function floorToRoundValue(maximum: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maximum));
  return magnitude * (ROUND_FACTORS.find((factor) => factor * magnitude <= maximum) ?? 1);
}

/** Selects the longest round length that fits in `maxWidth` points: in the long unit if one of it fits. */
export function computeScaleBar(
  metersPerPoint: number,
  maxWidth: number,
  units: { shortUnitM: number; longUnitM: number },
) {
  const maxLengthM = metersPerPoint * maxWidth;
  const isLongUnit = maxLengthM >= units.longUnitM;
  const unitM = isLongUnit ? units.longUnitM : units.shortUnitM;
  const value = floorToRoundValue(maxLengthM / unitM);
  return { value, isLongUnit, width: (value * unitM) / metersPerPoint };
}
