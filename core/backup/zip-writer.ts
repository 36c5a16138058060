import CRC32 from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';
import { Deflate } from 'pako';
import { DEFLATE_OPTIONS } from '../formats/compression';
import { BackupError } from './backup-error';
import { MAX_ARCHIVE_BYTE_COUNT, MAX_ENTRY_BYTE_COUNT, MAX_ENTRY_COUNT } from './limits';

const INPUT_CHUNK_BYTE_COUNT = 32_768;
const ZIP_METHOD_DEFLATE = 8;

/** Without a JIT, pako and crc-32 are faster than fflate's own deflate and checksum. */
function createDeflatedEntry(path: string) {
  const entry: ZipInputFile = { filename: path, size: 0, crc: 0, compression: ZIP_METHOD_DEFLATE };
  const deflate = new Deflate({ ...DEFLATE_OPTIONS, raw: true });
  deflate.onData = (output) => entry.ondata?.(null, new Uint8Array(output), false);
  deflate.onEnd = () => entry.ondata?.(null, new Uint8Array(), true);

  function pushBytes(bytes: Uint8Array, isLast = false): void {
    entry.size += bytes.length;
    entry.crc = CRC32.buf(bytes, entry.crc);
    deflate.push(bytes, isLast);
  }

  return { entry, pushBytes };
}

function assertAtMost(name: string, value: number, maximum: number): void {
  if (value > maximum) throw new BackupError('tooLarge', `${name} must be at most ${maximum}, got ${value}`);
}

export type ZipWriter = ReturnType<typeof createZipWriter>;

/** Streams a zip file to `writeBytes`, which is awaited after each small piece of work. Add one entry at a time. */
export function createZipWriter(writeBytes: (bytes: Uint8Array) => Promise<void>) {
  const encoder = new TextEncoder();
  const outputChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) outputChunks.push(chunk);
  });
  let archiveByteCount = 0;
  let entryCount = 0;

  async function flushOutput(): Promise<void> {
    for (const chunk of outputChunks.splice(0)) {
      archiveByteCount += chunk.length;
      assertAtMost('archiveByteCount', archiveByteCount, MAX_ARCHIVE_BYTE_COUNT);
      await writeBytes(chunk);
    }
  }

  async function addEntry(path: string, texts: AsyncIterable<string> | Iterable<string>): Promise<void> {
    assertAtMost('entryCount', ++entryCount, MAX_ENTRY_COUNT);
    const { entry, pushBytes } = createDeflatedEntry(path);
    zip.add(entry);
    for await (const text of texts) {
      const bytes = encoder.encode(text);
      assertAtMost('entryByteCount', entry.size + bytes.length, MAX_ENTRY_BYTE_COUNT);
      for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTE_COUNT) {
        pushBytes(bytes.subarray(offset, offset + INPUT_CHUNK_BYTE_COUNT));
        await flushOutput();
      }
    }
    pushBytes(new Uint8Array(), true);
    await flushOutput();
  }

  async function finishArchive(): Promise<void> {
    zip.end();
    await flushOutput();
  }

  return { addEntry, finishArchive };
}
