const SECONDS_PER_HOUR = 3600;

/** Rates in meters per hour. The hiking rates are Naismith's rule, slowed for a pack and for descents. */
const HIKING_RATES = { lengthM: 4500, ascentM: 600, descentM: 2000 };
const CYCLING_RATES = { lengthM: 20_000, ascentM: 600 };

export interface RouteEffort {
  lengthM: number;
  ascentM: number;
  descentM: number;
}

/** Moving time, without breaks. */
export function estimateHikingTimeS({ lengthM, ascentM, descentM }: RouteEffort): number {
  const hours = lengthM / HIKING_RATES.lengthM + ascentM / HIKING_RATES.ascentM + descentM / HIKING_RATES.descentM;
  return hours * SECONDS_PER_HOUR;
}

/** Moving time, without breaks. */
export function estimateCyclingTimeS({ lengthM, ascentM }: RouteEffort): number {
  return (lengthM / CYCLING_RATES.lengthM + ascentM / CYCLING_RATES.ascentM) * SECONDS_PER_HOUR;
}
