import { describe, expect, it } from 'vitest';
import { combineIntoRouteLine, computeLineLengthM, toRouteLine } from './file-line';

function createPoints(...latsBySegment) {
  return latsBySegment.flatMap((lats, segmentIndex) => lats.map((lat) => ({ lat, lon: 8, ele: null, segmentIndex })));
}

describe('file lines', () => {
  it('keeps the break between segments that do not meet', () => {
    expect(toRouteLine(createPoints([46, 46.1], [46.1001, 46.2])).segmentStartIndexes).toEqual([0, 2]);
  });

  it('joins segments that meet', () => {
    expect(toRouteLine(createPoints([46, 46.1], [46.1, 46.2])).segmentStartIndexes).toEqual([0]);
  });

  it('keeps the break between combined lines', () => {
    expect(combineIntoRouteLine([createPoints([46, 46.1]), createPoints([47, 47.1])]).segmentStartIndexes).toEqual([
      0, 2,
    ]);
  });

  it('leaves a gap out of the length', () => {
    expect(computeLineLengthM(createPoints([46, 46.01], [47, 47.01]))).toBeCloseTo(2224, 0);
  });
});
