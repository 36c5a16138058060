import type { FilePicker, PickedFile } from '@tarnway/frontend/services/file-picker';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    uri: URL.createObjectURL(file),
    byteCount: file.size,
    readBytes: async (offset, byteCount) => new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Picks with the browser's file dialog. Incoming files come from `fakeFilePicker`. */
export function createBrowserFilePicker(fakeFilePicker: FilePicker): FilePicker {
  return { pickFile, subscribeToIncomingFiles: fakeFilePicker.subscribeToIncomingFiles };
}
