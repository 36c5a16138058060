import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { startTestApp } from '../../../dev/testing/test-app';

const ALERT = { type: 'warning', title: 'GPS lost', body: 'Check the phone' };

it('plays sound and vibration, but no speech or notification, by default in the foreground', async () => {
  const { runtime, standIns } = await startTestApp();
  runtime.alerts.playAlert(ALERT);
  expect(standIns.alertPlayer.store.getState().signals).toMatchObject([
    { hasSound: true, hasVibration: true, spokenText: null },
  ]);
  await setImmediate();
  expect(standIns.notifier.store.getState().shown).toEqual([]);
});

it('obeys the sound, vibration and speech settings', async () => {
  const { runtime, standIns } = await startTestApp();
  await runtime.settings.updateSettings({
    isAlertSoundEnabled: false,
    isAlertVibrationEnabled: false,
    isSpeechEnabled: true,
  });
  runtime.alerts.playAlert(ALERT);
  expect(standIns.alertPlayer.store.getState().signals).toMatchObject([
    { hasSound: false, hasVibration: false, spokenText: 'GPS lost' },
  ]);
});

it('shows the notification in the background even if the player fails', async () => {
  const logWarning = vi.spyOn(console, 'warn').mockImplementation(() => {});
  const alertPlayer = { playSignal: () => Promise.reject(new Error('audio session is busy')) };
  const { runtime, standIns } = await startTestApp({ services: { alertPlayer } });
  standIns.appLifecycle.store.setState({ isForeground: false });
  runtime.alerts.playAlert(ALERT);
  await setImmediate();
  expect(standIns.notifier.store.getState().shown).toMatchObject([{ title: 'GPS lost', body: 'Check the phone' }]);
  logWarning.mockRestore();
});

it('speaks a split only with spoken alerts on', async () => {
  const { runtime, standIns } = await startTestApp();
  runtime.alerts.speakSplit({ splitNumber: 2, durationS: 700 });
  await runtime.settings.updateSettings({ isSpeechEnabled: true });
  runtime.alerts.speakSplit({ splitNumber: 3, durationS: 725 });
  expect(standIns.alertPlayer.store.getState().spokenTexts).toEqual(['Kilometer 3, 12 minutes 5 seconds']);
});

it('postpones a notification in steps of 30 s', async () => {
  const { runtime, standIns } = await startTestApp();
  const scheduleNotification = vi.spyOn(standIns.notifier, 'scheduleNotification');
  for (let timeS = 0; timeS <= 70; timeS++)
    runtime.alerts.postponeNotification({ ...ALERT, id: 'stop', timeMs: timeS * 1000 });
  await setImmediate();
  expect(scheduleNotification.mock.calls.map(([{ timeMs }]) => timeMs)).toEqual([0, 30_000, 60_000]);
});

it('cancels scheduled notifications on a wipe', async () => {
  const { runtime, standIns } = await startTestApp();
  runtime.alerts.scheduleNotification({ ...ALERT, id: 'stop', timeMs: standIns.clock.getNowMs() + 1000 });
  await runtime.alerts.wipeData();
  expect(standIns.notifier.store.getState().scheduled).toEqual([]);
});
