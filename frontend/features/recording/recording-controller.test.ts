import { text } from 'node:stream/consumers';
import { describe, expect, it, vi } from 'vitest';
import { computeStatistics } from '../../../dev/gps/filter-evaluation';
import { SIMULATED_SENSORS } from '../../../dev/stand-ins/simulated-sensors';
import {
  getRecordingState,
  readLocationMode,
  saveActivity,
  setScreenOn,
  shiftClock,
  startRecordingApp,
} from '../../../dev/testing/recording-test-app';
import { createFix, toPosition } from '../../../dev/testing/route-fixtures';
import { countRows, readStoredTrack } from '../../../dev/testing/stored-activities';
import { startTestApp } from '../../../dev/testing/test-app';
import { TEST_START_TIME_MS } from '../../../dev/testing/test-time';

describe('100 m, a pause of 1 km, then 100 m', () => {
  async function recordWithPause() {
    const app = await startRecordingApp();
    await app.standIns.clock.advanceSeconds(81);
    await app.runtime.recording.pauseRecording();
    await app.standIns.clock.advanceSeconds(800);
    await app.runtime.recording.resumeRecording();
    await app.standIns.clock.advanceSeconds(81);
    return app;
  }

  it('counts neither the distance nor the time of the pause', async () => {
    const { statistics } = await saveActivity(await recordWithPause());
    expect(statistics).toMatchObject({ distanceM: expect.closeTo(200, 0), durationS: 162 });
  });

  it('counts the walking as moving time, less up to 6 s for each start', async () => {
    const { movingTimeS } = (await saveActivity(await recordWithPause())).statistics;
    expect(movingTimeS).toBeGreaterThanOrEqual(150);
    expect(movingTimeS).toBeLessThanOrEqual(162);
  });

  it('stops the stopwatch during the pause', async () => {
    expect(getRecordingState(await recordWithPause()).elapsedS).toBe(162);
  });

  it('has a track line with two segments', async () => {
    const { runtime } = await recordWithPause();
    expect((await runtime.recording.readTrackLine())?.segmentStartIndexes).toHaveLength(2);
  });

  it('exports two trkseg elements', async () => {
    const app = await recordWithPause();
    const { id } = await saveActivity(app);
    expect((await text(app.runtime.activities.generateGpxChunks(id))).match(/<trkseg>/g)).toHaveLength(2);
  });
});

describe('commits', () => {
  it('stores a batch of 5 fixes before the task handler resolves', async () => {
    const app = await startRecordingApp();
    setScreenOn(app, false);
    shiftClock(app, 5);
    const fixes = [1, 2, 3, 4, 5].map((timeS) => createFix(toPosition([0, timeS]), TEST_START_TIME_MS + timeS * 1000));
    await app.standIns.locationProvider.emitFixes(fixes);
    expect(await countRows((await app.restartProcess()).runtime, 'track_points')).toBe(5);
  });

  it('shows no fix before its commit', async () => {
    const app = await startRecordingApp();
    void app.runtime.database.runQuery(() => new Promise(() => {}));
    void app.standIns.clock.advanceSeconds(1);
    await new Promise(setImmediate);
    expect(getRecordingState(app)).toMatchObject({ statistics: { pointCount: 0 }, liveTrack: { tail: [] } });
    expect(app.runtime.location.store.getState().fix).toBeNull();
  });

  it('has live statistics that equal a recomputation from the stored points', async () => {
    const app = await startRecordingApp();
    app.standIns.locationProvider.store.setState({ hasNoise: true });
    await app.standIns.clock.advanceSeconds(300);
    const { activityId, statistics } = getRecordingState(app);
    const { points } = await readStoredTrack(app.runtime, activityId!);
    const { distanceM, movingTimeS, ascentM, descentM, maxSpeed } = computeStatistics(points);
    expect(statistics).toMatchObject({ distanceM, movingTimeS, ascentM, descentM, maxSpeed });
  });

  it('stores one point per gpsIntervalS', async () => {
    const app = await startRecordingApp();
    await app.runtime.settings.updateSettings({ gpsIntervalS: 10 });
    await app.standIns.clock.advanceSeconds(100);
    expect(await countRows(app.runtime, 'track_points')).toBe(10);
  });

  it('keeps the track in order when the clock moves back', async () => {
    const app = await startRecordingApp();
    await app.standIns.clock.advanceSeconds(80);
    shiftClock(app, -3600);
    await app.standIns.clock.advanceSeconds(81);
    expect((await saveActivity(app)).statistics).toMatchObject({ distanceM: expect.closeTo(200, 0), durationS: 160 });
  });
});

