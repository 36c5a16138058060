/** The system may purge `cache/`. Store this path, never its URI: the iOS container moves on update. */
export type StoragePath = `${'documents' | 'cache'}/${string}`;

export interface FileStorage {
  /** Returns the `file://` URI that native code reads. */
  getUri(path: StoragePath): string;
  /** Resolves to null if the file does not exist. */
  readFile(path: StoragePath): Promise<Uint8Array | null>;
  /** Resolves to null if the file does not exist. */
  getByteCount(path: StoragePath): Promise<number | null>;
  /** Creates parent directories. `path` never holds a partial file. */
  writeFile(path: StoragePath, bytes: Uint8Array): Promise<void>;
  /** Creates the file and its parent directories if they do not exist. */
  appendToFile(path: StoragePath, bytes: Uint8Array): Promise<void>;
  /** Returns the names of the direct children; none if the directory does not exist. */
  listDirectory(path: StoragePath): Promise<string[]>;
  /** Returns the byte count of each direct child file by its name; none if the directory does not exist. */
  listFileSizes(path: StoragePath): Promise<Map<string, number>>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: StoragePath): Promise<void>;
  /** Recursive, and synchronous on a phone. Does nothing if the directory does not exist. */
  deleteDirectory(path: StoragePath): Promise<void>;
  /** Resolves to null if the platform does not report it. */
  getFreeByteCount(): Promise<number | null>;
  /** Opens the system share sheet. Also resolves if the user cancels. */
  shareFile(path: StoragePath, mimeType: string): Promise<void>;
}
