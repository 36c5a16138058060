import fc from 'fast-check';
import FitParser from 'fit-file-parser';
import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';
import { describe, expect, it } from 'vitest';
import { readTrackFile } from './read-track-file';

const FIELD_SIZES = { Enum: 1, Uint8: 1, Uint16: 2, Uint32: 4, Sint32: 4 };
const START_TIMESTAMP = 1_000_000_030;

function createField(number, type, value) {
  const encodedValue = type === 'String' ? FitEncoder.string(value) : value;
  return { number, baseType: FitBaseType[type], size: FIELD_SIZES[type] ?? encodedValue.length, value: encodedValue };
}

function createRecord({
  timestamp = START_TIMESTAMP,
  lat = 2 ** 29,
  lon = -(2 ** 28),
  altitude = 7500,
  hr = 140,
  power = 200,
} = {}) {
  return [
    20,
    [
      createField(253, 'Uint32', timestamp),
      createField(0, 'Sint32', lat),
      createField(1, 'Sint32', lon),
      createField(2, 'Uint16', altitude),
      createField(3, 'Uint8', hr),
      createField(7, 'Uint16', power),
    ],
  ];
}

function createCoursePoint(name, type) {
  return [
    32,
    [
      createField(2, 'Sint32', 0),
      createField(3, 'Sint32', 0),
      createField(5, 'Enum', type),
      createField(6, 'String', name),
    ],
  ];
}

function encodeMessages(messages) {
  const encoder = new FitEncoder();
  for (const [messageNumber, fields] of messages) encoder.writeMessage(messageNumber, fields);
  return encoder.close();
}

/** Adds the header and the CRC to records that the encoder cannot write. */
function frameRecords(recordsHex) {
  const records = Buffer.from(recordsHex.replaceAll(' ', ''), 'hex');
  const file = Buffer.concat([
    Buffer.from([12, 0x20, 0, 0, records.length, 0, 0, 0]),
    Buffer.from('.FIT'),
    records,
    Buffer.alloc(2),
  ]);
  file.writeUInt16LE(FitEncoder.calculateCRC(file.subarray(0, -2)), file.length - 2);
  return file;
}

async function readPoints(bytes) {
  return (await readTrackFile(bytes)).lines[0].points;
}

describe('FIT reader', () => {
  it('agrees with fit-file-parser on every value of a record', async () => {
    const recordArbitrary = fc.record({
      timestamp: fc.integer({ min: 5e8, max: 2e9 }),
      lat: fc.integer({ min: -(2 ** 30), max: 2 ** 30 }),
      lon: fc.integer({ min: -(2 ** 31), max: 2 ** 31 - 2 }),
      altitude: fc.integer({ min: 2501, max: 45_000 }),
      hr: fc.integer({ min: 1, max: 254 }),
      power: fc.nat(2000),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(recordArbitrary, { minLength: 1 }), async (values) => {
        const bytes = encodeMessages(values.map(createRecord));
        const { records } = await new FitParser().parseAsync(Buffer.from(bytes));
        const expectedPoints = records.map((record) => ({
          lat: expect.closeTo(record.position_lat, 7),
          lon: expect.closeTo(record.position_long, 7),
          ele: expect.closeTo(record.altitude, 3),
          timeMs: new Date(record.timestamp).getTime(),
          hr: record.heart_rate,
          powerW: record.power,
        }));
        expect(await readPoints(bytes)).toMatchObject(expectedPoints);
      }),
      { seed: 1 },
    );
  });

  it('skips a record without a position', async () => {
    expect(await readPoints(encodeMessages([createRecord({ lat: 0x7fffffff }), createRecord()]))).toHaveLength(1);
  });

  it('reads invalid values as null', async () => {
    const points = await readPoints(encodeMessages([createRecord({ altitude: 0xffff, hr: 0xff, power: 0xffff })]));
    expect(points).toMatchObject([{ ele: null, hr: null, powerW: null }]);
  });

  it('starts a segment after the timer stops', async () => {
    const timerStop = [21, [createField(0, 'Enum', 0), createField(1, 'Enum', 4)]];
    const points = await readPoints(encodeMessages([createRecord(), timerStop, createRecord()]));
    expect(points.map(({ segmentIndex }) => segmentIndex)).toEqual([0, 1]);
  });

  it('reads a course with its course points, except for turn cues', async () => {
    const course = [31, [createField(5, 'String', 'Höhenweg')]];
    const bytes = encodeMessages([course, createRecord(), createCoursePoint('Tap', 3), createCoursePoint('Left', 6)]);
    expect(await readTrackFile(bytes)).toMatchObject({
      lines: [{ name: 'Höhenweg', kind: 'route' }],
      waypoints: [{ name: 'Tap', kind: 'water' }],
    });
  });

  it('reads chained files', async () => {
    const file = encodeMessages([createRecord()]);
    expect(await readPoints(Buffer.concat([file, file]))).toHaveLength(2);
  });

  it('reads big-endian records with developer fields', async () => {
    const record = '00 20000000 f0000000 abcd';
    const points = await readPoints(frameRecords(`60 00 01 0014 02 000485 010485 01 000200 ${record} ${record}`));
    expect(points).toMatchObject([
      { lat: 45, lon: -22.5 },
      { lat: 45, lon: -22.5 },
    ]);
  });

  it('reads a compressed timestamp across its rollover', async () => {
    const recordAtSecond30 = '40 00 01 0014 03 fd0486 000485 010485 00 4000001e 20000000 20000000';
    const recordAtSecond33 = '41 00 01 0014 02 000485 010485 a1 20000000 20000000';
    const [first, second] = await readPoints(frameRecords(recordAtSecond30 + recordAtSecond33));
    expect(second.timeMs - first.timeMs).toBe(3000);
  });

  it('refuses a file with a changed byte', async () => {
    const bytes = encodeMessages([createRecord()]);
    bytes[bytes.length - 4] ^= 1;
    await expect(readTrackFile(bytes)).rejects.toMatchObject({ code: 'damaged' });
  });
});
