import { gunzipSync } from 'node:zlib';
import { readTrackFile } from '@tarnway/core/formats/read-track-file';
import { expect, it, vi } from 'vitest';
import { formatTrackGpx, generateTrackPoints } from '../../../dev/testing/generate-track';
import { importFile } from '../../../dev/testing/import-file';
import { startTestApp } from '../../../dev/testing/test-app';

async function startWithActivity({ isLinked = true, uploadMode = 'succeed' } = {}) {
  const app = await startTestApp();
  const { uploads } = app.runtime;
  const sitesStore = app.standIns.activityUploaders.store;
  const [activityId] = await importFile(app, formatTrackGpx(generateTrackPoints(20)), 'activity');
  sitesStore.setState({ uploadMode });
  if (isLinked) await uploads.linkSite('strava');
  return {
    ...app,
    activityId,
    sitesStore,
    uploadActivity: () => uploads.uploadActivity(activityId, 'strava'),
    readRecord: async () => (await uploads.listUploads(activityId))[0],
  };
}

async function startWithHangingUpload() {
  const app = await startWithActivity({ uploadMode: 'hang' });
  const completion = app.uploadActivity();
  await expect.poll(app.readRecord).toMatchObject({ state: 'uploading' });
  return { ...app, completion };
}

it('hands the site the whole track as compressed GPX', async () => {
  const app = await startWithActivity();
  const uploadActivity = vi.spyOn(app.standIns.activityUploaders.strava, 'uploadActivity');
  await app.uploadActivity();
  const [{ gzippedGpx }] = uploadActivity.mock.lastCall;
  expect((await readTrackFile(gunzipSync(gzippedGpx))).lines[0].points).toHaveLength(20);
});

it('refuses to upload to a site that is not linked', async () => {
  const app = await startWithActivity({ isLinked: false });
  await expect(app.uploadActivity()).rejects.toThrow('Strava is not linked');
  expect(await app.readRecord()).toBeUndefined();
});

it('refuses an activity that was recorded without GPS, and offers no retry', async () => {
  const { runtime, standIns } = await startWithActivity();
  standIns.locationProvider.store.setState({ signal: 'lost' });
  await runtime.recording.startRecording();
  await standIns.clock.advanceSeconds(30);
  const activityId = await runtime.recording.saveRecording({ name: 'Indoor ride', type: 'bike' });
  await expect(runtime.uploads.uploadActivity(activityId, 'strava')).rejects.toThrow('no GPS track');
  expect(await runtime.uploads.listUploads(activityId)).toEqual([]);
});

it('fails offline, and is done after a retry online (acceptance check 10)', async () => {
  const app = await startWithActivity();
  app.standIns.connectivityMonitor.store.setState({ mode: 'offline' });
  await app.uploadActivity();
  expect(await app.readRecord()).toMatchObject({ state: 'failed', error: 'No connection' });
  app.standIns.connectivityMonitor.store.setState({ mode: 'online' });
  await app.uploadActivity();
  expect(await app.readRecord()).toMatchObject({ state: 'done', remoteId: '1001', error: null });
});

it('keeps the error text through a restart, and never retries by itself', async () => {
  const app = await startWithActivity({ uploadMode: 'refuse' });
  await app.uploadActivity();
  app.sitesStore.setState({ uploadMode: 'succeed' });
  const { runtime, standIns } = await app.restartProcess();
  await standIns.clock.advanceSeconds(600);
  expect(await runtime.uploads.listUploads(app.activityId)).toMatchObject([
    { state: 'failed', error: 'Strava said: The file could not be processed.' },
  ]);
});

it('times out a site that does not answer', async () => {
  const app = await startWithHangingUpload();
  await app.standIns.clock.advanceSeconds(91);
  await app.completion;
  expect(await app.readRecord()).toMatchObject({ state: 'failed', error: 'Strava took too long to answer' });
});

it('does not time out at the moment the app returns from the background', async () => {
  const app = await startWithHangingUpload();
  app.standIns.appLifecycle.store.setState({ isForeground: false });
  await app.standIns.clock.advanceSeconds(300);
  app.standIns.appLifecycle.store.setState({ isForeground: true });
  await app.standIns.clock.advanceSeconds(20);
  expect(await app.readRecord()).toMatchObject({ state: 'uploading' });
});

it('reports an upload cut by process death as failed', async () => {
  const app = await startWithHangingUpload();
  const { runtime } = await app.restartProcess();
  expect(await runtime.uploads.listUploads(app.activityId)).toMatchObject([
    { state: 'failed', error: 'The upload was interrupted' },
  ]);
});

it('ignores a second tap while the upload runs', async () => {
  const app = await startWithHangingUpload();
  app.sitesStore.setState({ uploadMode: 'succeed' });
  await app.uploadActivity();
  expect(app.sitesStore.getState().remoteActivities).toEqual([]);
});

it('does not send an activity again once it is done', async () => {
  const app = await startWithActivity();
  await app.uploadActivity();
  app.sitesStore.setState({ remoteActivities: [] });
  await app.uploadActivity();
  expect(app.sitesStore.getState().remoteActivities).toEqual([]);
});

it('leaves no record of an activity that is deleted during its upload', async () => {
  const app = await startWithHangingUpload();
  await app.runtime.activities.deleteActivity(app.activityId);
  await app.runtime.toasts.expireToast();
  await app.standIns.clock.advanceSeconds(91);
  await app.completion;
  expect(await app.readRecord()).toBeUndefined();
});

it('ends the upload and unlinks the site on a wipe', async () => {
  const app = await startWithHangingUpload();
  await app.runtime.uploads.wipeData();
  await app.completion;
  expect([await app.readRecord(), app.sitesStore.getState().linkedSites]).toEqual([undefined, []]);
});
