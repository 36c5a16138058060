import type { FileStorage, StoragePath } from '@tarnway/frontend/services/file-storage';

/** A file is a list of chunks, so that an append does not copy the earlier bytes. */
export interface FileBackend {
  getChunks(path: string): Promise<Uint8Array[] | undefined>;
  setChunks(path: string, chunks: Uint8Array[]): Promise<void>;
  deletePaths(paths: string[]): Promise<void>;
  listPaths(): Promise<string[]>;
  shareBytes(name: string, bytes: Uint8Array, mimeType: string): void;
}

function countBytes(chunks: Uint8Array[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}

function joinChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createKeyValueFileStorage(backend: FileBackend): FileStorage {
  async function readFile(path: StoragePath) {
    const chunks = await backend.getChunks(path);
    return chunks ? joinChunks(chunks) : null;
  }

  async function listDescendants(directory: StoragePath) {
    return (await backend.listPaths()).filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    getUri: (path) => `file:///${path}`,
    readFile,
    async getByteCount(path) {
      const chunks = await backend.getChunks(path);
      return chunks ? countBytes(chunks) : null;
    },
    writeFile: (path, bytes) => backend.setChunks(path, [new Uint8Array(bytes)]),
    async appendToFile(path, bytes) {
      await backend.setChunks(path, [...((await backend.getChunks(path)) ?? []), new Uint8Array(bytes)]);
    },
    async listDirectory(directory) {
      const paths = await listDescendants(directory);
      return [...new Set(paths.map((path) => path.slice(directory.length + 1).replace(/\/.*/, '')))];
    },
    async listFileSizes(directory) {
      const sizes = new Map<string, number>();
      for (const path of await listDescendants(directory)) {
        const name = path.slice(directory.length + 1);
        if (!name.includes('/')) sizes.set(name, countBytes((await backend.getChunks(path)) ?? []));
      }
      return sizes;
    },
    deleteFile: (path) => backend.deletePaths([path]),
    deleteDirectory: async (directory) => backend.deletePaths(await listDescendants(directory)),
    getFreeByteCount: async () => null,
    async shareFile(path, mimeType) {
      const bytes = await readFile(path);
      if (!bytes) throw new Error(`shareFile: no file at path ${path}`);
      backend.shareBytes(path.slice(path.lastIndexOf('/') + 1), bytes, mimeType);
    },
  };
}
