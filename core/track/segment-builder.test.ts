import { expect, it } from 'vitest';
import { filterFixes } from '../../dev/gps/filter-evaluation';
import { createFix, toPosition } from '../../dev/testing/route-fixtures';
import { createSegmentBuilder } from './segment-builder';
import { NO_SENSOR_VALUES, type TrackRecord } from './types';

const ORIGIN = toPosition([0, 0]);

/** Returns the stored values of power readings that arrive at 2 Hz. */
function samplePowerReadings(readingsW: number[]) {
  const records: TrackRecord[] = [];
  const builder = createSegmentBuilder(0, 0, (record) => records.push(record));
  readingsW.forEach((powerW, index) => builder.addReading({ ...NO_SENSOR_VALUES, powerW }, index * 500));
  return records.flatMap(({ powerW }) => powerW ?? []);
}

it('drops a cached fix from before the segment', () => {
  const builder = createSegmentBuilder(0, 5000, () => {});
  expect(builder.addFix(createFix(ORIGIN, 4000), NO_SENSOR_VALUES, 1)).toBeNull();
});

it('thins points to intervalS although fix times jitter', () => {
  const fixes = [0, 1010, 1980, 3000, 3950].map((timeMs) => createFix(ORIGIN, timeMs));
  expect(filterFixes(fixes, 2).map(({ timeMs }) => timeMs)).toEqual([0, 1980, 3950]);
});

it('also emits a fix that sets a new maximum speed', () => {
  const fixes = [3, 2, 9, 4].map((speedMps, timeS) => createFix(ORIGIN, timeS * 1000, { speedMps }));
  expect(filterFixes(fixes, 30).map(({ rawSpeedMps }) => rawSpeedMps)).toEqual([3, 9, 4]);
});

it('keeps the raw values beside a held position', () => {
  const rawPosition = toPosition([3, 4]);
  const fixes = [createFix(ORIGIN, 0, { ele: 100 }), createFix(rawPosition, 1000, { ele: 104, speedMps: 0.2 })];
  expect(filterFixes(fixes)[1]).toMatchObject({
    ...ORIGIN,
    ele: 100,
    rawLat: rawPosition.lat,
    rawLon: rawPosition.lon,
    rawEle: 104,
    rawSpeedMps: 0.2,
  });
});

it('emits one sensor sample a second', () => {
  expect(samplePowerReadings([200, 190, 180, 170, 160])).toEqual([200, 180, 160]);
});

it('also emits a reading that sets a new maximum', () => {
  expect(samplePowerReadings([200, 900, 180])).toEqual([200, 900, 180]);
});
