import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

const INVALID_SINT32 = 0x7fffffff;
const DEGREES_PER_SEMICIRCLE = 180 / 2 ** 31;

export interface FitDefinition {
  messageNumber: number;
  isLittleEndian: boolean;
  /** By field number. `offset` is relative to the start of a message. */
  fields: Map<number, { offset: number; byteCount: number }>;
  byteCount: number;
}

/** A data message at `offset` of `view`. Its fields are decoded on demand. */
export interface FitMessage {
  definition: FitDefinition;
  view: DataView;
  offset: number;
  /** Seconds since the FIT epoch. */
  timestamp: number | null;
}

/** Returns null for an absent field, and for the value with all bits set, which means "invalid". */
export function readUnsignedField({ definition, view, offset }: FitMessage, fieldNumber: number): number | null {
  const field = definition.fields.get(fieldNumber);
  if (!field) return null;
  let value: number | null = null;
  if (field.byteCount === 1) value = view.getUint8(offset + field.offset);
  else if (field.byteCount === 2) value = view.getUint16(offset + field.offset, definition.isLittleEndian);
  else if (field.byteCount === 4) value = view.getUint32(offset + field.offset, definition.isLittleEndian);
  return value === 256 ** field.byteCount - 1 ? null : value;
}

/** Reads a latitude or longitude. Returns null if it is absent or invalid. */
export function readDegreesField({ definition, view, offset }: FitMessage, fieldNumber: number): number | null {
  const field = definition.fields.get(fieldNumber);
  if (field?.byteCount !== 4) return null;
  const semicircles = view.getInt32(offset + field.offset, definition.isLittleEndian);
  return semicircles === INVALID_SINT32 ? null : semicircles * DEGREES_PER_SEMICIRCLE;
}

export function readStringField({ definition, view, offset }: FitMessage, fieldNumber: number): string {
  const field = definition.fields.get(fieldNumber);
  if (!field) return '';
  const bytes = new Uint8Array(view.buffer, view.byteOffset + offset + field.offset, field.byteCount);
  return new TextDecoder().decode(bytes).split('\0', 1)[0] ?? '';
}
