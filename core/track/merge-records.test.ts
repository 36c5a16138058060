import { createPoint, createSample } from '@tarnway/dev/testing/track-records';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mergeRecordPages } from './merge-records';

async function* generatePages(records, pageLength) {
  for (let index = 0; index < records.length; index += pageLength) yield records.slice(index, index + pageLength);
}

it('equals a stable sort by time, for any page length', async () => {
  const timesArbitrary = fc.array(fc.nat(30)).map((times) => times.sort((left, right) => left - right));
  const property = fc.asyncProperty(
    timesArbitrary,
    timesArbitrary,
    fc.integer({ min: 1, max: 5 }),
    async (pointTimes, sampleTimes, pageLength) => {
      const points = pointTimes.map((timeS, index) => createPoint(timeS, index));
      const samples = sampleTimes.map((timeS, hr) => createSample(timeS, { hr }));
      const merged = [];
      for await (const page of mergeRecordPages(generatePages(points, pageLength), generatePages(samples, pageLength)))
        merged.push(...page);
      expect(merged).toEqual([...points, ...samples].sort((left, right) => left.timeMs - right.timeMs));
    },
  );
  await fc.assert(property, { seed: 1 });
});
