import type { FilePicker, OpenIncomingFile, PickedFile } from '@tarnway/frontend/services/file-picker';

export function createMemoryFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    uri: `memory:${encodeURIComponent(name)}`,
    byteCount: bytes.length,
    readBytes: async (offset, byteCount) => new Uint8Array(bytes.subarray(offset, offset + byteCount)),
  };
}

export function createFakeFilePicker() {
  const listeners = new Set<(openFile: OpenIncomingFile) => void>();
  let nextFile: PickedFile | null = null;

  const filePicker: FilePicker = {
    async pickFile() {
      const file = nextFile;
      nextFile = null;
      return file;
    },
    subscribeToIncomingFiles(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  /** The next `pickFile` resolves to `file`. Without one, `pickFile` acts as a cancellation. */
  function setNextFile(file: PickedFile): void {
    nextFile = file;
  }

  /** Simulates "Open with Tarnway". */
  function emitIncomingFile(file: PickedFile): void {
    for (const listener of listeners) listener(async () => file);
  }

  return { ...filePicker, setNextFile, emitIncomingFile };
}
