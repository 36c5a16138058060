import { assertByteCount, FileError } from '@tarnway/core/formats/file-error';
import { MAX_GPX_BYTE_COUNT } from '@tarnway/core/formats/limits';
import { scaleProgress } from '@tarnway/core/formats/progress';
import { readTrackFile } from '@tarnway/core/formats/read-track-file';
import type { ProgressCallback, TrackFile } from '@tarnway/core/formats/types';
import { t } from 'i18next';
import { formatNumber } from '../../i18n/formatter';
import type { PickedFile } from '../../services/file-picker';
import { UserError } from '../errors/user-error';

const CHUNK_BYTE_COUNT = 2 * 1024 * 1024;
const LOAD_PROGRESS_FRACTION = 0.05;

export function throwUnreadableFileError(cause: unknown): never {
  throw new UserError(t('fileImport.errors.unreadable'), { cause });
}

async function loadBytes(file: PickedFile, onProgress: ProgressCallback): Promise<Uint8Array> {
  assertByteCount(file.byteCount, MAX_GPX_BYTE_COUNT);
  const bytes = new Uint8Array(file.byteCount);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    await onProgress(offset / bytes.length);
    const byteCount = Math.min(CHUNK_BYTE_COUNT, bytes.length - offset);
    bytes.set(await file.readBytes(offset, byteCount).catch(throwUnreadableFileError), offset);
  }
  return bytes;
}

/** Rejects with a `UserError` that names the cause if the file is refused. */
export async function readPickedFile(file: PickedFile, onProgress: ProgressCallback = () => {}): Promise<TrackFile> {
  try {
    const bytes = await loadBytes(file, scaleProgress(onProgress, 0, LOAD_PROGRESS_FRACTION));
    return await readTrackFile(bytes, scaleProgress(onProgress, LOAD_PROGRESS_FRACTION, 1));
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    const detail = typeof error.detail === 'number' ? formatNumber(error.detail) : error.detail;
    throw new UserError(t(`fileImport.errors.${error.code}`, { detail }), { cause: error });
  }
}
