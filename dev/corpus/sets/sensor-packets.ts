import { readFileSync } from 'node:fs';
import path from 'node:path';
import { decodeSensorPacket } from '@tarnway/core/gatt/decoders';
import { CRANK_COUNTER, createRevolutionRateTracker } from '@tarnway/core/gatt/revolution-rate';
import type { CorpusResult, CorpusSet } from '../corpus-set';

const FILE_NAME = 'ble-vectors.json';
const SENSOR_TYPES = { '2A37': 'hr', '2A5B': 'cadenceSpeed', '2A63': 'power' } as const;
const TOLERANCE = 0.01;

interface Capture {
  characteristic: keyof typeof SENSOR_TYPES;
  packets: { hex: string; decoded: Record<string, number | null> }[];
}

function checkCapture({ characteristic, packets }: Capture): CorpusResult[] {
  const addCrankEvent = createRevolutionRateTracker(CRANK_COUNTER);
  return packets.map(({ hex, decoded: expected }, packetIndex) => {
    const packet = decodeSensorPacket(SENSOR_TYPES[characteristic], Buffer.from(hex, 'hex'));
    const crankRateHz = packet?.crank && addCrankEvent(packet.crank, packetIndex * 1000);
    const actual = {
      heartRateBpm: packet?.hr,
      powerW: packet?.powerW,
      wheelRevolutions: packet?.wheel?.count,
      wheelEventTicks: packet?.wheel?.ticks,
      crankRevolutions: packet?.crank?.count,
      crankEventTicks: packet?.crank?.ticks,
      cadenceRpm: crankRateHz && crankRateHz * 60,
    };
    // The reference has no cadence for a repeated packet, where the app holds the last value.
    const mismatches = Object.entries(actual).flatMap(([field, value]) => {
      const expectedValue = expected[field] ?? null;
      const isEqual = expectedValue === null || Math.abs((value ?? NaN) - expectedValue) <= TOLERANCE;
      return isEqual ? [] : [`${field} expected ${expectedValue}, got ${value}`];
    });
    return { name: `${characteristic} ${hex}`, isMatch: mismatches.length === 0, detail: mismatches.join('; ') };
  });
}

export const corpusSet: CorpusSet = {
  name: 'sensor-packets',
  requiredPaths: [FILE_NAME],
  async checkSet(corpusDirectory) {
    const { captures } = JSON.parse(readFileSync(path.join(corpusDirectory, FILE_NAME), 'utf8')) as {
      captures: Capture[];
    };
    return captures.flatMap(checkCapture);
  },
};
