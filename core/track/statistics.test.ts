import { createPoint, createSample, generateWalk } from '@tarnway/dev/testing/track-records';
import { describe, expect, it } from 'vitest';
import { addRecord, createStatisticsAccumulator, getStatistics } from './statistics';

function computeStatistics(records, accumulator = createStatisticsAccumulator()) {
  for (const record of records) addRecord(accumulator, record);
  return getStatistics(accumulator);
}

function computeProfileStatistics(elevations) {
  return computeStatistics(elevations.map((ele, index) => createPoint(index, index, { ele })));
}

describe('distance and time', () => {
  const pausedWalk = [
    createPoint(0, 0, { ele: 0 }),
    createPoint(100, 100, { ele: 0 }),
    createPoint(700, 1100, { segmentIndex: 1, ele: 500 }),
    createPoint(800, 1200, { segmentIndex: 1, ele: 500 }),
  ];

  it('counts no distance across a pause', () => {
    expect(computeStatistics(pausedWalk).distanceM).toBeCloseTo(200, 5);
  });

  it('counts no time or ascent across a pause', () => {
    expect(computeStatistics(pausedWalk)).toMatchObject({ durationS: 200, movingTimeS: 200, ascentM: 0 });
  });

  it.each([
    [5, 0],
    [149, 0],
    [151, 300],
  ])('gives a step of %d m in 300 s a moving time of %d s', (distanceM, expectedS) => {
    expect(computeStatistics([createPoint(0, 0), createPoint(300, distanceM)]).movingTimeS).toBe(expectedS);
  });

  it('extends the duration to samples without values', () => {
    expect(computeStatistics([createSample(0), createPoint(5, 0), createSample(60)]).durationS).toBe(60);
  });

  it('gives zeros and nulls for no records', () => {
    expect(computeStatistics([])).toMatchObject({ distanceM: 0, avgSpeed: 0, maxSpeed: 0, avgHr: null, maxEle: null });
  });
});

describe('speed', () => {
  it('leaves a rest out of the average', () => {
    expect(computeStatistics([createPoint(0, 0), createPoint(50, 100), createPoint(650, 105)]).avgSpeed).toBeCloseTo(2);
  });

  it('averages over the duration if there is no moving time', () => {
    expect(computeStatistics([createPoint(0, 0), createPoint(1000, 300)]).avgSpeed).toBeCloseTo(0.3);
  });

  it('averages the wheel speed on an indoor trainer', () => {
    const samples = [createSample(0, { speedSensor: 6 }), createSample(1, { speedSensor: 10 })];
    expect(computeStatistics(samples)).toMatchObject({ avgSpeed: 8, maxSpeed: 10 });
  });

  it('takes the maximum from reported speeds, not from a jump in position', () => {
    const points = [createPoint(0, 0, { rawSpeedMps: 1 }), createPoint(1, 20, { rawSpeedMps: 3 })];
    expect(computeStatistics(points).maxSpeed).toBe(3);
  });

  it.each([0, null])('takes the maximum from raw positions if every reported speed is %s', (rawSpeedMps) => {
    const points = [
      createPoint(0, 0, { rawSpeedMps }),
      createPoint(1, 2, { rawSpeedMps, rawLat: createPoint(1, 4).lat }),
    ];
    expect(computeStatistics(points).maxSpeed).toBeCloseTo(4);
  });

  it('stays finite for two points with one timestamp', () => {
    expect(computeStatistics([createPoint(0, 0), createPoint(0, 5)])).toMatchObject({ avgSpeed: 0, maxSpeed: 0 });
  });
});

describe('elevation', () => {
  it('ignores changes of up to 3 m', () => {
    expect(computeProfileStatistics([100, 103, 100, 97, 100])).toMatchObject({ ascentM: 0, descentM: 0 });
  });

  it('counts a change of more than 3 m in full', () => {
    expect(computeProfileStatistics([100, 102, 104, 99])).toMatchObject({
      ascentM: 4,
      descentM: 5,
      minEle: 99,
      maxEle: 104,
    });
  });

  it('counts a 100 m climb in steps of 0.5 m with missing altitudes', () => {
    const elevations = Array.from({ length: 201 }, (_, index) => (index % 9 === 4 ? null : index / 2));
    expect(100 - computeProfileStatistics(elevations).ascentM).toBeLessThanOrEqual(3);
  });
});

describe('sensors', () => {
  it('leaves nulls out of an average, and keeps zeros in it', () => {
    const samples = [200, null, 0, 100].map((powerW, index) => createSample(index, { powerW }));
    expect(computeStatistics(samples)).toMatchObject({ avgPower: 100, maxPower: 200, avgCadence: null });
  });

  it('finds a maximum between two points', () => {
    const records = [createPoint(0, 0, { hr: 120 }), createSample(5, { hr: 181 }), createPoint(10, 10, { hr: 125 })];
    expect(computeStatistics(records).maxHr).toBe(181);
  });
});

it('continues from a JSON checkpoint with the same result', () => {
  const points = generateWalk(400);
  const accumulator = createStatisticsAccumulator();
  computeStatistics(points.slice(0, 150), accumulator);
  expect(computeStatistics(points.slice(150), JSON.parse(JSON.stringify(accumulator)))).toEqual(
    computeStatistics(points),
  );
});
