import { createActivityRepository } from '@tarnway/frontend/database/activity-repository';
import { expect } from 'vitest';
import { listStoredData } from '../../testing/backup';
import { getRecordingState, readLocationMode } from '../../testing/recording-test-app';
import { countRows, readStoredTrack } from '../../testing/stored-activities';
import type { TestApp } from '../../testing/test-app';

/** A pause keeps GPS and Bluetooth on while its monitor runs. */
function isRecordingActive(app: TestApp): boolean {
  const { status, pauseMonitor } = getRecordingState(app);
  return status === 'recording' || (status === 'paused' && pauseMonitor !== 'off');
}

async function assertSingleRecording(app: TestApp): Promise<void> {
  const { activityId, statistics } = getRecordingState(app);
  const unfinishedIds = await createActivityRepository(app.runtime.database).listIds(['recording', 'paused']);
  expect(unfinishedIds, 'unfinished activities').toEqual(activityId ? [activityId] : []);
  if (!activityId) return;
  expect((await readStoredTrack(app.runtime, activityId)).points.length, 'stored points').toBe(statistics?.pointCount);
}

async function assertGpsMatchesDemand(app: TestApp): Promise<void> {
  const { guidance, liveShare, location, deviceStore } = app.runtime;
  const isRequired =
    isRecordingActive(app) ||
    guidance.store.getState().status === 'following' ||
    liveShare.store.getState().session?.state === 'active';
  const canStart = deviceStore.getState().isForeground && location.store.getState().availability === 'available';
  if (!isRequired) expect(await readLocationMode(app)).toBe('off');
  else if (canStart) expect(await readLocationMode(app)).toBe('background');
}

function assertBluetoothMatchesDemand(app: TestApp): void {
  const { sensors, deviceStore } = app.runtime;
  const { connectedIds, isScanning } = app.standIns.bluetoothClient.usage;
  if (!isRecordingActive(app)) expect([...connectedIds], 'connected sensors').toEqual([]);
  const isScanRequired = sensors.scanner.store.getState().phase === 'scanning' && deviceStore.getState().isForeground;
  expect(isScanning, 'isScanning').toBe(isScanRequired);
}

async function assertFollowedRouteExists({ runtime }: TestApp): Promise<void> {
  const { routeId } = runtime.guidance.store.getState();
  if (routeId) expect(await runtime.routes.readRouteOverview(routeId), 'followed route').not.toBeNull();
}

export async function assertInvariants(app: TestApp): Promise<void> {
  await assertSingleRecording(app);
  await assertGpsMatchesDemand(app);
  assertBluetoothMatchesDemand(app);
  await assertFollowedRouteExists(app);
}

export async function assertNoUserData(app: TestApp): Promise<void> {
  expect(await listStoredData(app), 'data after the wipe').toEqual([]);
  for (const tableName of ['stored_values', 'sensors', 'offline_packs', 'uploads']) {
    expect(await countRows(app.runtime, tableName), `rows of ${tableName} after the wipe`).toBe(0);
  }
  expect(app.fileStorage.listAllPaths(), 'files after the wipe').toEqual([]);
  expect(app.standIns.activityUploaders.store.getState().linkedSites, 'links after the wipe').toEqual([]);
  expect(await readLocationMode(app)).toBe('off');
}
