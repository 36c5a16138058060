// SKELETON
import type { FilePicker } from '@tarnway/frontend/services/file-picker';
import type { StandInContext } from './stand-in-context';

export function createFakeFilePicker() {
  return {} as FilePicker;
}
