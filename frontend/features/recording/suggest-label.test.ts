import { createStatisticsAccumulator, getStatistics } from '@tarnway/core/track/statistics';
import { expect, it } from 'vitest';
import '../../i18n/setup';
import { suggestActivityName, suggestActivityType } from './suggest-label';

it.each([
  { avgSpeed: 1.2, maxCadence: null, expectedType: 'hike' },
  { avgSpeed: 3, maxCadence: null, expectedType: 'run' },
  { avgSpeed: 6, maxCadence: null, expectedType: 'bike' },
  { avgSpeed: 3, maxCadence: 80, expectedType: 'bike' },
])('suggests $expectedType at $avgSpeed m/s with maxCadence $maxCadence', ({ expectedType, ...fields }) => {
  expect(suggestActivityType({ ...getStatistics(createStatisticsAccumulator()), ...fields })).toBe(expectedType);
});

it.each([
  [5, 'Morning ride'],
  [12, 'Afternoon ride'],
  [18, 'Evening ride'],
  [23, 'Night ride'],
])('names a ride that starts at hour %i "%s"', (hour, expectedName) => {
  expect(suggestActivityName('bike', new Date(2027, 5, 12, hour).getTime())).toBe(expectedName);
});
