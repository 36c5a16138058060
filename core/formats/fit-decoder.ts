/**
 * The record framing of the FIT protocol. fit-file-parser builds every message of a file in one synchronous call, so
 * it can neither yield to the UI nor stop at a limit. The tests compare this decoder with it.
 */
import { FileError } from './file-error';
import { readUnsignedField, type FitDefinition, type FitMessage } from './fit-message';
import type { ProgressCallback } from './types';

const FIT_SIGNATURE = '.FIT';
const MIN_HEADER_BYTE_COUNT = 12;
const CRC_BYTE_COUNT = 2;
const MAX_CHAINED_FILE_COUNT = 500;
const CHUNK_BYTE_COUNT = 32 * 1024;

const COMPRESSED_TIMESTAMP_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
const TIMESTAMP_FIELD_NUMBER = 253;

/** CRC-16/ARC of each byte value. */
const CRC_TABLE = Uint16Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) crc = crc & 1 ? (crc >>> 1) ^ 0xa001 : crc >>> 1;
  return crc;
});

function updateCrc(crc: number, byte: number): number {
  return (crc >>> 8) ^ (CRC_TABLE[(crc ^ byte) & 0xff] ?? 0);
}

export function hasFitSignature(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(8, MIN_HEADER_BYTE_COUNT)) === FIT_SIGNATURE;
}

/** `view` spans the header and the records of one file. Each call decodes one record and returns the next offset. */
function createRecordDecoder(view: DataView, onMessage: (message: FitMessage) => void): () => number {
  const definitions = new Map<number, FitDefinition>();
  let offset = view.getUint8(0);
  let latestTimestamp: number | null = null;

  /** Returns the offset of the consumed bytes. */
  function consumeBytes(byteCount: number): number {
    offset += byteCount;
    if (offset > view.byteLength) throw new FileError('damaged', `record ends at offset ${offset}, after the data`);
    return offset - byteCount;
  }

  function readByte(): number {
    return view.getUint8(consumeBytes(1));
  }

  function readFieldLayouts(definition: FitDefinition, isDeveloperField: boolean): void {
    for (let remainingCount = readByte(); remainingCount > 0; remainingCount--) {
      const entryOffset = consumeBytes(3);
      const layout = { offset: definition.byteCount, byteCount: view.getUint8(entryOffset + 1) };
      if (!isDeveloperField) definition.fields.set(view.getUint8(entryOffset), layout);
      definition.byteCount += layout.byteCount;
    }
  }

  function readDefinition(header: number): FitDefinition {
    const startOffset = consumeBytes(4);
    const isLittleEndian = view.getUint8(startOffset + 1) === 0;
    const messageNumber = view.getUint16(startOffset + 2, isLittleEndian);
    const definition: FitDefinition = { messageNumber, isLittleEndian, fields: new Map(), byteCount: 0 };
    readFieldLayouts(definition, false);
    if (header & DEVELOPER_FIELDS_FLAG) readFieldLayouts(definition, true);
    return definition;
  }

  function readMessage(localNumber: number, headerTimestamp: number | null): void {
    const definition = definitions.get(localNumber);
    if (!definition) throw new FileError('damaged', `local message ${localNumber} has no definition`);
    const message: FitMessage = { definition, view, offset: consumeBytes(definition.byteCount), timestamp: null };
    message.timestamp = readUnsignedField(message, TIMESTAMP_FIELD_NUMBER) ?? headerTimestamp;
    latestTimestamp = message.timestamp ?? latestTimestamp;
    onMessage(message);
  }

  return () => {
    const header = readByte();
    if (header & COMPRESSED_TIMESTAMP_FLAG) {
      // The header holds the low 5 bits of the timestamp.
      const timestamp = latestTimestamp === null ? null : latestTimestamp + ((header - latestTimestamp) & 0x1f);
      readMessage((header >> 5) & 0x03, timestamp);
    } else if (header & DEFINITION_FLAG) {
      definitions.set(header & 0x0f, readDefinition(header));
    } else {
      readMessage(header & 0x0f, null);
    }
    return offset;
  };
}

/** Decodes the file at the start of `bytes`, and returns its byte count. */
async function decodeFile(
  bytes: Uint8Array,
  onMessage: (message: FitMessage) => void,
  onProgress: ProgressCallback,
): Promise<number> {
  const fileView = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = fileView.getUint8(0);
  const dataEnd = offset + fileView.getUint32(4, true);
  // A device that loses power leaves the data size at 0.
  if (dataEnd === offset || dataEnd + CRC_BYTE_COUNT > bytes.length) throw new FileError('truncated');

  const decodeRecord = createRecordDecoder(new DataView(bytes.buffer, bytes.byteOffset, dataEnd), onMessage);
  let crc = bytes.subarray(0, offset).reduce(updateCrc, 0);
  while (offset < dataEnd) {
    const chunkStart = offset;
    while (offset < dataEnd && offset - chunkStart < CHUNK_BYTE_COUNT) offset = decodeRecord();
    crc = bytes.subarray(chunkStart, offset).reduce(updateCrc, crc);
    if (offset < dataEnd) await onProgress(offset / bytes.length);
  }
  if (crc !== fileView.getUint16(dataEnd, true)) throw new FileError('damaged', 'CRC mismatch');
  return dataEnd + CRC_BYTE_COUNT;
}

/** Visits each data message. Watches append a second FIT file with the heart rate that a strap stored. */
export async function decodeFitMessages(
  bytes: Uint8Array,
  onMessage: (message: FitMessage) => void,
  onProgress: ProgressCallback,
): Promise<void> {
  let remainingBytes = bytes;
  for (let fileCount = 1; hasFitSignature(remainingBytes); fileCount++) {
    if (fileCount > MAX_CHAINED_FILE_COUNT)
      throw new FileError('damaged', `over ${MAX_CHAINED_FILE_COUNT} chained files`);
    remainingBytes = remainingBytes.subarray(await decodeFile(remainingBytes, onMessage, onProgress));
  }
}
