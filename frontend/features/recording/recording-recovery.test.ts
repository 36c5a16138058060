import { describe, expect, it } from 'vitest';
import {
  getRecordingState,
  readLocationMode,
  saveActivity,
  shiftClock,
  startRecordingApp,
} from '../../../dev/testing/recording-test-app';
import { countRows } from '../../../dev/testing/stored-activities';
import { startTestApp } from '../../../dev/testing/test-app';
import { TEST_START_TIME_MS } from '../../../dev/testing/test-time';
import { isDiskFullError } from '../errors/user-error';

async function recordFixes(fixCount: number) {
  const app = await startRecordingApp();
  await app.standIns.clock.advanceSeconds(fixCount);
  return app;
}

describe('process death', () => {
  async function restartAfter(downtimeS: number) {
    const app = await recordFixes(100);
    shiftClock(app, downtimeS);
    return app.restartProcess();
  }

  it('is restored as paused, with all 100 points', async () => {
    const app = await restartAfter(600);
    expect(getRecordingState(app)).toMatchObject({ status: 'paused', elapsedS: 100, statistics: { pointCount: 100 } });
  });

  it('names the gap, also after a second restart', async () => {
    const app = await (await restartAfter(600)).restartProcess();
    expect(getRecordingState(app).gap).toEqual({
      cause: 'interruption',
      startMs: TEST_START_TIME_MS + 100_000,
      endMs: TEST_START_TIME_MS + 700_000,
    });
  });

  it('does not show a dismissed gap again', async () => {
    const app = await restartAfter(600);
    await app.runtime.recording.dismissGap();
    expect(getRecordingState(await app.restartProcess()).gap).toBeNull();
  });

  it('saves one activity without the downtime after two restarts', async () => {
    const app = await (await restartAfter(600)).restartProcess();
    await app.runtime.recording.resumeRecording();
    await app.standIns.clock.advanceSeconds(50);
    expect((await saveActivity(app)).statistics.durationS).toBe(150);
    expect(await countRows(app.runtime, 'activities')).toBe(1);
  });

  it('restores the live track from its checkpoint and the points after it', async () => {
    const app = await recordFixes(750);
    const { distanceM, tail } = getRecordingState(app).liveTrack;
    await app.runtime.database.runQuery(({ executeSql }) => executeSql('DELETE FROM track_points WHERE seq < 600'));
    const { liveTrack } = getRecordingState(await app.restartProcess());
    expect(liveTrack).toMatchObject({ pointCount: 750, distanceM: expect.closeTo(distanceM, 1) });
    expect(liveTrack.tail).toHaveLength(tail.length);
  });

  it('leaves GPS off if the recording ended hours ago', async () => {
    expect(await readLocationMode(await restartAfter(8 * 3600))).toBe('off');
  });

  it('continues after the last point if the clock has moved back', async () => {
    const app = await restartAfter(-3600);
    await app.runtime.recording.resumeRecording();
    await app.standIns.clock.advanceSeconds(50);
    expect((await saveActivity(app)).endedAtMs).toBe(TEST_START_TIME_MS + 150_000);
  });
});

describe('full disk', () => {
  async function recordOnFullDisk() {
    const app = await recordFixes(50);
    app.standIns.disk.store.setState({ mode: 'full' });
    await app.standIns.clock.advanceSeconds(250);
    return app;
  }

  it('reports the fault and shows only what is stored', async () => {
    const state = getRecordingState(await recordOnFullDisk());
    expect(state).toMatchObject({ status: 'recording', storageFault: 'diskFull', statistics: { pointCount: 50 } });
  });

  it('sounds one warning', async () => {
    const { standIns } = await recordOnFullDisk();
    expect(standIns.alertPlayer.store.getState().signals).toMatchObject([{ type: 'warning' }]);
  });

  it('stores the waiting points once space is free', async () => {
    const app = await recordOnFullDisk();
    app.standIns.disk.store.setState({ mode: 'normal' });
    await app.standIns.clock.advanceSeconds(1);
    expect(getRecordingState(app).storageFault).toBeNull();
    expect(await countRows(app.runtime, 'track_points')).toBe(301);
  });

  it('recovers the stored points while the disk is still full', async () => {
    const app = await (await recordOnFullDisk()).restartProcess();
    expect(getRecordingState(app)).toMatchObject({ status: 'paused', statistics: { pointCount: 50 } });
  });

  it('keeps the recording after a failed save, for a second attempt', async () => {
    const app = await recordOnFullDisk();
    await expect(saveActivity(app)).rejects.toSatisfy(isDiskFullError);
    app.standIns.disk.store.setState({ mode: 'normal' });
    expect((await saveActivity(app)).statistics.distanceM).toBeCloseTo(299 * 1.25, 0);
  });

  it('can discard the recording', async () => {
    const app = await recordOnFullDisk();
    await app.runtime.recording.discardRecording();
    expect(getRecordingState(app)).toMatchObject({ status: 'idle', storageFault: null });
  });

  it('refuses to start and leaves GPS off', async () => {
    const app = await startTestApp();
    app.standIns.disk.store.setState({ mode: 'full' });
    await expect(app.runtime.recording.startRecording()).rejects.toSatisfy(isDiskFullError);
    expect(await readLocationMode(app)).toBe('off');
  });
});
