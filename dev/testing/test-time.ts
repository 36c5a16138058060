/** Saturday 12 June 2027, 08:00 in Zurich. */
export const TEST_START_TIME_MS = Date.UTC(2027, 5, 12, 6);
