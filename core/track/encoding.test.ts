import { createPoint } from '@tarnway/dev/testing/track-records';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodePoint, encodePoint, isPointRow } from './encoding';

const TIME_ORIGIN_MS = 1_800_000_000_000;
const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });

const pointArbitrary = fc
  .record({
    lat: createNumberArbitrary(-90, 90),
    lon: createNumberArbitrary(-180, 180),
    rawLat: createNumberArbitrary(-90, 90),
    rawLon: createNumberArbitrary(-180, 180),
    ele: fc.option(createNumberArbitrary(-400, 9000)),
    rawEle: fc.option(createNumberArbitrary(-400, 9000)),
    rawSpeedMps: fc.option(createNumberArbitrary(0, 90)),
  })
  .map((fields) => createPoint(0, 0, fields));

function checkPoints(assertPoint) {
  fc.assert(fc.property(pointArbitrary, assertPoint), { seed: 1 });
}

it('keeps positions to 1e-7 degrees', () => {
  checkPoints((point) => {
    const decoded = decodePoint(encodePoint(point, TIME_ORIGIN_MS), TIME_ORIGIN_MS);
    for (const name of ['lat', 'lon', 'rawLat', 'rawLon'])
      expect(Math.abs(decoded[name] - point[name])).toBeLessThan(1e-7);
  });
});

it('keeps elevations and speeds to 0.01, and nulls as nulls', () => {
  checkPoints((point) => {
    const decoded = decodePoint(encodePoint(point, TIME_ORIGIN_MS), TIME_ORIGIN_MS);
    for (const name of ['ele', 'rawEle', 'rawSpeedMps']) {
      expect(decoded[name] === null).toBe(point[name] === null);
      expect(Math.abs(decoded[name] - point[name])).toBeLessThan(0.01);
    }
  });
});

it('encodes a decoded point to the same row', () => {
  checkPoints((point) => {
    const row = encodePoint(point, TIME_ORIGIN_MS);
    expect(encodePoint(decodePoint(row, TIME_ORIGIN_MS), TIME_ORIGIN_MS)).toEqual(row);
  });
});

it('accepts every encoded row as valid', () => {
  checkPoints((point) => void expect(isPointRow(encodePoint(point, TIME_ORIGIN_MS))).toBe(true));
});

it.each([null, '1', 0.5, 91e7])('rejects a row whose latitude is %j', (latE7) => {
  expect(isPointRow(encodePoint(createPoint(0, 0), TIME_ORIGIN_MS).with(6, latE7))).toBe(false);
});
