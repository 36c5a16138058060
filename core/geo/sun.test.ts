import { expect, it } from 'vitest';
import { computeSunTimes } from './sun';

const TOLERANCE_MS = 120_000;
const LONGYEARBYEN = { lat: 78.22, lon: 15.63 };

it('gives the almanac times for London at the June solstice', () => {
  const { sunriseMs, sunsetMs } = computeSunTimes({ lat: 51.507, lon: -0.128 }, Date.parse('2026-06-21T12:00Z'));
  expect(Math.abs(sunriseMs - Date.parse('2026-06-21T04:43+01:00'))).toBeLessThan(TOLERANCE_MS);
  expect(Math.abs(sunsetMs - Date.parse('2026-06-21T21:21+01:00'))).toBeLessThan(TOLERANCE_MS);
});

it('uses the local day in a time zone far from UTC', () => {
  const morningMs = Date.parse('2026-01-10T08:00+13:00');
  const { sunriseMs, sunsetMs } = computeSunTimes({ lat: -41.29, lon: 174.78 }, morningMs);
  expect(sunriseMs).toBeLessThan(morningMs);
  expect(sunsetMs).toBeGreaterThan(morningMs);
});

it.each([
  ['2026-06-21', true],
  ['2026-12-21', false],
])('has no times in Svalbard on %s', (date, isPolarDay) => {
  expect(computeSunTimes(LONGYEARBYEN, Date.parse(date))).toEqual({ sunriseMs: null, sunsetMs: null, isPolarDay });
});
