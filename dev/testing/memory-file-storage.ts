import { createKeyValueFileStorage } from '../stand-ins/key-value-file-storage';

interface SharedFile {
  name: string;
  bytes: Uint8Array;
  mimeType: string;
}

export type MemoryFileStorage = ReturnType<typeof createMemoryFileStorage>;

export function createMemoryFileStorage() {
  const files = new Map<string, Uint8Array[]>();
  const sharedFiles: SharedFile[] = [];
  const fileStorage = createKeyValueFileStorage({
    getChunks: async (path) => files.get(path),
    setChunks: async (path, chunks) => void files.set(path, chunks),
    deletePaths: async (paths) => paths.forEach((path) => files.delete(path)),
    listPaths: async () => [...files.keys()],
    shareBytes: (name, bytes, mimeType) => void sharedFiles.push({ name, bytes, mimeType }),
  });
  return { ...fileStorage, sharedFiles, listAllPaths: () => [...files.keys()] };
}
