import type { FileStorage } from '@tarnway/frontend/services/file-storage';
import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { createKeyValueFileStorage } from '../stand-ins/key-value-file-storage';

function downloadFile(name: string, bytes: Uint8Array, mimeType: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Keeps files in IndexedDB, so that they survive a reload. Sharing a file downloads it. */
export function createBrowserFileStorage(): FileStorage {
  const store = createStore('tarnway-files', 'files');
  return createKeyValueFileStorage({
    getChunks: (path) => get(path, store),
    setChunks: (path, chunks) => set(path, chunks, store),
    deletePaths: (paths) => delMany(paths, store),
    listPaths: () => keys(store),
    shareBytes: downloadFile,
  });
}
