const DAY_MS = 24 * 3600_000;
/** The sample terrain has daylight from this hour on, all year. */
const MORNING_HOUR_UTC = 8;

/** The morning on the sample terrain, `dayOffset` days after the day of `timeMs`. */
export function getMorningMs(timeMs: number, dayOffset: number): number {
  return new Date(timeMs + dayOffset * DAY_MS).setUTCHours(MORNING_HOUR_UTC, 0, 0, 0);
}
