// SKELETON
import type { FilePicker } from '@tarnway/frontend/services/file-picker';

export function createBrowserFilePicker(fakeFilePicker: FilePicker): FilePicker {
  return {} as FilePicker;
}
