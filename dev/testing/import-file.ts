import type { ImportTarget } from '@tarnway/frontend/features/file-import/types';
import { createMemoryFile } from '../stand-ins/fake-file-picker';
import type { TestApp } from './test-app';

type App = Pick<TestApp, 'runtime' | 'standIns'>;

/** Picks a file, and resolves to the import state after it is read. */
export async function pickFile({ runtime, standIns }: App, content: string | Uint8Array, fileName = 'track.gpx') {
  standIns.filePicker.setNextFile(createMemoryFile(fileName, content));
  await runtime.fileImport.pickFile();
  return runtime.fileImport.store.getState();
}

/** Picks a file and saves its default selection. Resolves to the ids of the new routes or activities. */
export async function importFile(
  app: App,
  content: string | Uint8Array,
  target: ImportTarget = 'route',
): Promise<string[]> {
  const state = await pickFile(app, content);
  if (state.step === 'failed') throw new Error(`import failed with message "${state.message}"`);
  app.runtime.fileImport.selectTarget(target);
  return (await app.runtime.fileImport.saveSelection())?.ids ?? [];
}
