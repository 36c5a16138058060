import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileStorage, StoragePath } from '@tarnway/frontend/services/file-storage';

/** Real files below `rootDirectory`. Like the phone's adapter, it uses synchronous calls and a temporary file. */
export function createNodeFileStorage(rootDirectory: string): FileStorage {
  const resolvePath = (storagePath: StoragePath) => `${rootDirectory}/${storagePath}`;
  const temporaryPath = path.join(rootDirectory, 'partial-write');
  let lastWriteDirectory: string | null = null;

  function prepareDestination(storagePath: StoragePath): string {
    const filePath = resolvePath(storagePath);
    const directory = path.dirname(filePath);
    if (directory !== lastWriteDirectory) fs.mkdirSync(directory, { recursive: true });
    lastWriteDirectory = directory;
    return filePath;
  }

  function readByteCount(storagePath: StoragePath): number | null {
    const stats = fs.statSync(resolvePath(storagePath), { throwIfNoEntry: false });
    return stats?.isFile() ? stats.size : null;
  }

  function listNames(storagePath: StoragePath): string[] {
    return fs.existsSync(resolvePath(storagePath)) ? fs.readdirSync(resolvePath(storagePath)) : [];
  }

  return {
    getUri: (storagePath) => pathToFileURL(resolvePath(storagePath)).href,
    readFile: async (storagePath) =>
      readByteCount(storagePath) === null ? null : new Uint8Array(fs.readFileSync(resolvePath(storagePath))),
    getByteCount: async (storagePath) => readByteCount(storagePath),
    async writeFile(storagePath, bytes) {
      const filePath = prepareDestination(storagePath);
      fs.writeFileSync(temporaryPath, bytes);
      fs.renameSync(temporaryPath, filePath);
    },
    appendToFile: async (storagePath, bytes) => fs.appendFileSync(prepareDestination(storagePath), bytes),
    listDirectory: async (storagePath) => listNames(storagePath),
    async listFileSizes(storagePath) {
      const sizes = new Map<string, number>();
      for (const name of listNames(storagePath)) {
        const byteCount = readByteCount(`${storagePath}/${name}`);
        if (byteCount !== null) sizes.set(name, byteCount);
      }
      return sizes;
    },
    deleteFile: async (storagePath) => fs.rmSync(resolvePath(storagePath), { force: true }),
    async deleteDirectory(storagePath) {
      lastWriteDirectory = null;
      fs.rmSync(resolvePath(storagePath), { force: true, recursive: true });
    },
    getFreeByteCount: async () => null,
    shareFile: () => Promise.reject(new Error('shareFile is not available in Node')),
  };
}