describe('commands', () => {
  it('creates one activity for a double tap on Record', async () => {
    const { runtime } = await startTestApp();
    await Promise.all([runtime.recording.startRecording(), runtime.recording.startRecording()]);
    expect(await countRows(runtime, 'activities')).toBe(1);
  });

  it('starts one segment for double taps on Pause and Resume', async () => {
    const app = await startRecordingApp();
    const { pauseRecording, resumeRecording } = app.runtime.recording;
    await Promise.all([pauseRecording(), pauseRecording()]);
    await Promise.all([resumeRecording(), resumeRecording()]);
    await app.standIns.clock.advanceSeconds(3);
    expect(getRecordingState(app).liveTrack).toMatchObject({ pointCount: 3, lastPoint: { segmentIndex: 1 } });
  });

  it('saves once for a double tap on Save', async () => {
    const { saveRecording } = (await startRecordingApp()).runtime.recording;
    const label = { name: 'Walk', type: 'hike' } as const;
    expect(await Promise.all([saveRecording(label), saveRecording(label)])).toEqual([expect.any(String), null]);
  });

  it('keeps a fix whose commit is running when the user saves', async () => {
    const app = await startRecordingApp();
    void app.standIns.locationProvider.emitFixes([createFix(toPosition([0, 0]), TEST_START_TIME_MS)]);
    expect((await saveActivity(app)).statistics.pointCount).toBe(1);
  });

  it('does not start without the location permission', async () => {
    const { runtime, standIns } = await startTestApp();
    standIns.locationProvider.changeSystemSettings({ permission: 'denied' });
    const start = runtime.recording.startRecording();
    await vi.waitUntil(() => runtime.location.store.getState().isPromptVisible);
    runtime.location.answerPrompt(false);
    expect(await start).toBe(false);
  });

  it('turns GPS off after saving', async () => {
    const app = await startRecordingApp();
    await saveActivity(app);
    expect(await readLocationMode(app)).toBe('off');
  });

  it.each(['discardRecording', 'wipeData'] as const)('leaves nothing after %s', async (command) => {
    const app = await startRecordingApp();
    await app.standIns.clock.advanceSeconds(400);
    await app.runtime.recording[command]();
    const tableNames = ['activities', 'track_points', 'sensor_samples', 'stored_values'];
    expect(await Promise.all(tableNames.map((name) => countRows(app.runtime, name)))).toEqual([0, 0, 0, 0]);
    expect(getRecordingState(app)).toEqual(app.runtime.recording.store.getInitialState());
    expect(await readLocationMode(app)).toBe('off');
  });
});

describe('sensors', () => {
  async function startWithStrap() {
    const app = await startTestApp();
    await app.runtime.sensors.pairSensor(SIMULATED_SENSORS.strap);
    await app.runtime.recording.startRecording();
    await vi.waitUntil(() => app.runtime.sensors.store.getState().statusBySensorId.strap === 'connected');
    return app;
  }

  it('commits samples without any fix and with the screen off', async () => {
    const app = await startWithStrap();
    app.standIns.locationProvider.store.setState({ signal: 'lost' });
    setScreenOn(app, false);
    await app.standIns.clock.advanceSeconds(30);
    const { hr } = app.runtime.sensors.store.getState().values;
    const { statistics } = getRecordingState(await app.restartProcess());
    expect(statistics).toMatchObject({ pointCount: 0, durationS: 30 });
    expect(statistics?.maxHr).toBeGreaterThanOrEqual(hr!);
  });

  it('records no samples during a pause', async () => {
    const app = await startWithStrap();
    await app.runtime.recording.pauseRecording();
    await app.standIns.clock.advanceSeconds(30);
    expect((await saveActivity(app)).statistics.maxHr).toBeNull();
  });

  it('writes the latest value into each point, and null once the sensor is lost', async () => {
    const app = await startWithStrap();
    await app.standIns.clock.advanceSeconds(5);
    expect(getRecordingState(app).liveTrack.lastPoint?.hr).toBeGreaterThan(100);
    app.standIns.bluetoothClient.store.setState({ outOfRangeIds: ['strap'] });
    await app.standIns.clock.advanceSeconds(1);
    expect(getRecordingState(app).liveTrack.lastPoint?.hr).toBeNull();
  });

  it('falls back to the GPS speed when the speed sensor disconnects', async () => {
    const app = await startRecordingApp();
    await app.runtime.sensors.pairSensor(SIMULATED_SENSORS.bike);
    await app.standIns.clock.advanceSeconds(10);
    expect(getRecordingState(app).speedMps).toBeGreaterThan(5);
    app.standIns.bluetoothClient.store.setState({ outOfRangeIds: ['bike'] });
    await app.standIns.clock.advanceSeconds(1);
    expect(getRecordingState(app).speedMps).toBe(1.25);
  });

  it('disconnects after saving', async () => {
    const app = await startWithStrap();
    await saveActivity(app);
    await expect.poll(() => app.standIns.bluetoothClient.usage.connectedIds.size).toBe(0);
  });
});
