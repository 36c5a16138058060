const MS_PER_MINUTE = 60_000;
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 20_000;

const TIME_PATTERN =
  /^\s*(\d{4})-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])[T ]([01]\d|2[0-3]):([0-5]\d)(?::([0-6]\d(?:[.,]\d+)?))? ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?\s*$/i;

/** Accepts a decimal comma, which programs write under some locales. Returns NaN for other text. */
export function parseDecimal(text: string): number {
  return Number(text) || (text.trim() === '' ? NaN : Number(text.replace(',', '.')));
}

/** Returns null for NaN and for the out-of-range values that devices write for "unknown". */
export function toElevation(elevationM: number): number | null {
  return elevationM > MIN_ELEVATION_M && elevationM < MAX_ELEVATION_M ? elevationM : null;
}

export function parseElevation(text: string): number | null {
  return toElevation(parseDecimal(text));
}

export function parseSensorValue(text: string): number | null {
  const value = parseDecimal(text);
  return value >= 0 && value < 0xffff ? value : null;
}

/** Apps write a heart rate of 0 when no sensor is connected. */
export function parseHeartRate(text: string): number | null {
  return parseSensorValue(text) || null;
}

/** Parses an ISO 8601 date and time. Without an offset it is UTC, as GPX specifies. Returns null if invalid. */
export function parseTimeMs(text: string): number | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const day = Number(match[3]);
  const minuteStartMs = Date.UTC(Number(match[1]), Number(match[2]) - 1, day, Number(match[4]), Number(match[5]));
  if (day > 28 && new Date(minuteStartMs).getUTCDate() !== day) return null;
  const localTimeMs = minuteStartMs + Math.round(parseDecimal(match[6] ?? '0') * 1000);
  if (!match[7]) return localTimeMs;
  const offsetMs = (Number(match[8]) * 60 + Number(match[9] ?? 0)) * MS_PER_MINUTE;
  return match[7] === '+' ? localTimeMs - offsetMs : localTimeMs + offsetMs;
}
