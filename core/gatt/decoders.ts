import type { SensorType } from './profiles';

/** A cumulative revolution count and the sensor's time of the last revolution. `ticks` wraps at 65,536. */
export interface RevolutionEvent {
  count: number;
  ticks: number;
  ticksPerSecond: number;
}

/** The fields that one notification contains. */
export interface SensorPacket {
  /** Null if the strap reports 0 or no skin contact. */
  hr?: number | null;
  powerW?: number;
  wheel?: RevolutionEvent;
  crank?: RevolutionEvent;
}

const HEART_RATE_FLAGS = { isUint16: 1 << 0, hasContact: 1 << 1, detectsContact: 1 << 2 };
const CADENCE_SPEED_FLAGS = { hasWheel: 1 << 0, hasCrank: 1 << 1 };
const POWER_FLAGS = { hasBalance: 1 << 0, hasTorque: 1 << 2, hasWheel: 1 << 4, hasCrank: 1 << 5 };

type FieldReader = ReturnType<typeof createFieldReader>;

/** Reads consecutive little-endian fields. A read past the end throws a RangeError. */
function createFieldReader(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = 0;

  /** Returns the offset before the advance. */
  function advanceOffset(byteCount: number): number {
    offset += byteCount;
    return offset - byteCount;
  }

  return {
    advanceOffset,
    readUint8: () => view.getUint8(advanceOffset(1)),
    readInt16: () => view.getInt16(advanceOffset(2), true),
    readUint16: () => view.getUint16(advanceOffset(2), true),
    readUint32: () => view.getUint32(advanceOffset(4), true),
  };
}

function readWheelEvent(reader: FieldReader, ticksPerSecond: number): RevolutionEvent {
  return { count: reader.readUint32(), ticks: reader.readUint16(), ticksPerSecond };
}

function readCrankEvent(reader: FieldReader): RevolutionEvent {
  return { count: reader.readUint16(), ticks: reader.readUint16(), ticksPerSecond: 1024 };
}

function decodeHeartRate(reader: FieldReader): SensorPacket {
  const flags = reader.readUint8();
  const hr = flags & HEART_RATE_FLAGS.isUint16 ? reader.readUint16() : reader.readUint8();
  const isContactLost = flags & HEART_RATE_FLAGS.detectsContact && !(flags & HEART_RATE_FLAGS.hasContact);
  return { hr: hr === 0 || isContactLost ? null : hr };
}

function decodeCadenceSpeed(reader: FieldReader): SensorPacket {
  const flags = reader.readUint8();
  const packet: SensorPacket = {};
  if (flags & CADENCE_SPEED_FLAGS.hasWheel) packet.wheel = readWheelEvent(reader, 1024);
  if (flags & CADENCE_SPEED_FLAGS.hasCrank) packet.crank = readCrankEvent(reader);
  return packet;
}

function decodePower(reader: FieldReader): SensorPacket {
  const flags = reader.readUint16();
  const packet: SensorPacket = { powerW: reader.readInt16() };
  if (flags & POWER_FLAGS.hasBalance) reader.advanceOffset(1);
  if (flags & POWER_FLAGS.hasTorque) reader.advanceOffset(2);
  if (flags & POWER_FLAGS.hasWheel) packet.wheel = readWheelEvent(reader, 2048);
  if (flags & POWER_FLAGS.hasCrank) packet.crank = readCrankEvent(reader);
  return packet;
}

const DECODERS = { hr: decodeHeartRate, cadenceSpeed: decodeCadenceSpeed, power: decodePower };

/** Returns null if `bytes` is shorter than its flags announce. */
export function decodeSensorPacket(type: SensorType, bytes: Uint8Array): SensorPacket | null {
  try {
    return DECODERS[type](createFieldReader(bytes));
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/** Returns the percentage, or null if `bytes` holds no value in 0-100. */
export function decodeBatteryLevel(bytes: Uint8Array): number | null {
  const percent = bytes[0];
  return percent !== undefined && percent <= 100 ? percent : null;
}
