import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileStorage, StoragePath } from '../services/file-storage';

function resolvePath(path: StoragePath): [Directory, ...string[]] {
  const [rootName, ...names] = path.split('/');
  return [rootName === 'cache' ? Paths.cache : Paths.document, ...names];
}

function getFile(path: StoragePath): File {
  return new File(...resolvePath(path));
}

function getDirectory(path: StoragePath): Directory {
  return new Directory(...resolvePath(path));
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** Android's `write` ignores the count that the system call returns, which is short on a nearly full disk. */
function assertByteCount(file: File, expectedByteCount: number): void {
  if (file.size !== expectedByteCount) {
    throw new Error(`ENOSPC: ${file.name} must have ${expectedByteCount} bytes after the write, got ${file.size}`);
  }
}

export function createExpoFileStorage(): FileStorage {
  /** Consecutive tiles share a directory, so most writes need no native call to create it. */
  let lastWriteDirectoryPath: string | null = null;
  return {
    getUri: (path) => Paths.join(...resolvePath(path)),
    async readFile(path) {
      const file = getFile(path);
      return file.exists ? file.bytes() : null;
    },
    async getByteCount(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    async writeFile(path, bytes) {
      const file = getFile(path);
      const directoryPath = path.slice(0, path.lastIndexOf('/'));
      if (directoryPath !== lastWriteDirectoryPath) createParentDirectory(file);
      // The system can delete a cache directory at any time.
      lastWriteDirectoryPath = path.startsWith('cache/') ? null : directoryPath;
      // The write and the move are synchronous, so all calls can share one temporary name.
      const temporaryFile = getFile('cache/partial-write');
      temporaryFile.write(bytes);
      assertByteCount(temporaryFile, bytes.length);
      temporaryFile.moveSync(file, { overwrite: true });
    },
    async appendToFile(path, bytes) {
      const file = getFile(path);
      createParentDirectory(file);
      if (!file.exists) file.create();
      // On iOS, `write` with `append` raises an Objective-C exception on a full disk. A handle throws an error.
      const handle = file.open(FileMode.Append);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
    async listDirectory(path) {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async listFileSizes(path) {
      const directory = getDirectory(path);
      const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
      return new Map(files.map((file) => [file.name, file.size]));
    },
    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    async deleteDirectory(path) {
      lastWriteDirectoryPath = null;
      const directory = getDirectory(path);
      if (directory.exists) directory.delete();
    },
    getFreeByteCount: async () => Paths.availableDiskSpace,
    shareFile: (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),
  };
}
