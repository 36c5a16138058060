/** What the child process does until it is killed. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { isPackPending } from '@tarnway/core/tiles/pack';
import { createBoxArea, planPack } from '@tarnway/core/tiles/pack-plan';
import { openDatabase } from '@tarnway/frontend/database/database';
import { applyMigrations } from '@tarnway/frontend/database/migrate';
import migrations from '@tarnway/frontend/database/migrations/statements.json';
import { createTrackRepository } from '@tarnway/frontend/database/track-repository';
import { createMemoryFile } from '../../stand-ins/fake-file-picker';
import { SIMULATED_SENSORS } from '../../stand-ins/simulated-sensors';
import { restoreArchive } from '../../testing/backup';
import { importFile } from '../../testing/import-file';
import type { TestApp } from '../../testing/test-app';
import { INPUT_FILE_NAME, type FileDevice } from '../file-device';

const RECORDED_FIX_COUNT = 30;
const DOWNTIME_MS = 60_000;

/** Stands in for a later release that changes the schema and rewrites stored rows. */
const UPGRADE_MIGRATION = [
  'ALTER TABLE track_points ADD COLUMN ele_mm INTEGER',
  'UPDATE track_points SET ele_mm = 10 * ele_cm',
  'ALTER TABLE track_points DROP COLUMN ele_cm',
  'CREATE TABLE new_waypoints AS SELECT * FROM waypoints',
  'DROP TABLE waypoints',
  'ALTER TABLE new_waypoints RENAME TO waypoints',
];

function readInputFile({ directory }: FileDevice): Uint8Array {
  return readFileSync(join(directory, INPUT_FILE_NAME));
}

export async function waitForDownloads({ runtime }: TestApp): Promise<void> {
  while (runtime.offlinePacks.store.getState().packs.some(isPackPending)) await setImmediate();
}

/** Starts a recording, or resumes the one that the last process left. */
async function recordFixes(device: FileDevice, acknowledgeFix: (timeMs: number) => void): Promise<void> {
  const activity = await createTrackRepository(await openDatabase(device.sqlDriver)).findUnfinishedActivity();
  const { runtime, standIns } = await device.startApp(activity ? activity.endedAtMs + DOWNTIME_MS : undefined);
  standIns.locationProvider.walkBearing(40);
  await runtime.sensors.pairSensor(SIMULATED_SENSORS.strap);
  await runtime.recording.startRecording();
  await runtime.recording.resumeRecording();
  for (let fixIndex = 0; fixIndex < RECORDED_FIX_COUNT; fixIndex++) {
    await standIns.clock.advanceSeconds(1);
    acknowledgeFix(standIns.clock.getNowMs());
  }
}

export const OPERATIONS = {
  recordFixes,
  async downloadPack(device: FileDevice) {
    const app = await device.startApp();
    const { offlinePacks, mapSources, services } = app.runtime;
    const area = createBoxArea([8.3, 46.53, 8.38, 46.59]);
    const plan = planPack(area, { minZoom: 12, maxZoom: 14 }, mapSources.defaultSource, services.tileCatalog.elevation);
    await offlinePacks.createPack('Valley', plan);
    await waitForDownloads(app);
  },
  async importMbtiles(device: FileDevice) {
    const { mbtilesImport } = (await device.startApp()).runtime.offlinePacks;
    await mbtilesImport.importFile(createMemoryFile('Valley.mbtiles', readInputFile(device)));
  },
  async importRoute(device: FileDevice) {
    await importFile(await device.startApp(), readInputFile(device), 'route');
  },
  async importActivity(device: FileDevice) {
    await importFile(await device.startApp(), readInputFile(device), 'activity');
  },
  async trimActivity(device: FileDevice) {
    const { activities } = (await device.startApp()).runtime;
    for (const { id } of await activities.listActivities())
      await activities.trimActivity(id, { startS: 100, endS: 400 });
  },
  async restoreBackup(device: FileDevice) {
    await restoreArchive(await device.startApp(), readInputFile(device));
  },
  async migrateDatabase({ sqlDriver }: FileDevice) {
    await openDatabase(sqlDriver);
    await applyMigrations(sqlDriver, [...migrations, UPGRADE_MIGRATION]);
  },
};

export type OperationName = keyof typeof OPERATIONS;
