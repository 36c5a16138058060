import { expect, it } from 'vitest';
import { sampleSegmentsEvenly } from './line-samples';

it('spaces samples by length and skips the gap between segments', () => {
  const eastward = [
    [0, 0],
    [0.02, 0],
  ];
  const northward = [
    [1, 0],
    [1, 0.02],
  ];

  expect(sampleSegmentsEvenly([eastward, northward], 2)).toEqual([
    { position: { lat: expect.closeTo(0, 6), lon: expect.closeTo(0.01, 6) }, bearingDeg: 90 },
    { position: { lat: expect.closeTo(0.01, 6), lon: expect.closeTo(1, 6) }, bearingDeg: 0 },
  ]);
});

it('returns no sample for a line without length', () => {
  expect(sampleSegmentsEvenly([Array(2).fill([8, 46])], 5)).toEqual([]);
});
