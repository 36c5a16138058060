import { expect, it } from 'vitest';
import { createLowPassFilter } from './low-pass-filter';

it.each([5, 50])('covers 63%% of a step in one time constant at %d Hz', (sampleRateHz) => {
  const filterReading = createLowPassFilter(1);
  filterReading({ x: 0, y: 0, z: 0 }, 0);
  const outputs = Array.from({ length: sampleRateHz }, (_, index) =>
    filterReading({ x: 1, y: 0, z: 0 }, (index + 1) / sampleRateHz),
  );
  expect(outputs.at(-1).x).toBeCloseTo(0.632, 3);
});
