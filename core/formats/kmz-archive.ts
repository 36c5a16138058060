import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';
import { assertByteCount, FileError } from './file-error';
import { MAX_OTHER_BYTE_COUNT } from './limits';
import type { ProgressCallback } from './types';

/** Deflate expands at most 1,032 times, so one chunk yields under 9 MB. */
const CHUNK_BYTE_COUNT = 8192;

function listEntries(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  try {
    unzipSync(archive, {
      filter(entry) {
        entries.push(entry);
        return false;
      },
    });
  } catch (error) {
    // The directory is at the end of a zip file.
    throw new FileError('truncated', String(error));
  }
  return entries;
}

function findDocumentEntry(archive: Uint8Array): UnzipFileInfo {
  const entries = listEntries(archive).filter(({ name }) => /\.kml$/i.test(name) && !name.startsWith('__MACOSX/'));
  const entry = entries.find(({ name }) => name.toLowerCase() === 'doc.kml') ?? entries[0];
  if (!entry) throw new FileError('archiveWithoutKml');
  return entry;
}

/** Returns the KML document of a KMZ file. Inflation stops as soon as the output exceeds its declared size. */
export async function extractKml(archive: Uint8Array, onProgress: ProgressCallback): Promise<Uint8Array> {
  const entry = findDocumentEntry(archive);
  assertByteCount(entry.originalSize, MAX_OTHER_BYTE_COUNT, 'tooLargeUnzipped');
  const kml = new Uint8Array(entry.originalSize);
  let byteCount = 0;
  let isComplete = false;

  const unzip = new Unzip((file) => {
    if (file.name !== entry.name) return;
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      // `set` throws a RangeError for a chunk that does not fit.
      kml.set(chunk, byteCount);
      byteCount += chunk.length;
      isComplete = isLast;
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length && !isComplete; offset += CHUNK_BYTE_COUNT) {
    await onProgress(offset / archive.length);
    try {
      unzip.push(archive.subarray(offset, offset + CHUNK_BYTE_COUNT), offset + CHUNK_BYTE_COUNT >= archive.length);
    } catch (error) {
      throw new FileError('damaged', String(error));
    }
  }
  if (byteCount !== kml.length) throw new FileError('damaged', `expected ${kml.length} bytes, got ${byteCount}`);
  return kml;
}
