import type { Runtime } from '@tarnway/frontend/features/runtime';
import { createMemoryFile } from '../stand-ins/fake-file-picker';
import { countRows, readStoredTrack, storeActivity } from './stored-activities';
import { startTestApp, type TestApp, type TestAppOptions } from './test-app';
import { generateWalk } from './track-records';

const TABLE_NAMES = ['activities', 'track_points', 'sensor_samples', 'routes', 'route_chunks', 'waypoints'];
const WAYPOINT = { name: 'Hidden spring', kind: 'water', note: '', lat: 46.5, lon: 8.3 } as const;
export const MAP_SOURCE = {
  name: 'Club map',
  attribution: '',
  maxZoom: 16,
  tileSize: 256,
  averageTileByteCount: 9000,
  samplePosition: { lat: 0, lon: 0 },
};

/** Has 2 activities, a route, 2 waypoints, a custom map and a changed setting. */
export async function startFilledApp(options: TestAppOptions = {}) {
  const app = await startTestApp(options);
  const { routes, waypoints, settings, mapSources } = app.runtime;
  await storeActivity(app.runtime, { name: 'Ridge walk', type: 'hike', points: generateWalk(2000) });
  await storeActivity(app.runtime, { name: 'ridge/walk', type: 'run', points: generateWalk(5) });
  await routes.createRoute(
    {
      name: 'Loop',
      source: 'import',
      geometry: [
        [8.3, 46.5],
        [8.4, 46.6],
      ],
      segmentStartIndexes: [0],
    },
    [WAYPOINT],
  );
  await waypoints.createWaypoint({ ...WAYPOINT, routeId: null });
  await mapSources.addCustomSource({ ...MAP_SOURCE, urlTemplate: 'https://tiles.example/{z}/{x}/{y}.png' });
  await settings.updateSettings({ units: 'imperial' });
  return app;
}

/** Names each kind of data of `startFilledApp` that the app holds, hidden rows included. */
export async function listStoredData({ runtime }: TestApp): Promise<string[]> {
  const rowCounts = await Promise.all(TABLE_NAMES.map((tableName) => countRows(runtime, tableName)));
  const names = TABLE_NAMES.filter((_, index) => rowCounts[index] !== 0);
  if (runtime.settings.store.getState().units !== 'metric') names.push('settings');
  if (runtime.mapSources.listCustomSources().length > 0) names.push('mapSources');
  return names;
}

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
