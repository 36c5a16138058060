import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { scaleRunCount } from '../../dev/testing/run-count';
import { createPacketReader } from './packet-reader';
import { SENSOR_TYPES } from './profiles';

const WHEEL_CIRCUMFERENCE_M = 2;

const encodeUint16 = (value) => [value & 0xff, (value >> 8) & 0xff];
const encodeUint32 = (value) => [...encodeUint16(value), ...encodeUint16(value >>> 16)];
const encodeCrankPacket = (count, ticks) => [2, ...encodeUint16(count), ...encodeUint16(ticks)];
const encodeWheelPacket = (count, ticks) => [1, ...encodeUint32(count), ...encodeUint16(ticks)];

function readPackets(type, packets, intervalMs = 1000) {
  const readPacket = createPacketReader(type, () => WHEEL_CIRCUMFERENCE_M);
  return packets.map((bytes, packetIndex) => readPacket(Uint8Array.from(bytes), packetIndex * intervalMs));
}

describe('heart rate', () => {
  it.each([
    ['an 8-bit rate', [0, 142], 142],
    ['a 16-bit rate', [1, 142, 0], 142],
    ['a rate with skin contact', [6, 142], 142],
    ['a rate without skin contact', [4, 142], null],
    ['a rate of 0', [0, 0], null],
    ['a rate above 250', [0, 255], null],
  ])('reads %s', (_description, bytes, expectedHr) => {
    expect(readPackets('hr', [bytes])).toEqual([{ hr: expectedHr }]);
  });
});

describe('cadence', () => {
  it('is unknown after the first packet', () => {
    expect(readPackets('cadenceSpeed', [encodeCrankPacket(7, 100)])).toEqual([{ cadence: null }]);
  });

  it('is 60 rpm across a rollover of both counters', () => {
    const readings = readPackets('cadenceSpeed', [encodeCrankPacket(65535, 65000), encodeCrankPacket(0, 488)]);

    expect(readings.at(-1)).toEqual({ cadence: 60 });
  });

  it('is 0 after identical packets for 5 s', () => {
    const packets = [encodeCrankPacket(1, 0), ...Array(6).fill(encodeCrankPacket(2, 1024))];

    expect(readPackets('cadenceSpeed', packets).at(-1)).toEqual({ cadence: 0 });
  });

  it('is a steady 40 rpm when notified at 1 Hz', () => {
    const packets = Array.from({ length: 100 }, (_, second) => {
      const count = Math.floor(second / 1.5);
      return encodeCrankPacket(count, count * 1536);
    });

    const cadences = readPackets('cadenceSpeed', packets).map((reading) => reading.cadence);

    expect(new Set(cadences.slice(2))).toEqual(new Set([40]));
  });

  it('discards a baseline that is older than the tick period', () => {
    const readings = readPackets('cadenceSpeed', [encodeCrankPacket(1, 0), encodeCrankPacket(2, 1024)], 65_000);

    expect(readings.at(-1)).toEqual({ cadence: null });
  });
});

describe('wheel speed', () => {
  it('multiplies the rate by the circumference', () => {
    const readings = readPackets('cadenceSpeed', [encodeWheelPacket(10, 0), encodeWheelPacket(14, 1024)]);

    expect(readings.at(-1)).toEqual({ speedSensor: 8 });
  });

  it('takes a decreasing count as the new baseline', () => {
    const packets = [encodeWheelPacket(457371, 0), encodeWheelPacket(457370, 1024), encodeWheelPacket(457373, 2048)];

    expect(readPackets('cadenceSpeed', packets).map((reading) => reading.speedSensor)).toEqual([null, null, 6]);
  });
});

describe('power', () => {
  it('reads wheel and crank data after the optional balance and torque fields', () => {
    const encodePacket = (step) => [
      ...encodeUint16(0b110101),
      ...encodeUint16(250),
      ...[100, 0, 0],
      ...[...encodeUint32(step * 4), ...encodeUint16(step * 2048)],
      ...[...encodeUint16(step), ...encodeUint16(step * 768)],
    ];

    expect(readPackets('power', [1, 2].map(encodePacket)).at(-1)).toEqual({ powerW: 250, speedSensor: 8, cadence: 80 });
  });

  it.each([
    [-12, 0],
    [32767, null],
  ])('reports %i W as %o', (rawPowerW, expectedPowerW) => {
    expect(readPackets('power', [[0, 0, ...encodeUint16(rawPowerW)]])).toEqual([{ powerW: expectedPowerW }]);
  });
});

it.each([
  ['hr', []],
  ['hr', [1, 142]],
  ['cadenceSpeed', [3, 0, 0, 0, 0, 0, 0, 1]],
  ['power', [32, 0, 200, 0, 1]],
])('ignores the short %s packet %o', (type, bytes) => {
  expect(readPackets(type, [bytes])).toEqual([null]);
});

it('gives only null or plausible values for arbitrary bytes', () => {
  const packetsArbitrary = fc.array(fc.uint8Array({ maxLength: 20, size: 'max' }));
  fc.assert(
    fc.property(fc.constantFrom(...SENSOR_TYPES), packetsArbitrary, (type, packets) => {
      const values = readPackets(type, packets).flatMap((reading) => Object.values(reading ?? {}));

      expect(values.filter((value) => value !== null && !(value >= 0 && value <= 3000))).toEqual([]);
    }),
    { seed: 1, numRuns: scaleRunCount(2000) },
  );
});
