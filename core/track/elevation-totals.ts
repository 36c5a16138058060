const ELEVATION_HYSTERESIS_M = 3;

export interface ElevationTotals {
  ascentM: number;
  descentM: number;
  minEle: number | null;
  maxEle: number | null;
  /** The elevation at which ascent or descent was last counted. */
  referenceEle: number | null;
}

export function createElevationTotals(): ElevationTotals {
  return { ascentM: 0, descentM: 0, minEle: null, maxEle: null, referenceEle: null };
}

/** Updates `totals` in place. A change counts in full once it exceeds the hysteresis. A missing `ele` is skipped. */
export function addElevation(totals: ElevationTotals, ele: number | null | undefined): void {
  if (ele === null || ele === undefined) return;
  if (totals.minEle === null || ele < totals.minEle) totals.minEle = ele;
  if (totals.maxEle === null || ele > totals.maxEle) totals.maxEle = ele;
  totals.referenceEle ??= ele;
  const changeM = ele - totals.referenceEle;
  if (Math.abs(changeM) <= ELEVATION_HYSTERESIS_M) return;
  if (changeM > 0) totals.ascentM += changeM;
  else totals.descentM -= changeM;
  totals.referenceEle = ele;
}
