import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SEEDED_RUN } from '../../dev/testing/geo-arbitraries';
import { scaleRunCount } from '../../dev/testing/run-count';
import { CoordinateError } from './coordinate-error';
import { MAX_COORDINATE_TEXT_LENGTH, parseCoordinates } from './parse-coordinates';

/** Each names 46.5, 8.5. */
const NORTHEAST_TEXTS = [
  '46.5, 8.5',
  '46.5,8.5',
  '46.5 8.5',
  '46.5\t8.5\r\n',
  '46.5; 8.5',
  '46.5 / 8.5',
  '46.5，8.5',
  '+46.5 +008.5',
  '(46.5, 8.5)',
  '"46.5, 8.5"',
  '“46.5, 8.5”.',
  '46,5 8,5',
  '46,5, 8,5',
  '46,5;8,5',
  '46,5,8,5',
  '46.5°, 8.5°',
  '46.50000° N, 8.50000° E',
  '46,50000°\u00A0N, 8,50000°\u202FE',
  '\u200E46.5n 8.5e',
  'N46.5E8.5',
  '8.5E 46.5N',
  '46.5 North, 8.5 East',
  "N 46° 30.000' E 8° 30.000'",
  'N 46° 30.000 E 008° 30.000',
  'N 46° 30,000′ E 008° 30,000′',
  'N46 30.000 E8 30.000',
  "N46°30.000' E008°30.000'",
  '46°30′00″N 8°30′00″E',
  `46°30'00.0"N 8°30'00.0"E`,
  `46°30'00"N8°30'00"E`,
  `46° 30' 00", 8° 30' 00"`,
  '46º30’00”N, 8º30’00”E',
  "46°30'00''N 8°30'00''E",
  `46 deg 30' 0.00" N, 8 deg 30' 0.00" E`,
  '46:30:00N 8:30:00E',
  '46 30 00 N 8 30 00 E',
  '46 30 8 30',
  '46-30-00N 008-30-00E',
  '46d30m00sN 8d30m00sE',
  `"46°30'00"N 8°30'00"E"`,
  '"46.5","8.5"',
  'N: 46.5 E: 8.5',
  'Latitude: 46.5 | Longitude: 8.5',
  'Coordinates: 46°30′N 8°30′E\uFEFF / \uFEFF46.500°N 8.500°E\uFEFF / 46.500; 8.500',
  'Lat: 46.5, Long: 8.5',
  'Longitude 8.5 Latitude 46.5',
  'lat="46.5" lon="8.5"',
  '{"lng": 8.5, "lat": 46.5}',
  '32T 461634 5149725',
  '32 t 0461634 5149725',
  '32N 461634 5149725',
  'UTM: 32T E 461634 N 5149725',
  '32 T 461634.00 m E 5149725.00 m N',
  'Zone 32T, 461634mE, 5149725mN',
  '32T MS 61634 49725',
  '32TMS6163449725',
  'geo:46.5,8.5',
  'geo:46.5,8.5,2100;u=10?z=15',
  'geo:0,0?q=46.5,8.5(Hut)',
  'https://www.google.com/maps/@46.5,8.5,15z',
  'https://www.google.com/maps/place/Hut/@46.4,8.4,15z/data=!4m6!3m5!8m2!3d46.5!4d8.5!16s',
  'https://www.google.com/maps/search/?api=1&query=46.5%2C8.5',
  'https://www.google.com/maps/search/46.5,+8.5?entry=tts',
  'Dropped pin\nhttps://maps.google.com/?q=46.5,8.5',
  'https://maps.apple.com/?ll=46.5,8.5&q=Dropped%20Pin',
  'https://maps.apple.com/place?coordinate=46.5,8.5&name=Pin',
  'https://www.openstreetmap.org/#map=15/46.5/8.5',
  'openstreetmap.org/?mlat=46.5&mlon=8.5#map=12/46.4/8.4',
  'https://osmand.net/map?pin=46.5,8.5#15/46.4/8.4',
  'https://www.bing.com/maps?cp=46.5~8.5&lvl=14',
];

/** Each names -33.5, -70.5. */
const SOUTHWEST_TEXTS = [
  '-33.5, -70.5',
  '−33.5,\u00A0−70.5',
  '–33,5 –70,5',
  '33.5°S 70.5°W',
  '-33.5 S, -70.5 W',
  "-33°30' -70°30'",
  'S 33° 30.000 W 070° 30.000',
  'geo:-33.5,-70.5',
];

