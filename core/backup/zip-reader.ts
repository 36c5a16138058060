import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import type { ByteSource, ProgressCallback } from '../formats/types';
import { BackupError } from './backup-error';
import { COMPRESSION_ALLOWANCE_BYTE_COUNT, MAX_COMPRESSION_RATIO, MAX_ENTRY_BYTE_COUNT } from './limits';
import type { ZipEntry } from './zip-directory';

/** Deflate expands at most 1,032 times, so one chunk yields under 17 MB. */
const CHUNK_BYTE_COUNT = 16_384;

/** Valid input never runs this far ahead of its output. fflate would buffer all of it. */
const MAX_PENDING_INPUT_BYTE_COUNT = 1_000_000;

function createChunkInflater(): (input: Uint8Array, isLast: boolean) => Uint8Array {
  let output: Uint8Array = new Uint8Array();
  const inflate = new Inflate((chunk) => (output = chunk));
  return (input, isLast) => {
    try {
      inflate.push(input, isLast);
      return output;
    } catch (error) {
      throw new BackupError('damaged', `inflate failed: ${String(error)}`);
    }
  };
}

/** Yields the bytes of `entry`. They are unverified until the generator ends without an error. */
export async function* readZipEntry(
  source: ByteSource,
  entry: ZipEntry,
  onProgress: ProgressCallback,
): AsyncGenerator<Uint8Array> {
  const { dataOffset, compressedByteCount, originalByteCount } = entry;
  const maxByteCount =
    COMPRESSION_ALLOWANCE_BYTE_COUNT + MAX_COMPRESSION_RATIO * Math.min(compressedByteCount, source.byteCount);
  if (originalByteCount > Math.min(maxByteCount, MAX_ENTRY_BYTE_COUNT)) {
    throw new BackupError('tooLarge', `entry of ${compressedByteCount} bytes inflates to ${originalByteCount}`);
  }
  const inflateChunk = createChunkInflater();
  let byteCount = 0;
  let crc = 0;
  for (let offset = 0; offset < compressedByteCount; offset += CHUNK_BYTE_COUNT) {
    await onProgress(offset / compressedByteCount);
    const remainingByteCount = compressedByteCount - offset;
    const input = await source.readBytes(dataOffset + offset, Math.min(CHUNK_BYTE_COUNT, remainingByteCount));
    const output = entry.isCompressed ? inflateChunk(input, remainingByteCount <= CHUNK_BYTE_COUNT) : input;
    byteCount += output.length;
    if (byteCount > originalByteCount || offset > byteCount + MAX_PENDING_INPUT_BYTE_COUNT) {
      throw new BackupError(
        'damaged',
        `entry of ${originalByteCount} bytes has ${byteCount} at input offset ${offset}`,
      );
    }
    crc = CRC32.buf(output, crc);
    yield output;
  }
  if (crc >>> 0 !== entry.crc) throw new BackupError('damaged', `entry CRC must be ${entry.crc}, got ${crc >>> 0}`);
}
