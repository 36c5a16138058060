import { buildFileName } from '@tarnway/core/text/file-name';
import { t } from 'i18next';
import type { FileStorage, StoragePath } from '../../services/file-storage';
import { UserError } from '../errors/user-error';

export const EXPORT_DIRECTORY = 'cache/exports';

/** Appends to the file. Text is encoded as UTF-8. */
type WriteChunk = (chunk: string | Uint8Array) => Promise<void>;

interface ExportFile {
  /** Any text. It is made safe for a file name. */
  name: string;
  extension: string;
  mimeType: string;
  writeContent(writeChunk: WriteChunk): Promise<void>;
}

/** Writes a file into `EXPORT_DIRECTORY` and opens the share sheet. If `writeContent` rejects, no file remains. */
export async function shareExportFile(fileStorage: FileStorage, file: ExportFile): Promise<void> {
  const path: StoragePath = `${EXPORT_DIRECTORY}/${buildFileName(file.name, file.extension)}`;
  const encoder = new TextEncoder();
  await fileStorage.deleteFile(path);
  try {
    let expectedByteCount = 0;
    await file.writeContent((chunk) => {
      const bytes = typeof chunk === 'string' ? encoder.encode(chunk) : chunk;
      expectedByteCount += bytes.length;
      return fileStorage.appendToFile(path, bytes);
    });
    // A wipe, or a second export with the same name, can have changed the file meanwhile.
    if ((await fileStorage.getByteCount(path)) !== expectedByteCount) throw new UserError(t('userData.errors.changed'));
  } catch (error) {
    await fileStorage.deleteFile(path);
    throw error;
  }
  await fileStorage.shareFile(path, file.mimeType);
}
