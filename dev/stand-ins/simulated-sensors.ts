import type { SensorType } from '@tarnway/core/gatt/profiles';

export interface SimulatedSensor {
  id: string;
  name: string;
  type: SensorType;
  rssiDbm: number;
  batteryPercent: number | null;
  /** Returns the GATT notification at `elapsedS` seconds after the connection. */
  encodePacket(elapsedS: number): number[];
}

/** Varies smoothly between -1 and 1. */
function sampleEffort(elapsedS: number): number {
  return 0.7 * Math.sin(elapsedS / 90) + 0.3 * Math.sin(elapsedS / 13);
}

/** The integral of `sampleEffort` from 0. */
function integrateEffort(elapsedS: number): number {
  return 0.7 * 90 * (1 - Math.cos(elapsedS / 90)) + 0.3 * 13 * (1 - Math.cos(elapsedS / 13));
}

/** Little-endian; wraps like the sensor's counter. */
function encodeInteger(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, byteIndex) => Math.floor(Math.round(value) / 256 ** byteIndex) % 256);
}

function encodeRevolutions(elapsedS: number, meanRateHz: number, countByteCount: number): number[] {
  const rateHz = meanRateHz * (1 + 0.1 * sampleEffort(elapsedS));
  const revolutions = meanRateHz * (elapsedS + 0.1 * integrateEffort(elapsedS));
  const eventTimeS = elapsedS - (revolutions % 1) / rateHz;
  return [...encodeInteger(Math.floor(revolutions), countByteCount), ...encodeInteger(eventTimeS * 1024, 2)];
}

const encodeWheel = (elapsedS: number) => encodeRevolutions(elapsedS, 2.8, 4);
const encodeCrank = (elapsedS: number) => encodeRevolutions(elapsedS, 1.4, 2);

export const SIMULATED_SENSORS = {
  strap: {
    id: 'strap',
    name: 'Chest strap 4F2A',
    type: 'hr',
    rssiDbm: -52,
    batteryPercent: 86,
    encodePacket: (elapsedS) => [0b110, ...encodeInteger(132 + 24 * sampleEffort(elapsedS), 1)],
  },
  bike: {
    id: 'bike',
    name: 'Bike sensor 91C0',
    type: 'cadenceSpeed',
    rssiDbm: -64,
    batteryPercent: 54,
    encodePacket: (elapsedS) => [0b11, ...encodeWheel(elapsedS), ...encodeCrank(elapsedS)],
  },
  hub: {
    id: 'hub',
    name: 'Hub sensor 22D8',
    type: 'cadenceSpeed',
    rssiDbm: -88,
    batteryPercent: null,
    encodePacket: (elapsedS) => [0b01, ...encodeWheel(elapsedS)],
  },
  pedals: {
    id: 'pedals',
    name: 'Pedals 5E10',
    type: 'power',
    rssiDbm: -70,
    batteryPercent: 12,
    encodePacket: (elapsedS) => [
      0b100000,
      0,
      ...encodeInteger(195 + 70 * sampleEffort(elapsedS), 2),
      ...encodeCrank(elapsedS),
    ],
  },
} satisfies Record<string, SimulatedSensor>;
