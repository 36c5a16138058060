import { describe, expect, it } from 'vitest';
import {
  getRecordingState,
  readLocationMode,
  saveActivity,
  setScreenOn,
  shiftClock,
  startRecordingApp,
} from '../../../dev/testing/recording-test-app';
import type { TestApp } from '../../../dev/testing/test-app';
import { TEST_START_TIME_MS } from '../../../dev/testing/test-time';

async function startWithScreenOff() {
  const app = await startRecordingApp();
  setScreenOn(app, false);
  await app.standIns.clock.advanceSeconds(10);
  return { app, clock: app.standIns.clock, gps: app.standIns.locationProvider, recording: app.runtime.recording };
}

function listNotificationTitles({ standIns }: TestApp) {
  return standIns.notifier.store.getState().shown.map(({ title }) => title);
}

function listSignals({ standIns }: TestApp) {
  return standIns.alertPlayer.store.getState().signals;
}

describe('pause', () => {
  it('warns a user who moves on, with sound, vibration and a notification', async () => {
    const { app, clock, recording } = await startWithScreenOff();
    await recording.pauseRecording();
    await clock.advanceSeconds(120);
    expect(listSignals(app)).toMatchObject([{ type: 'warning', hasSound: true, hasVibration: true }]);
    expect(listNotificationTitles(app)).toEqual(['Recording is still paused']);
  });

  it('warns at most 3 times', async () => {
    const { app, clock, recording } = await startWithScreenOff();
    await recording.pauseRecording();
    await clock.advanceSeconds(1800);
    expect(listSignals(app)).toHaveLength(3);
  });

  it('does not warn about one outlier during a rest', async () => {
    const { app, clock, gps, recording } = await startWithScreenOff();
    await recording.pauseRecording();
    gps.standStill();
    for (const offsetM of [0, 150, 0, 0]) {
      gps.store.setState({ offsetM });
      await clock.advanceSeconds(1);
    }
    expect(listSignals(app)).toEqual([]);
  });

  it('removes the warning on Resume', async () => {
    const { app, clock, recording } = await startWithScreenOff();
    await recording.pauseRecording();
    await clock.advanceSeconds(120);
    await recording.resumeRecording();
    expect(listNotificationTitles(app)).toEqual([]);
  });

  it('turns GPS off after 2 hours', async () => {
    const { app, clock, recording } = await startWithScreenOff();
    await recording.pauseRecording();
    shiftClock(app, 2 * 3600 - 2);
    await clock.advanceSeconds(1);
    expect(await readLocationMode(app)).toBe('background');
    await clock.advanceSeconds(1);
    expect(await readLocationMode(app)).toBe('off');
  });

  it('turns GPS off on request, until Resume', async () => {
    const app = await startRecordingApp();
    await app.runtime.recording.pauseRecording();
    app.runtime.recording.stopPauseMonitor();
    expect(await readLocationMode(app)).toBe('off');
    await app.runtime.recording.resumeRecording();
    expect(await readLocationMode(app)).toBe('background');
  });
});

describe('signal loss', () => {
  it('warns once after 2 minutes of unusable fixes', async () => {
    const { app, clock, gps } = await startWithScreenOff();
    gps.store.setState({ signal: 'weak' });
    await clock.advanceSeconds(600);
    expect(listSignals(app)).toMatchObject([{ type: 'warning', timeMs: TEST_START_TIME_MS + 130_000 }]);
    expect(listNotificationTitles(app)).toEqual(['No GPS signal']);
  });

  it('names the gap when the signal returns', async () => {
    const { app, clock, gps } = await startWithScreenOff();
    gps.store.setState({ signal: 'lost' });
    await clock.advanceSeconds(599);
    gps.store.setState({ signal: 'good' });
    await clock.advanceSeconds(1);
    expect(getRecordingState(app).gap).toEqual({
      cause: 'signalLoss',
      startMs: TEST_START_TIME_MS + 10_000,
      endMs: TEST_START_TIME_MS + 610_000,
    });
  });
});

describe('watchdog notification', () => {
  it('is postponed while fixes arrive', async () => {
    const { app, clock } = await startWithScreenOff();
    await clock.advanceSeconds(700);
    expect(listNotificationTitles(app)).toEqual([]);
  });

  it('appears when no event has reached the app for 5 minutes', async () => {
    const { app, clock, gps } = await startWithScreenOff();
    await gps.stopUpdates();
    await clock.advanceSeconds(300);
    expect(listNotificationTitles(app)).toEqual(['Your recording may have stopped']);
  });

  it('is removed when fixes return', async () => {
    const { app, clock, gps } = await startWithScreenOff();
    gps.store.setState({ signal: 'lost' });
    await clock.advanceSeconds(300);
    gps.store.setState({ signal: 'good' });
    await clock.advanceSeconds(1);
    expect(listNotificationTitles(app)).toEqual([]);
  });

  it('is canceled by saving', async () => {
    const { app, clock } = await startWithScreenOff();
    await saveActivity(app);
    await clock.advanceSeconds(300);
    expect(listNotificationTitles(app)).toEqual([]);
  });

  it('is canceled when the user opens the app after an interruption', async () => {
    const app = await (await startRecordingApp()).restartProcess();
    await app.standIns.clock.advanceSeconds(300);
    expect(listNotificationTitles(app)).toEqual([]);
  });
});

describe('spoken splits', () => {
  it.each([
    { units: 'metric', expectedTexts: [/^Kilometer 1, 1 minute 4\d seconds/, /^Kilometer 2, 1 minute 40 seconds/] },
    { units: 'imperial', expectedTexts: [/^Mile 1, 2 minutes 4\d seconds/] },
  ] as const)('speaks each $units split once', async ({ units, expectedTexts }) => {
    const { runtime, standIns } = await startRecordingApp();
    await runtime.settings.updateSettings({ units, isSpeechEnabled: true });
    standIns.locationProvider.walkBearing(0, 10);
    await standIns.clock.advanceSeconds(250);
    const { spokenTexts } = standIns.alertPlayer.store.getState();
    expect(spokenTexts).toEqual(expectedTexts.map((pattern) => expect.stringMatching(pattern)));
  });
});
