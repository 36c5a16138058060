import type { HeartRateHistogram } from './summary-types';
import type { SensorSample } from './types';

/** A longer interval between two readings of a sensor is a gap. Watches that record sparsely stay below it. */
export const MAX_SAMPLE_INTERVAL_MS = 30_000;

/** The lower bound of each zone, in percent of the maximum heart rate. */
const ZONE_START_PERCENTS = [0, 60, 70, 80, 90];

export interface HeartRateZone {
  minBpm: number;
  /** Inclusive. Null for the highest zone. */
  maxBpm: number | null;
  durationS: number;
}

/** Each reading counts for the time since the previous reading, unless a pause or a gap lies between them. */
export function createHistogramBuilder() {
  const durationsMs = new Map<number, number>();
  let previous: SensorSample | null = null;

  function addSample(sample: SensorSample): void {
    if (sample.hr === null) return;
    const intervalMs = previous?.segmentIndex === sample.segmentIndex ? sample.timeMs - previous.timeMs : 0;
    if (intervalMs > 0 && intervalMs <= MAX_SAMPLE_INTERVAL_MS) {
      durationsMs.set(sample.hr, (durationsMs.get(sample.hr) ?? 0) + intervalMs);
    }
    previous = sample;
  }

  function buildHistogram(): HeartRateHistogram {
    return [...durationsMs].map(([bpm, durationMs]) => [bpm, durationMs / 1000]);
  }

  return { addSample, buildHistogram };
}

export function computeHeartRateZones(histogram: HeartRateHistogram, maxHeartRateBpm: number): HeartRateZone[] {
  const startBpms = ZONE_START_PERCENTS.map((percent) => Math.ceil((percent * maxHeartRateBpm) / 100));
  return startBpms.map((minBpm, zoneIndex) => {
    const endBpm = startBpms[zoneIndex + 1] ?? Infinity;
    const entries = histogram.filter(([bpm]) => bpm >= minBpm && bpm < endBpm);
    return {
      minBpm,
      maxBpm: endBpm === Infinity ? null : endBpm - 1,
      durationS: entries.reduce((sum, [, durationS]) => sum + durationS, 0),
    };
  });
}
