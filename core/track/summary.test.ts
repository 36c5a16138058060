import { createPoint, createSample, generateWalk } from '@tarnway/dev/testing/track-records';
import { describe, expect, it } from 'vitest';
import { computeDistanceM } from '../geo/sphere';
import { computeHeartRateZones } from './heart-rate-zones';
import { interpolateSeries } from './series-lookup';
import { addRecord, createStatisticsAccumulator } from './statistics';
import { createSummaryBuilder } from './summary';
import { findTimelinePosition, sliceTimeline } from './timeline';

function buildSummary(records) {
  const totals = createStatisticsAccumulator();
  for (const record of records) addRecord(totals, record);
  const builder = createSummaryBuilder(totals);
  for (const record of records) builder.addRecord(record);
  return builder.buildSummary();
}

function listSeconds(durationS) {
  return Array.from({ length: durationS + 1 }, (_, timeS) => timeS);
}

/** 2 m/s northward. */
function createRun(durationS, getHr) {
  return listSeconds(durationS).flatMap((timeS) => [
    createPoint(timeS, 2 * timeS),
    createSample(timeS, { hr: getHr(timeS) }),
  ]);
}

describe('series', () => {
  it('keeps each one-second peak of a long activity', () => {
    const peaks = { 1234: 190, 7777: 171, 9001: 60 };
    const { series } = buildSummary(createRun(10_000, (timeS) => peaks[timeS] ?? 130));
    expect(series.hr.filter(([, hr]) => hr !== 130)).toEqual([
      [2468, 190],
      [15_554, 171],
      [18_002, 60],
    ]);
  });

  it('averages steady noise, and still reaches its extremes', () => {
    const values = buildSummary(createRun(10_000, (timeS) => (timeS % 2 ? 100 : 160))).series.hr.map(([, hr]) => hr);
    expect(values.filter((hr) => Math.abs(hr - 130) < 1).length).toBeGreaterThan(90);
    expect([Math.min(...values), Math.max(...values)]).toEqual([100, 160]);
  });

  it('has a gap where the sensor wrote nulls', () => {
    const { series } = buildSummary(createRun(1000, (timeS) => (timeS > 400 && timeS < 600 ? null : 130)));
    expect([500, 1000, 1500].map((x) => interpolateSeries(series.hr, x))).toEqual([130, null, 130]);
  });

  it('has a gap where no sample was stored', () => {
    const records = createRun(1000, (timeS) => (timeS > 400 && timeS < 600 ? null : 130));
    const { series } = buildSummary(records.filter((record) => 'lat' in record || record.hr !== null));
    expect([500, 900, 1500].map((x) => interpolateSeries(series.hr, x))).toEqual([130, null, 130]);
  });

  it('is empty for a sensor without values', () => {
    expect(buildSummary(createRun(100, () => 130)).series.power).toEqual([]);
  });

  it('runs against time without any point', () => {
    const { axis, series } = buildSummary(listSeconds(600).map((timeS) => createSample(timeS, { powerW: timeS })));
    expect([axis, series.power.at(-1)]).toEqual(['time', [600, 600]]);
  });

  it('runs against time if an hour gave only 100 m of drift', () => {
    expect(buildSummary([createPoint(0, 0), createPoint(3600, 100)]).axis).toBe('time');
  });
});

describe('splits', () => {
  it('ends with the remainder, in both unit systems', () => {
    const { metric, imperial } = buildSummary(createRun(1250, () => null)).splits;
    expect([metric, imperial].map((splits) => splits.map((split) => split.distanceM))).toEqual([
      [1000, 1000, 500],
      [1609, 891],
    ]);
  });

  it('shares a step that crosses a boundary between both splits', () => {
    const { metric } = buildSummary([createPoint(0, 0), createPoint(500, 500), createPoint(875, 2000)]).splits;
    expect(metric.map((split) => split.avgSpeed)).toEqual([1.6, 4]);
  });

  it('averages the heart rate of each split', () => {
    const { metric } = buildSummary(createRun(1000, (timeS) => (timeS <= 500 ? 120 : 160))).splits;
    expect(metric.map((split) => split.avgHr)).toEqual([120, 160]);
  });

  it('has none beyond 2,000 km', () => {
    expect(buildSummary([createPoint(0, 0), createPoint(60, 4_000_000)]).splits.metric).toEqual([]);
  });
});

describe('heart rate zones', () => {
  function computeDurations(records) {
    return computeHeartRateZones(buildSummary(records).heartRateHistogram, 200).map((zone) => zone.durationS);
  }

  it('puts a value at a boundary into the higher zone', () => {
    const samples = [100, 119, 120, 140, 179, 180, 215].map((hr, index) => createSample(10 * index, { hr }));
    expect(computeDurations(samples)).toEqual([10, 10, 10, 10, 20]);
  });

  it('counts neither a pause nor a long dropout', () => {
    const samples = [
      [0, 0],
      [5, 0],
      [20, 1],
      [25, 1],
      [300, 1],
    ].map(([timeS, segmentIndex]) => createSample(timeS, { hr: 150, segmentIndex }));
    expect(computeDurations(samples)).toEqual([0, 0, 10, 0, 0]);
  });
});

describe('line and timeline', () => {
  it('bounds the size for a long activity', () => {
    const { segments, timeline, series } = buildSummary(generateWalk(30_000));
    expect(Math.max(segments.flat().length, timeline.length, series.speed.length)).toBeLessThanOrEqual(600);
  });

  it('keeps both ends of each segment', () => {
    const points = generateWalk(9000).map((point, index) => ({ ...point, segmentIndex: index < 4002 ? 0 : 1 }));
    const ends = buildSummary(points).segments.flatMap((segment) => [segment[0], segment.at(-1)]);
    expect(ends).toEqual([0, 4001, 4002, 8999].map((index) => [points[index].lon, points[index].lat]));
  });

  it('omits a wrong first fix that is a segment of its own', () => {
    const points = [
      createPoint(0, 9000),
      createPoint(5, 0, { segmentIndex: 1 }),
      createPoint(9, 5, { segmentIndex: 1 }),
    ];
    expect(buildSummary(points).segments).toEqual([points.slice(1).map(({ lon, lat }) => [lon, lat])]);
  });

  it('finds the position at a distance', () => {
    const position = findTimelinePosition(buildSummary(createRun(1000, () => null)).timeline, 'distance', 777);
    expect(computeDistanceM(position, createPoint(0, 777))).toBeLessThan(0.1);
  });

  it('measures the part inside a time range', () => {
    const { timeline } = buildSummary(createRun(1000, () => null));
    expect(sliceTimeline(timeline, { startS: 101, endS: 601 }).distanceM).toBeCloseTo(1000, 1);
  });
});
