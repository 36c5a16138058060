// SKELETON
import type { FilePicker } from '../services/file-picker';

export function createExpoFilePicker(): FilePicker {
  return {} as FilePicker;
}