describe('a whole position', () => {
  it.each(NORTHEAST_TEXTS)('reads %j', async (text) => {
    expect(await parseCoordinates(text, 'lat')).toEqual({ lat: expect.closeTo(46.5, 4), lon: expect.closeTo(8.5, 4) });
  });

  it.each(SOUTHWEST_TEXTS)('reads %j in the longitude field', async (text) => {
    expect(await parseCoordinates(text, 'lon')).toEqual({ lat: -33.5, lon: -70.5 });
  });

  it('reads S as the latitude band if the northing lies in it', async () => {
    expect((await parseCoordinates('11S 384000 3768000', 'lat')).lat).toBeCloseTo(34.05, 1);
  });

  it('reads S as the southern hemisphere otherwise', async () => {
    expect((await parseCoordinates('56S 334000 6252000', 'lat')).lat).toBeCloseTo(-33.86, 1);
  });
});

describe('a single angle', () => {
  it.each([
    ['46,5', 46.5],
    ['46.', 46],
    ['.5', 0.5],
    ['-0', 0],
    ["-0°30'", -0.5],
    ['0°30′S', -0.5],
    ['N 46 30', 46.5],
    ['46° 30.0', 46.5],
    ['46 30 00', 46.5],
    ['−90', -90],
  ])('reads %j as latitude %d', async (text, lat) => {
    expect(await parseCoordinates(text, 'lat')).toEqual({ lat });
  });

  it('allows a longitude of 180', async () => {
    expect(await parseCoordinates('180', 'lon')).toEqual({ lon: 180 });
  });
});

describe('refusal', () => {
  it.each([
    ['90.001', 'latOutOfRange'],
    ['90°00′01″N', 'latOutOfRange'],
    ['-122.4, 37.8', 'latOutOfRange'],
    ['46.5, 180.1', 'lonOutOfRange'],
    ['geo:91,0', 'latOutOfRange'],
    ["46°60'", 'minutesOutOfRange'],
    [`46°30'60"`, 'minutesOutOfRange'],
    ['46 30.5', 'ambiguousSpace'],
    ['46,5,8', 'ambiguousComma'],
    ['-46.5 N', 'conflictingSign'],
    ['8.5 E', 'wrongHemisphere'],
    ['46.5N 8.5N', 'wrongHemisphere'],
    ['61T 461634 5149725', 'invalidGridReference'],
    ['32U 461634 5149725', 'invalidGridReference'],
    ['32T 5149725 461634', 'invalidGridReference'],
    ['32T MS 6163 497250', 'unrecognized'],
    ['32T MS 616 49725', 'invalidGridReference'],
    ['32T AS 61634 49725', 'invalidGridReference'],
    ['https://maps.app.goo.gl/AbCdEf', 'linkWithoutPosition'],
    ['https://www.google.com/maps/dir/A/B/@46.3,8.3,10z', 'linkWithoutPosition'],
    ['geo:0,0?q=Main+Street', 'linkWithoutPosition'],
    ['46.5 - 8.5', 'unrecognized'],
    ['8.5, 46.5, 2100', 'unrecognized'],
    ['46.5 N 8.5 O', 'unrecognized'],
    ["46.5°30'", 'unrecognized'],
    ['1e1', 'unrecognized'],
    ['NaN', 'unrecognized'],
  ])('rejects %j with %s', async (text, code) => {
    await expect(parseCoordinates(text, 'lat')).rejects.toMatchObject({ code });
  });

  it('rejects text above the length limit', async () => {
    await expect(parseCoordinates('1'.repeat(MAX_COORDINATE_TEXT_LENGTH + 1), 'lat')).rejects.toMatchObject({
      code: 'tooLong',
    });
  });
});

describe('fuzzing', () => {
  const symbols = fc.constantFrom(...`0123456789 .,;:/-−°'"′″NSEWTM`, 'geo:', 'lat ', 'lon ', '://', '?q=');
  const mutations = fc
    .tuple(
      fc.constantFrom(...NORTHEAST_TEXTS, ...SOUTHWEST_TEXTS),
      fc.nat(40),
      fc.nat(3),
      fc.string({ unit: symbols, maxLength: 3 }),
    )
    .map(([text, index, deleteCount, insertion]) => text.slice(0, index) + insertion + text.slice(index + deleteCount));
  const repetitions = fc
    .string({ unit: symbols, minLength: 1, maxLength: 4 })
    .map((unit) => ''.padEnd(MAX_COORDINATE_TEXT_LENGTH, unit));

  it.each([
    ['arbitrary Unicode', fc.string({ unit: 'binary' }), 500],
    ['coordinate symbols', fc.string({ unit: symbols, maxLength: 30 }), 3000],
    ['mutated coordinates', mutations, 3000],
    ['repetitions of the maximum length', repetitions, 100],
  ])('gives a position in range or a CoordinateError for %s', async (_, texts, runCount) => {
    const property = fc.asyncProperty(texts, async (text) => {
      const result = await parseCoordinates(text, 'lat').catch((error) => error);
      return result instanceof CoordinateError || (Math.abs(result.lat) <= 90 && Math.abs(result.lon ?? 0) <= 180);
    });
    await fc.assert(property, { ...SEEDED_RUN, numRuns: scaleRunCount(runCount) });
  });
});
