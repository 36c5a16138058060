import { File, FileMode } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { INCOMING_FILE_PATH, type FilePicker, type PickedFile } from '../services/file-picker';
import { createExpoFileStorage } from './expo-file-storage';

/** A `content://` URI ends in a document id, which is a path (`primary:Download/a.gpx`) or opaque (`msf:42`). */
function getFileName(uri: string): string {
  return /[^/:]+\.\w+$/.exec(decodeURIComponent(uri.replace(/\?.*/, '')))?.[0] ?? '';
}

async function readRange(file: File, offset: number, byteCount: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

function toPickedFile(file: File): PickedFile {
  return {
    name: getFileName(file.uri),
    uri: file.uri,
    byteCount: file.size,
    readBytes: (offset, byteCount) => readRange(file, offset, byteCount),
  };
}

async function openIncomingFile(url: string): Promise<PickedFile> {
  const source = new File(url);
  if (!source.exists) throw new Error(`no readable file at url ${url}`);
  const cachedFile = new File(createExpoFileStorage().getUri(INCOMING_FILE_PATH));
  if (Platform.OS === 'ios') {
    // The system's copy in Documents/Inbox would otherwise stay forever.
    await source.move(cachedFile, { overwrite: true });
    return { ...toPickedFile(cachedFile), name: getFileName(url) };
  }
  // Another app's content provider has no file handles. The copy waits for the first read, so a size check precedes it.
  let copying: Promise<void> | undefined;
  return {
    ...toPickedFile(source),
    async readBytes(offset, byteCount) {
      await (copying ??= source.copy(cachedFile, { overwrite: true }));
      return readRange(cachedFile, offset, byteCount);
    },
  };
}

/** Links of the app's own scheme, such as an OAuth redirect, arrive through the same event. */
function isFileUrl(url: string): boolean {
  return url.startsWith(Platform.OS === 'ios' ? 'file://' : 'content://');
}

export function createExpoFilePicker(): FilePicker {
  let handledLaunchUrl: string | null = null;

  /** Android repeats the launch intent when it restores the app, even after access to the file has expired. */
  async function takeLaunchFileUrl(): Promise<string | null> {
    const url = await Linking.getInitialURL();
    if (!url || url === handledLaunchUrl || !isFileUrl(url) || !new File(url).exists) return null;
    handledLaunchUrl = url;
    return url;
  }

  return {
    async pickFile() {
      // Route files have no dependable MIME type, so the picker has no filter.
      const picking = await File.pickFileAsync({ mimeTypes: '*/*' });
      return picking.canceled ? null : toPickedFile(picking.result);
    },
    subscribeToIncomingFiles(listener) {
      function reportUrl(url: string | null): void {
        if (url && isFileUrl(url)) listener(() => openIncomingFile(url));
      }
      takeLaunchFileUrl().then(reportUrl, (error: unknown) => console.warn('reading the launch URL failed', error));
      const subscription = Linking.addEventListener('url', ({ url }) => reportUrl(url));
      return () => subscription.remove();
    },
  };
}
