import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createPositionArbitrary, SEEDED_RUN } from '../../dev/testing/geo-arbitraries';
import { formatPosition, POSITION_FORMATS } from './format-position';
import { parseCoordinates } from './parse-coordinates';
import { computeDistanceM } from './sphere';

it('writes a position in every format', async () => {
  expect(await formatPosition({ lat: 46.5, lon: 8.5 })).toEqual({
    decimal: '46.5, 8.5',
    dms: `46°30'00.00"N 8°30'00.00"E`,
    ddm: `46°30.000'N 8°30.000'E`,
    utm: '32T 461634 5149725',
    mgrs: expect.stringMatching(/^32T MS 6163[34] 4972[45]$/),
  });
});

it('carries seconds and minutes that round to 60', async () => {
  expect(await formatPosition({ lat: 46.99999999, lon: -8.49999999 })).toMatchObject({
    dms: `47°00'00.00"N 8°30'00.00"W`,
    ddm: `47°00.000'N 8°30.000'W`,
  });
});

it('writes no negative zero', async () => {
  expect((await formatPosition({ lat: -1e-9, lon: 0 })).decimal).toBe('0, 0');
});

it.each([
  ['Bergen', { lat: 60.39, lon: 5.32 }, '32V'],
  ['Ny-Ålesund', { lat: 78.92, lon: 11.93 }, '33X'],
  ['longitude 180', { lat: 10, lon: 180 }, '1P'],
])('uses the special zone of %s', async (_, position, expectedZone) => {
  expect((await formatPosition(position)).utm.split(' ')[0]).toBe(expectedZone);
});

it.each([84.001, 90, -80.001, -90])('has no grid reference at latitude %d', async (lat) => {
  expect(await formatPosition({ lat, lon: 20 })).toMatchObject({ utm: null, mgrs: null });
});

it.each(POSITION_FORMATS)('writes %s text that parses back to within 1.5 m', async (format) => {
  const property = fc.asyncProperty(createPositionArbitrary(84), async (position) => {
    const text = (await formatPosition(position))[format];
    fc.pre(text !== null);
    expect(computeDistanceM(await parseCoordinates(text, 'lat'), position)).toBeLessThan(1.5);
  });
  await fc.assert(property, SEEDED_RUN);
});
