import { MAX_SAMPLE_INTERVAL_MS } from './heart-rate-zones';
import { createSeriesBuilder } from './series';
import { computeRawSpeedMps, getDurationMs, type StatisticsAccumulator } from './statistics';
import type { ActivitySummary } from './summary-types';
import type { SensorSample, SeriesPoint, TrackPoint } from './types';

const BUCKET_COUNT = 100;

/** Below either limit the distance is mostly GPS drift, as indoors, and the charts run against time. */
const MIN_AXIS_DISTANCE_M = 50;
const MIN_AXIS_SPEED_MPS = 0.05;

/** The recorded time and distance at a record. */
export interface Progress {
  elapsedS: number;
  distanceM: number;
}

/** A series that has a gap wherever its sensor wrote nulls, and wherever no sample was stored for a while. */
function createSensorSeries(maxX: number, getX: (progress: Progress) => number) {
  const builder = createSeriesBuilder(maxX, BUCKET_COUNT);
  let previous: Progress = { elapsedS: 0, distanceM: 0 };

  function markGap(progress: Progress): void {
    if (1000 * (progress.elapsedS - previous.elapsedS) <= MAX_SAMPLE_INTERVAL_MS) return;
    builder.addValue((getX(previous) + getX(progress)) / 2, null);
  }

  return {
    addValue(progress: Progress, value: number | null): void {
      markGap(progress);
      builder.addValue(getX(progress), value);
      previous = progress;
    },
    buildSeries(end: Progress): SeriesPoint[] {
      markGap(end);
      return builder.buildSeries();
    },
  };
}

/** Builds the chart series of an activity whose final statistics are `totals`. */
export function createChartBuilder(totals: StatisticsAccumulator) {
  const end: Progress = { elapsedS: getDurationMs(totals) / 1000, distanceM: totals.distanceM };
  const isStationary = end.distanceM < Math.max(MIN_AXIS_DISTANCE_M, MIN_AXIS_SPEED_MPS * end.elapsedS);
  const getX = (progress: Progress) => (isStationary ? progress.elapsedS : progress.distanceM);
  const elevation = createSeriesBuilder(getX(end), BUCKET_COUNT);
  const speed = createSeriesBuilder(getX(end), BUCKET_COUNT);
  const speedByTime = createSeriesBuilder(end.elapsedS, BUCKET_COUNT);
  const hr = createSensorSeries(getX(end), getX);
  const cadence = createSensorSeries(getX(end), getX);
  const power = createSensorSeries(getX(end), getX);
  let previousPoint: TrackPoint | null = null;

  function addSpeed(progress: Progress, speedMps: number | null): void {
    if (speedMps === null) return;
    speed.addValue(getX(progress), speedMps);
    speedByTime.addValue(progress.elapsedS, speedMps);
  }

  function addPoint(point: TrackPoint, progress: Progress): void {
    // Some phones report a speed of 0 with every fix.
    const reportedSpeed = totals.maxReportedSpeed > 0 ? (point.speedSensor ?? point.rawSpeedMps) : null;
    addSpeed(progress, reportedSpeed ?? (previousPoint && computeRawSpeedMps(previousPoint, point)));
    elevation.addValue(getX(progress), point.ele);
    previousPoint = point;
  }

  function addSample(sample: SensorSample, progress: Progress): void {
    addSpeed(progress, sample.speedSensor);
    hr.addValue(progress, sample.hr);
    cadence.addValue(progress, sample.cadence);
    power.addValue(progress, sample.powerW);
  }

  function buildCharts(): Pick<ActivitySummary, 'axis' | 'series' | 'speedByTime'> {
    return {
      axis: isStationary ? 'time' : 'distance',
      series: {
        elevation: elevation.buildSeries(),
        speed: speed.buildSeries(),
        hr: hr.buildSeries(end),
        cadence: cadence.buildSeries(end),
        power: power.buildSeries(end),
      },
      speedByTime: speedByTime.buildSeries(),
    };
  }

  return { addPoint, addSample, buildCharts };
}
