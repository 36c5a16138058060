/**
 * Reads the central directory of a zip file by random access. fflate either needs the whole file in memory, or finds
 * the end of a streamed entry by scanning for a signature that compressed data can contain. It also checks no CRC.
 */
import type { ByteSource } from '../formats/types';
import { BackupError } from './backup-error';
import { MAX_DIRECTORY_BYTE_COUNT } from './limits';

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30, nameLength: 26, extraLength: 28 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22, directoryByteCount: 12, directoryOffset: 16 };
const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  byteCount: 46,
  method: 10,
  crc: 16,
  compressedByteCount: 20,
  originalByteCount: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};
const MAX_COMMENT_BYTE_COUNT = 65_535;
const METHOD_STORED = 0;

export interface ZipEntry {
  isCompressed: boolean;
  crc: number;
  dataOffset: number;
  compressedByteCount: number;
  originalByteCount: number;
}

async function readFields(source: ByteSource, offset: number, byteCount: number) {
  const bytes = await source.readBytes(offset, byteCount);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

  function requireOffset(fieldOffset: number, fieldByteCount: number): number {
    if (fieldOffset + fieldByteCount <= bytes.length) return fieldOffset;
    throw new BackupError('damaged', `zip record ends before offset ${offset + fieldOffset}`);
  }

  return {
    bytes,
    getUint16: (fieldOffset: number) => view.getUint16(requireOffset(fieldOffset, 2), true),
    getUint32: (fieldOffset: number) => view.getUint32(requireOffset(fieldOffset, 4), true),
  };
}

async function readDirectory(source: ByteSource) {
  const isZip = source.byteCount >= 4 && (await readFields(source, 0, 4)).getUint32(0) === LOCAL_HEADER.signature;
  if (!isZip) throw new BackupError('notBackup', 'source does not start with a zip signature');
  const tailByteCount = Math.min(source.byteCount, END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT);
  const tail = await readFields(source, source.byteCount - tailByteCount, tailByteCount);
  let offset = tailByteCount - END_RECORD.byteCount;
  while (offset >= 0 && tail.getUint32(offset) !== END_RECORD.signature) offset--;
  if (offset < 0) throw new BackupError('damaged', 'zip end record is missing');
  const byteCount = tail.getUint32(offset + END_RECORD.directoryByteCount);
  if (byteCount > MAX_DIRECTORY_BYTE_COUNT) throw new BackupError('damaged', `zip directory has ${byteCount} bytes`);
  return readFields(source, tail.getUint32(offset + END_RECORD.directoryOffset), byteCount);
}

async function findDataOffset(source: ByteSource, headerOffset: number): Promise<number> {
  const { getUint16 } = await readFields(source, headerOffset, LOCAL_HEADER.byteCount);
  return (
    headerOffset + LOCAL_HEADER.byteCount + getUint16(LOCAL_HEADER.nameLength) + getUint16(LOCAL_HEADER.extraLength)
  );
}

/** Finds `fileName` in any directory, because an archive that was unzipped and zipped again gains a top directory. */
export async function findZipEntry(source: ByteSource, fileName: string): Promise<ZipEntry | null> {
  const { bytes, getUint16, getUint32 } = await readDirectory(source);
  const decoder = new TextDecoder();
  let offset = 0;
  do {
    if (getUint32(offset) !== DIRECTORY_HEADER.signature) {
      throw new BackupError('damaged', `zip directory has no header at offset ${offset}`);
    }
    const nameOffset = offset + DIRECTORY_HEADER.byteCount;
    const nameEnd = nameOffset + getUint16(offset + DIRECTORY_HEADER.nameLength);
    if (decoder.decode(bytes.subarray(nameOffset, nameEnd)).split('/').at(-1) === fileName) {
      return {
        isCompressed: getUint16(offset + DIRECTORY_HEADER.method) !== METHOD_STORED,
        crc: getUint32(offset + DIRECTORY_HEADER.crc),
        compressedByteCount: getUint32(offset + DIRECTORY_HEADER.compressedByteCount),
        originalByteCount: getUint32(offset + DIRECTORY_HEADER.originalByteCount),
        dataOffset: await findDataOffset(source, getUint32(offset + DIRECTORY_HEADER.localHeaderOffset)),
      };
    }
    offset =
      nameEnd + getUint16(offset + DIRECTORY_HEADER.extraLength) + getUint16(offset + DIRECTORY_HEADER.commentLength);
  } while (offset < bytes.length);
  return null;
}
