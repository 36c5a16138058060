import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { iterateTiles } from '@tarnway/core/tiles/tile-range';
import { addRecord, createStatisticsAccumulator, getStatistics } from '@tarnway/core/track/statistics';
import { openDatabase } from '@tarnway/frontend/database/database';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { exportArchive, listStoredData, readUserData, restoreArchive, startFilledApp } from '../../testing/backup';
import { bundleScript } from '../../testing/bundle-script';
import { formatTrackGpx, generateTrackPoints } from '../../testing/generate-track';
import { buildMbtiles } from '../../testing/mbtiles-fixture';
import { scaleRunCount } from '../../testing/run-count';
import { countRows, readStoredTrack, storeActivity } from '../../testing/stored-activities';
import { generateWalk } from '../../testing/track-records';
import { INPUT_FILE_NAME, openFileDevice } from '../file-device';
import { generateKillPoints, runChild } from './child-runner';
import { waitForDownloads } from './operations';

const KILLS_PER_RECORDING = 20;
const KILLS_PER_OPERATION = scaleRunCount(20);
const RECORDING_SEEDS = Array.from({ length: scaleRunCount(1) }, (_, index) => index + 1);

let rootDirectory, bundlePath;

beforeAll(async () => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'tarnway-kill-'));
  bundlePath = await bundleScript(new URL('killed-process.ts', import.meta.url));
});
afterAll(() => rmSync(rootDirectory, { recursive: true }));

function createDirectory(sourceDirectory) {
  const directory = mkdtempSync(join(rootDirectory, 'device-'));
  if (sourceDirectory) cpSync(sourceDirectory, directory, { recursive: true });
  return directory;
}

/** Checks the database file, resolves to the result of `readState` and deletes `directory`. */
async function inspectDirectory(directory, readState) {
  const device = openFileDevice(directory);
  expect(await device.sqlDriver.executeSql('PRAGMA integrity_check')).toEqual([['ok']]);
  expect(await device.sqlDriver.executeSql('PRAGMA foreign_key_check')).toEqual([]);
  const state = await readState(device);
  device.closeDatabase();
  rmSync(directory, { recursive: true });
  return state;
}

function writeInputFile({ directory }, content) {
  writeFileSync(join(directory, INPUT_FILE_NAME), content);
}

function writeGpxFile(device, pointCount) {
  const waypoint = '<wpt lat="46.56" lon="8.34"><name>Spring</name></wpt>';
  writeInputFile(device, formatTrackGpx(generateTrackPoints(pointCount)).replace('<trk>', `${waypoint}<trk>`));
}

async function writeMbtilesFile(device) {
  writeInputFile(device, await buildMbtiles(iterateTiles([{ z: 14, minX: 8570, maxX: 8577, minY: 5790, maxY: 5797 }])));
}

async function readRecording(device) {
  const { runtime } = await device.startApp();
  const { activityId, statistics } = runtime.recording.store.getState();
  return { statistics, ...(await readStoredTrack(runtime, activityId)) };
}

function recomputeStatistics({ points, samples }) {
  const accumulator = createStatisticsAccumulator();
  const records = [...points, ...samples].sort((first, second) => first.segmentIndex - second.segmentIndex);
  for (const record of records) addRecord(accumulator, record);
  return getStatistics(accumulator);
}

async function readAllUserData(device) {
  const app = await device.startApp();
  return { ...(await readUserData(app.runtime)), storedData: await listStoredData(app) };
}

/** The download continues first. A pack that counts as done too early, or a partial tile, would stay as it is. */
async function readResumedPacks(device) {
  const app = await device.startApp();
  await waitForDownloads(app);
  const { packs } = app.runtime.offlinePacks.store.getState();
  // Start-up purges an unfinished import in the background.
  while ((await countRows(app.runtime, 'offline_packs')) > packs.length) await setImmediate();
  expect(packs.filter((pack) => pack.state !== 'done')).toEqual([]);
  const tiles = readdirSync(device.directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.parentPath !== device.directory)
    .map((entry) => join(entry.parentPath, entry.name))
    .map((path) => [relative(device.directory, path), readFileSync(path, 'base64')]);
  return { packs, tiles: Object.fromEntries(tiles) };
}

