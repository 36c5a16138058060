import type { SensorValues } from '../track/types';
import { decodeSensorPacket } from './decoders';
import type { SensorType } from './profiles';
import { CRANK_COUNTER, createRevolutionRateTracker, WHEEL_COUNTER } from './revolution-rate';

// Maxima come from raw samples, so one corrupt value must not reach them.
const MAX_HEART_RATE_BPM = 250;
const MAX_POWER_W = 3000;

/** The fields that one packet supplies. A null field is supplied but currently unknown. */
export type SensorReading = Partial<SensorValues>;

/** Returns a function that converts the notifications of one connection into readings; null for a short packet. */
export function createPacketReader(type: SensorType, getWheelCircumferenceM: () => number) {
  const addCrankEvent = createRevolutionRateTracker(CRANK_COUNTER);
  const addWheelEvent = createRevolutionRateTracker(WHEEL_COUNTER);

  return function readPacket(bytes: Uint8Array, nowMs: number): SensorReading | null {
    const packet = decodeSensorPacket(type, bytes);
    if (!packet) return null;
    const { hr, powerW, crank, wheel } = packet;
    const reading: SensorReading = {};
    if (hr !== undefined) reading.hr = hr !== null && hr <= MAX_HEART_RATE_BPM ? hr : null;
    if (powerW !== undefined) reading.powerW = powerW <= MAX_POWER_W ? Math.max(0, powerW) : null;
    if (crank) {
      const rateHz = addCrankEvent(crank, nowMs);
      reading.cadence = rateHz === null ? null : Math.round(rateHz * 60);
    }
    if (wheel) {
      const rateHz = addWheelEvent(wheel, nowMs);
      reading.speedSensor = rateHz === null ? null : rateHz * getWheelCircumferenceM();
    }
    return reading;
  };
}
