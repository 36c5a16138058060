import type { SensorSample, TrackPoint, TrackRecord } from './types';

function isAfter(first: TrackRecord, second: TrackRecord): boolean {
  return (first.segmentIndex - second.segmentIndex || first.timeMs - second.timeMs) > 0;
}

/** Merges two streams of pages by segment and time, keeping the order within each. At a tie the point is first. */
export async function* mergeRecordPages(
  pointPages: AsyncIterator<TrackPoint[], void>,
  samplePages: AsyncIterator<SensorSample[], void>,
): AsyncGenerator<TrackRecord[]> {
  let points: TrackPoint[] = [];
  let samples: SensorSample[] = [];
  for (;;) {
    if (points.length === 0) points = (await pointPages.next()).value ?? [];
    if (samples.length === 0) samples = (await samplePages.next()).value ?? [];
    if (points.length === 0 && samples.length === 0) return;
    if (points.length === 0) yield samples.splice(0);
    else if (samples.length === 0) yield points.splice(0);
    else yield takeMergedRecords(points, samples);
  }
}

/** Removes records from the front of both arrays, in order, until one of them is empty. */
function takeMergedRecords(points: TrackPoint[], samples: SensorSample[]): TrackRecord[] {
  const records: TrackRecord[] = [];
  let pointIndex = 0;
  let sampleIndex = 0;
  let [point] = points;
  let [sample] = samples;
  while (point && sample) {
    if (isAfter(point, sample)) {
      records.push(sample);
      sample = samples[++sampleIndex];
    } else {
      records.push(point);
      point = points[++pointIndex];
    }
  }
  points.splice(0, pointIndex);
  samples.splice(0, sampleIndex);
  return records;
}
