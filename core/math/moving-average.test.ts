import { expect, it } from 'vitest';
import { createMovingAverage } from './moving-average';

it('averages the samples inside the window', () => {
  const addSample = createMovingAverage(3000);
  expect([100, 200, 300, 400].map((value, index) => addSample(value, index * 1000))).toEqual([100, 150, 200, 300]);
});

it.each([10_000, -10_000])('drops earlier samples after a time step of %d ms', (timeMs) => {
  const addSample = createMovingAverage(3000);
  addSample(100, 0);
  expect(addSample(250, timeMs)).toBe(250);
});
