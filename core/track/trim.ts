import { addTime, createStatisticsAccumulator, getDurationMs } from './statistics';
import type { TrackRecord } from './types';

/** In recorded seconds from the start of an activity, so pauses do not count. Both ends are inclusive. */
export interface TimeRange {
  startS: number;
  endS: number;
}

export type RangeSide = 'before' | 'inside' | 'after';

/** Returns a function that takes every record of an activity in order, and tells on which side of `range` it lies. */
export function createRangeClassifier({ startS, endS }: TimeRange): (record: TrackRecord) => RangeSide {
  const accumulator = createStatisticsAccumulator();
  return (record) => {
    addTime(accumulator, record);
    const elapsedS = getDurationMs(accumulator) / 1000;
    if (elapsedS < startS) return 'before';
    return elapsedS > endS ? 'after' : 'inside';
  };
}
