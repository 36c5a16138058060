import { t } from 'i18next';

export type Units = 'metric' | 'imperial';

/** A formatted quantity. `text` joins `value` and `unit`. */
export interface Measurement {
  value: string;
  unit: string;
  text: string;
}

export const MISSING_VALUE = '–';

export const UNIT_SYSTEMS = {
  metric: {
    shortUnitM: 1,
    longUnitM: 1000,
    shortUnit: 'meters',
    longUnit: 'kilometers',
    speedUnit: 'kilometersPerHour',
    paceUnit: 'perKilometer',
  },
  imperial: {
    shortUnitM: 0.3048,
    longUnitM: 1609.344,
    shortUnit: 'feet',
    longUnit: 'miles',
    speedUnit: 'milesPerHour',
    paceUnit: 'perMile',
  },
} as const;

const MAX_PACE_S = 100 * 60;

// Creating an Intl.NumberFormat is slow on Hermes, so each precision is created once.
const numberFormats: Intl.NumberFormat[] = [];

export function formatNumber(value: number, fractionDigitCount = 0): string {
  const numberFormat = (numberFormats[fractionDigitCount] ??= new Intl.NumberFormat('en', {
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }));
  // Adding 0 converts -0 to 0.
  return numberFormat.format(Number(value.toFixed(fractionDigitCount)) + 0);
}

export function createMeasurement(value: string, unit = ''): Measurement {
  return { value, unit, text: unit ? `${value} ${unit}` : value };
}

/** A null `value` gives a dash. */
export function formatQuantity(value: number | null, unit: string, fractionDigitCount = 0): Measurement {
  return createMeasurement(value === null ? MISSING_VALUE : formatNumber(value, fractionDigitCount), unit);
}

/** Stopwatch format: `4:05` or `1:04:05`. */
export function formatDuration(durationS: number): string {
  const totalS = Math.max(0, Math.round(durationS));
  const hours = Math.floor(totalS / 3600);
  const minutes = String(Math.floor(totalS / 60) % 60);
  const seconds = String(totalS % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Rounded format: `12 s`, `42 min` or `3 h 15 min`. */
export function formatTimeSpan(durationS: number): string {
  const seconds = Math.max(0, Math.round(durationS));
  if (seconds < 60) return t('common.timeSpans.seconds', { seconds });
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('common.timeSpans.minutes', { minutes });
  if (minutes === 0) return t('common.timeSpans.hours', { hours });
  return t('common.timeSpans.hoursAndMinutes', { hours, minutes });
}

/** Time of day in the phone's locale and time zone. */
export function formatClockTime(timeMs: number): string {
  return new Date(timeMs).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

export function formatByteCount(byteCount: number): Measurement {
  if (byteCount >= 1e9) return formatQuantity(byteCount / 1e9, t('common.units.gigabytes'), 1);
  if (byteCount >= 1e6) return formatQuantity(byteCount / 1e6, t('common.units.megabytes'), byteCount < 1e7 ? 1 : 0);
  return formatQuantity(Math.ceil(byteCount / 1e3), t('common.units.kilobytes'));
}

export type Formatter = ReturnType<typeof createFormatter>;

/** Formats SI values in the user's `units`. A null value gives a dash. */
export function createFormatter(units: Units) {
  const { shortUnitM, longUnitM, shortUnit, longUnit, speedUnit, paceUnit } = UNIT_SYSTEMS[units];

  /** Always meters or feet: for elevation, ascent, accuracy and alert radii. */
  function formatShortLength(lengthM: number | null): Measurement {
    return formatQuantity(lengthM === null ? null : lengthM / shortUnitM, t(`common.units.${shortUnit}`));
  }

  /** Meters or feet below 1,000 of them, otherwise kilometers or miles. */
  function formatDistance(distanceM: number | null, fractionDigitCount = 1): Measurement {
    if (distanceM !== null && Math.round(distanceM / shortUnitM) < 1000) return formatShortLength(distanceM);
    const value = distanceM === null ? null : distanceM / longUnitM;
    return formatQuantity(value, t(`common.units.${longUnit}`), fractionDigitCount);
  }

  function formatSpeed(speedMps: number | null): Measurement {
    return formatQuantity(speedMps === null ? null : (speedMps * 3600) / longUnitM, t(`common.units.${speedUnit}`), 1);
  }

  function formatPace(speedMps: number | null): Measurement {
    const paceS = speedMps ? longUnitM / speedMps : Infinity;
    return createMeasurement(paceS < MAX_PACE_S ? formatDuration(paceS) : MISSING_VALUE, t(`common.units.${paceUnit}`));
  }

  return { units, formatShortLength, formatDistance, formatSpeed, formatPace };
}
