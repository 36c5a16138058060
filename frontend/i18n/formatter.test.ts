import { expect, it } from 'vitest';
import { createFormatter, formatByteCount, formatDuration, formatNumber, formatTimeSpan } from './formatter';
import './setup';

it.each([
  ['metric', 'formatDistance', 999.4, '999 m'],
  ['metric', 'formatDistance', 999.6, '1.0 km'],
  ['metric', 'formatDistance', null, '– km'],
  ['metric', 'formatShortLength', 2058, '2,058 m'],
  ['metric', 'formatSpeed', 5, '18.0 km/h'],
  ['metric', 'formatPace', 1000 / 330, '5:30 /km'],
  ['metric', 'formatPace', 0, '– /km'],
  ['imperial', 'formatDistance', 100, '328 ft'],
  ['imperial', 'formatDistance', 42_195, '26.2 mi'],
  ['imperial', 'formatSpeed', 5, '11.2 mph'],
  ['imperial', 'formatPace', 1609.344 / 480, '8:00 /mi'],
])('%s %s(%o) is %s', (units, functionName, value, expectedText) => {
  expect(createFormatter(units)[functionName](value).text).toBe(expectedText);
});

it.each([
  [59.6, '1:00'],
  [3725, '1:02:05'],
  [100 * 3600, '100:00:00'],
])('formatDuration(%d) is %s', (durationS, expectedText) => {
  expect(formatDuration(durationS)).toBe(expectedText);
});

it.each([
  [12, '12 s'],
  [3590, '1 h'],
  [11_700, '3 h 15 min'],
])('formatTimeSpan(%d) is %s', (durationS, expectedText) => {
  expect(formatTimeSpan(durationS)).toBe(expectedText);
});

it.each([
  [1200, '2 KB'],
  [14_200_000, '14 MB'],
  [21_400_000_000, '21.4 GB'],
])('formatByteCount(%d) is %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount).text).toBe(expectedText);
});

it('formats a negative value that rounds to zero without a sign', () => {
  expect(formatNumber(-0.2)).toBe('0');
});
