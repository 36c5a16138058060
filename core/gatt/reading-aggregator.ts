import type { SensorValues } from '../track/types';
import type { SensorReading } from './packet-reader';

export const STALE_TIMEOUT_MS = 5000;

type Quantity = keyof SensorValues;
type TimedValues = Partial<Record<Quantity, { value: number | null; timeMs: number }>>;

/** Keeps the latest value of each quantity per sensor. It is the only code that decides staleness. */
export function createReadingAggregator() {
  const valuesBySensorId = new Map<string, TimedValues>();

  function addReading(sensorId: string, reading: SensorReading, timeMs: number): void {
    const timedValues = valuesBySensorId.get(sensorId) ?? {};
    for (const [quantity, value] of Object.entries(reading)) timedValues[quantity as Quantity] = { value, timeMs };
    valuesBySensorId.set(sensorId, timedValues);
  }

  /** Merges the sensors per quantity. A nonzero value takes precedence: a sensor without its magnet reports 0. */
  function getValues(sensorIds: readonly string[], nowMs: number): SensorValues {
    function getQuantity(quantity: Quantity): number | null {
      const currentValues = sensorIds.flatMap((sensorId) => {
        const latest = valuesBySensorId.get(sensorId)?.[quantity];
        return latest && Math.abs(nowMs - latest.timeMs) <= STALE_TIMEOUT_MS ? (latest.value ?? []) : [];
      });
      return currentValues.find((value) => value > 0) ?? currentValues[0] ?? null;
    }
    return {
      hr: getQuantity('hr'),
      cadence: getQuantity('cadence'),
      powerW: getQuantity('powerW'),
      speedSensor: getQuantity('speedSensor'),
    };
  }

  return { addReading, getValues, removeSensor: (sensorId: string) => void valuesBySensorId.delete(sensorId) };
}
