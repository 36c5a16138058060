import { simplifySegments } from '../geo/simplify';
import { createHistogramBuilder } from './heart-rate-zones';
import { roundToHundredths } from './series';
import { createSplitBuilder, SPLIT_LENGTHS_M } from './splits';
import { addRecord, createStatisticsAccumulator, getDurationMs, type StatisticsAccumulator } from './statistics';
import { createChartBuilder, type Progress } from './summary-charts';
import type { ActivitySummary, TimelineEntry } from './summary-types';
import { groupIntoSegments } from './timeline';
import { isTrackPoint, type TrackPoint, type TrackRecord } from './types';

const TIMELINE_STEP_COUNT = 250;
const LINE_STEP_COUNT = 2500;
const MAX_LINE_COORDINATE_COUNT = 600;

/** Keeps both ends of each segment, and a point after every `stepCount`th of the total time or distance. */
function createPointSampler(totals: StatisticsAccumulator, stepCount: number) {
  const stepS = getDurationMs(totals) / 1000 / stepCount;
  const stepM = totals.distanceM / stepCount;
  const entries: { point: TrackPoint; progress: Progress }[] = [];
  let pendingEntry: (typeof entries)[number] | null = null;

  function addPoint(point: TrackPoint, progress: Progress): void {
    const last = entries[entries.length - 1];
    const isSameSegment = last?.point.segmentIndex === point.segmentIndex;
    if (!isSameSegment && pendingEntry) entries.push(pendingEntry);
    const isNear =
      isSameSegment &&
      progress.elapsedS - last.progress.elapsedS <= stepS &&
      progress.distanceM - last.progress.distanceM <= stepM;
    pendingEntry = isNear ? { point, progress } : null;
    if (!isNear) entries.push({ point, progress });
  }

  /** Omits a segment of one point, such as a wrong first fix far away. Without any line, the last point remains. */
  function listEntries() {
    const allEntries = pendingEntry ? [...entries, pendingEntry] : entries;
    const lineEntries = allEntries.filter(({ point }, index) =>
      [allEntries[index - 1], allEntries[index + 1]].some(
        (neighbor) => neighbor?.point.segmentIndex === point.segmentIndex,
      ),
    );
    return lineEntries.length > 0 ? lineEntries : allEntries.slice(-1);
  }

  return { addPoint, listEntries };
}

/** Builds the summary in one pass over the records, in bounded memory. `totals` are their final statistics. */
export function createSummaryBuilder(totals: StatisticsAccumulator) {
  const accumulator = createStatisticsAccumulator();
  const charts = createChartBuilder(totals);
  const histogram = createHistogramBuilder();
  const metricSplits = createSplitBuilder(SPLIT_LENGTHS_M.metric);
  const imperialSplits = createSplitBuilder(SPLIT_LENGTHS_M.imperial);
  const lineSampler = createPointSampler(totals, LINE_STEP_COUNT);
  const timelineSampler = createPointSampler(totals, TIMELINE_STEP_COUNT);

  function addSummaryRecord(record: TrackRecord): void {
    addRecord(accumulator, record);
    const progress = { elapsedS: getDurationMs(accumulator) / 1000, distanceM: accumulator.distanceM };
    if (isTrackPoint(record)) {
      charts.addPoint(record, progress);
      lineSampler.addPoint(record, progress);
      timelineSampler.addPoint(record, progress);
      metricSplits.addTotals(accumulator);
      imperialSplits.addTotals(accumulator);
    } else {
      charts.addSample(record, progress);
      histogram.addSample(record);
    }
  }

  function buildSummary(): ActivitySummary {
    const linePoints = lineSampler.listEntries().map((entry) => entry.point);
    return {
      ...charts.buildCharts(),
      segments: simplifySegments(groupIntoSegments(linePoints), MAX_LINE_COORDINATE_COUNT),
      timeline: timelineSampler
        .listEntries()
        .map(({ point, progress }): TimelineEntry => [
          progress.elapsedS,
          roundToHundredths(progress.distanceM),
          point.lon,
          point.lat,
          point.segmentIndex,
        ]),
      splits: { metric: metricSplits.buildSplits(), imperial: imperialSplits.buildSplits() },
      heartRateHistogram: histogram.buildHistogram(),
    };
  }

  return { addRecord: addSummaryRecord, buildSummary };
}