function readSchemaAndRows({ sqlDriver }) {
  const tableNames = ['pragma_user_version', 'sqlite_master', 'track_points', 'waypoints'];
  return Promise.all(tableNames.map((tableName) => sqlDriver.executeSql(`SELECT * FROM ${tableName}`)));
}

async function storeWalk(device) {
  const { runtime } = await device.startApp();
  await storeActivity(runtime, { name: 'Walk', type: 'hike', points: generateWalk(600) });
}

const createArchive = async () => exportArchive(await startFilledApp());

const ATOMIC_OPERATIONS = [
  { operationName: 'downloadPack', readState: readResumedPacks },
  { operationName: 'importMbtiles', prepareDevice: writeMbtilesFile, readState: readResumedPacks },
  { operationName: 'importRoute', prepareDevice: (device) => writeGpxFile(device, 2600) },
  { operationName: 'importActivity', prepareDevice: (device) => writeGpxFile(device, 1100) },
  { operationName: 'trimActivity', prepareDevice: storeWalk },
  { operationName: 'restoreBackup', prepareDevice: async (device) => writeInputFile(device, await createArchive()) },
  {
    operationName: 'migrateDatabase',
    prepareDevice: async (device) => restoreArchive(await device.startApp(), await createArchive()),
    readState: readSchemaAndRows,
  },
];

describe.concurrent('SIGKILL', { timeout: scaleRunCount(600_000) }, () => {
  it.for(ATOMIC_OPERATIONS)('leaves $operationName whole or not at all', async (operation, { annotate }) => {
    const { operationName, prepareDevice, readState = readAllUserData } = operation;
    const template = openFileDevice(createDirectory());
    await openDatabase(template.sqlDriver);
    await prepareDevice?.(template);

    async function runOperation(killPoint) {
      const directory = createDirectory(template.directory);
      const { stepCount } = await runChild(bundlePath, { operationName, directory, killPoint });
      return { stepCount, state: await inspectDirectory(directory, readState) };
    }

    const initialState = await inspectDirectory(createDirectory(template.directory), readState);
    const { stepCount, state: finalState } = await runOperation();
    expect(finalState).not.toEqual(initialState);
    let committedCount = 0;
    for (const killPoint of generateKillPoints(stepCount, KILLS_PER_OPERATION, 1)) {
      const { state } = await runOperation(killPoint);
      const isCommitted = isDeepStrictEqual(state, finalState);
      expect(isCommitted || isDeepStrictEqual(state, initialState), JSON.stringify(killPoint)).toBe(true);
      if (isCommitted) committedCount++;
    }
    template.closeDatabase();
    await annotate(`${stepCount} steps: ${committedCount} whole, ${KILLS_PER_OPERATION - committedCount} not at all`);
  });

  it.for(RECORDING_SEEDS)('keeps each acknowledged fix and exact statistics, seed %i', async (seed, { annotate }) => {
    const request = { operationName: 'recordFixes', directory: createDirectory() };
    const expectedTimesMs = [];

    async function runRecording(killPoint) {
      const { stepCount, acknowledgedTimesMs } = await runChild(bundlePath, { ...request, killPoint });
      expectedTimesMs.push(...acknowledgedTimesMs);
      return stepCount;
    }

    await runRecording();
    // The first run also creates the schema, so the second one gives the step count of a resumed recording.
    const stepCount = await runRecording();
    for (const killPoint of generateKillPoints(stepCount, KILLS_PER_RECORDING, seed)) {
      await runRecording(killPoint);
      // A copy is inspected, so that the next process finds the files as the kill left them.
      const recording = await inspectDirectory(createDirectory(request.directory), readRecording);
      const storedTimesMs = new Set(recording.points.map((point) => point.timeMs));
      expect(expectedTimesMs.filter((timeMs) => !storedTimesMs.has(timeMs))).toEqual([]);
      expect(recording.statistics).toEqual(recomputeStatistics(recording));
    }
    await annotate(`${KILLS_PER_RECORDING} kills, ${expectedTimesMs.length} acknowledged fixes`);
  });
});
