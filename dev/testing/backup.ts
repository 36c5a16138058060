import type { Runtime } from '@tarnway/frontend/features/runtime';
import { createMemoryFile } from '../stand-ins/fake-file-picker';
import { readStoredTrack } from './stored-activities';
import type { TestApp } from './test-app';

export async function exportArchive({ runtime, fileStorage }: TestApp): Promise<Uint8Array> {
  await runtime.userData.exportData();
  const file = fileStorage.sharedFiles.pop();
  if (!file) throw new Error('exportData shared no file');
  return file.bytes;
}

export function restoreArchive({ runtime, standIns }: TestApp, archive: Uint8Array) {
  standIns.filePicker.setNextFile(createMemoryFile('backup.zip', archive));
  return runtime.userData.restoreData();
}

/** Everything that a backup must bring back, as the controllers report it. */
export async function readUserData(runtime: Runtime) {
  const { activities, routes, waypoints, uploads, mapSources, settings } = runtime;
  const readActivity = async ({ id }: { id: string }) => ({
    ...(await activities.readActivityDetail(id)),
    ...(await readStoredTrack(runtime, id)),
    uploads: await uploads.listUploads(id),
  });
  const routeItems = await routes.listRoutes();
  return {
    activities: await Promise.all((await activities.listActivities(0, Number.MAX_SAFE_INTEGER)).map(readActivity)),
    routes: await Promise.all(routeItems.map(async (item) => ({ ...item, ...(await routes.readRoute(item.id)) }))),
    waypoints: await waypoints.listWaypoints(),
    mapSources: mapSources.listCustomSources(),
    settings: settings.store.getState(),
  };
}
