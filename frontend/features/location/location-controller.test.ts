import { afterEach, describe, expect, it, vi } from 'vitest';
import { readLocationMode, setScreenOn, shiftClock } from '../../../dev/testing/recording-test-app';
import { createFix, toPosition } from '../../../dev/testing/route-fixtures';
import { startTestApp } from '../../../dev/testing/test-app';
import { TEST_START_TIME_MS } from '../../../dev/testing/test-time';

function createFixes(...timesS: number[]) {
  return timesS.map((timeS) => createFix(toPosition([0, 0]), TEST_START_TIME_MS + timeS * 1000));
}

async function startApp() {
  const app = await startTestApp();
  return { app, location: app.runtime.location, gps: app.standIns.locationProvider, clock: app.standIns.clock };
}

async function startListening() {
  const parts = await startApp();
  const timesS: number[] = [];
  const unsubscribe = parts.location.subscribeToFixes('background', ({ timeMs }) => {
    timesS.push((timeMs - TEST_START_TIME_MS) / 1000);
  });
  await readLocationMode(parts.app);
  return { ...parts, timesS, unsubscribe };
}

afterEach(() => vi.restoreAllMocks());

describe('queue', () => {
  it('sorts a batch and drops repeated and late fixes', async () => {
    const { app, gps, timesS } = await startListening();
    shiftClock(app, 5);
    await Promise.all([gps.emitFixes(createFixes(3, 1, 4)), gps.emitFixes(createFixes(2, 4, 5))]);
    expect(timesS).toEqual([1, 3, 4, 5]);
  });

  it('defers the next batch until the listeners have finished', async () => {
    const { app, location, gps, timesS } = await startListening();
    shiftClock(app, 2);
    location.subscribeToFixes('background', () => new Promise(() => {}));
    void gps.emitFixes(createFixes(1));
    void gps.emitFixes(createFixes(2));
    await new Promise(setImmediate);
    expect(timesS).toEqual([1]);
  });

  it('delivers fixes although another listener fails', async () => {
    const { location, clock, timesS } = await startListening();
    vi.spyOn(console, 'error').mockReturnValue();
    location.subscribeToFixes('background', () => Promise.reject(new Error('listener failed')));
    await clock.advanceSeconds(2);
    expect(timesS).toEqual([1, 2]);
  });

  it('delivers fixes while a scheduled task hangs', async () => {
    const { app, gps, timesS } = await startListening();
    shiftClock(app, 2);
    app.runtime.scheduler.addTask(() => new Promise(() => {}));
    void gps.emitFixes(createFixes(1));
    void gps.emitFixes(createFixes(2));
    await expect.poll(() => timesS).toEqual([1, 2]);
  });

  it('delivers fixes after the clock has moved back', async () => {
    const { app, clock, timesS } = await startListening();
    await clock.advanceSeconds(1);
    shiftClock(app, -3600);
    await clock.advanceSeconds(1);
    expect(timesS).toEqual([1, -3598]);
  });
});

describe('subscription', () => {
  it('is off without a consumer', async () => {
    expect(await readLocationMode(await startTestApp())).toBe('off');
  });

  it('is not restarted for a second consumer', async () => {
    const { app, location, gps, unsubscribe } = await startListening();
    const startUpdates = vi.spyOn(gps, 'startUpdates');
    location.subscribeToFixes('background');
    unsubscribe();
    expect(await readLocationMode(app)).toBe('background');
    expect(startUpdates).not.toHaveBeenCalled();
  });

  it('ends with its last consumer, also with the screen off', async () => {
    const { app, unsubscribe } = await startListening();
    setScreenOn(app, false);
    unsubscribe();
    expect(await readLocationMode(app)).toBe('off');
  });

  it('serves a foreground consumer only while the screen is on', async () => {
    const { app, location } = await startApp();
    location.subscribeToFixes('foreground');
    expect(await readLocationMode(app)).toBe('foreground');
    setScreenOn(app, false);
    expect(await readLocationMode(app)).toBe('off');
  });

  it('waits for the foreground before it starts', async () => {
    const { app, location } = await startApp();
    setScreenOn(app, false);
    location.subscribeToFixes('background');
    expect(await readLocationMode(app)).toBe('off');
    setScreenOn(app, true);
    expect(await readLocationMode(app)).toBe('background');
  });

  it('starts again when location services return', async () => {
    const { app, gps } = await startListening();
    gps.changeSystemSettings({ isServiceEnabled: false });
    await readLocationMode(app);
    const startUpdates = vi.spyOn(gps, 'startUpdates');
    gps.changeSystemSettings({ isServiceEnabled: true });
    await readLocationMode(app);
    expect(startUpdates).toHaveBeenCalledOnce();
  });

  it('detects location services that return without an app state change', async () => {
    const { app, location, gps, clock } = await startApp();
    location.subscribeToFixes('foreground');
    gps.changeSystemSettings({ isServiceEnabled: false });
    await readLocationMode(app);
    gps.systemStore.setState({ isServiceEnabled: true });
    await clock.advanceSeconds(1);
    expect(await readLocationMode(app)).toBe('foreground');
  });

  it('retries a failed start', async () => {
    const { app, location, gps, clock } = await startApp();
    vi.spyOn(console, 'error').mockReturnValue();
    vi.spyOn(gps, 'startUpdates').mockRejectedValueOnce(new Error('start failed'));
    location.subscribeToFixes('background');
    expect(await readLocationMode(app)).toBe('off');
    await clock.advanceSeconds(5);
    expect(await readLocationMode(app)).toBe('background');
  });

  it('stops a restored task that nothing needs', async () => {
    const { app } = await startListening();
    expect(await readLocationMode(await app.restartProcess())).toBe('off');
  });

  it('applies the battery saver to the running request', async () => {
    const { app, gps } = await startListening();
    await app.runtime.settings.updateSettings({ isBatterySaverEnabled: true });
    await expect.poll(() => gps.systemStore.getState().request?.isBatterySaverEnabled).toBe(true);
  });

  it.each(['good', 'weak', 'lost'] as const)('reports the signal %s', async (signal) => {
    const { location, gps, clock } = await startListening();
    await clock.advanceSeconds(1);
    gps.store.setState({ signal });
    await clock.advanceSeconds(20);
    expect(location.store.getState().signal).toBe(signal);
  });
});

describe('requestPermission', () => {
  it.each([
    { isAccepted: true, promptAnswer: 'precise', availability: 'available' },
    { isAccepted: true, promptAnswer: 'approximate', availability: 'approximate' },
    { isAccepted: true, promptAnswer: 'denied', availability: 'denied' },
    { isAccepted: false, promptAnswer: 'precise', availability: 'undetermined' },
  ] as const)('explains first and ends as $availability', async ({ isAccepted, promptAnswer, availability }) => {
    const { location, gps } = await startApp();
    gps.systemStore.setState({ permission: 'undetermined', promptAnswer });
    const request = location.requestPermission();
    await expect.poll(() => location.store.getState().isPromptVisible).toBe(true);
    location.answerPrompt(isAccepted);
    expect(await request).toBe(availability === 'available');
    expect(location.store.getState().availability).toBe(availability);
  });

  it('does not need the background permission', async () => {
    const { location, gps } = await startApp();
    gps.systemStore.setState({ isBackgroundGranted: false });
    expect(await location.requestPermission()).toBe(true);
  });
});
