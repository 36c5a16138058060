import { Zip, ZipPassThrough } from 'fflate';
import { Deflate } from 'pako';
import { BackupError } from './backup-error';
import { MAX_ARCHIVE_BYTE_COUNT, MAX_ENTRY_BYTE_COUNT, MAX_ENTRY_COUNT } from './limits';

/** The fastest level, because a phone compresses in interpreted JavaScript. */
const COMPRESSION_LEVEL = 1;
const INPUT_CHUNK_BYTE_COUNT = 32_768;
/** A low level ends each deflate block early, so the writer yields often. */
const MEMORY_LEVEL = 6;
const ZIP_METHOD_DEFLATE = 8;

/** Compresses with pako, which is faster on GPX than fflate's own deflate when there is no JIT. */
class DeflatedEntry extends ZipPassThrough {
  private readonly deflate = new Deflate({ level: COMPRESSION_LEVEL, raw: true, memLevel: MEMORY_LEVEL });

  constructor(path: string) {
    super(path);
    this.compression = ZIP_METHOD_DEFLATE;
    this.deflate.onData = (output) => this.ondata(null, new Uint8Array(output), false);
    this.deflate.onEnd = () => this.ondata(null, new Uint8Array(), true);
  }

  protected override process(chunk: Uint8Array, isLast: boolean): void {
    this.deflate.push(chunk, isLast);
  }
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
    const entry = new DeflatedEntry(path);
    zip.add(entry);
    for await (const text of texts) {
      const bytes = encoder.encode(text);
      assertAtMost('entryByteCount', entry.size + bytes.length, MAX_ENTRY_BYTE_COUNT);
      for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTE_COUNT) {
        entry.push(bytes.subarray(offset, offset + INPUT_CHUNK_BYTE_COUNT));
        await flushOutput();
      }
    }
    entry.push(new Uint8Array(), true);
    await flushOutput();
  }

  async function finishArchive(): Promise<void> {
    zip.end();
    await flushOutput();
  }

  return { addEntry, finishArchive };
}
