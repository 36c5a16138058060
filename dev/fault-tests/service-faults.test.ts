import { isDiskFullError } from '@tarnway/frontend/features/errors/user-error';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { startConnectedApp } from '../testing/connected-test-app';
import { startGuidanceTestApp } from '../testing/guidance-test-app';
import {
  getRecordingState,
  readLocationMode,
  saveActivity,
  setScreenOn,
  startRecordingApp,
} from '../testing/recording-test-app';
import { toPosition } from '../testing/route-fixtures';
import { createSqlJsDriver } from '../testing/sql-js-driver';
import { startTestApp } from '../testing/test-app';

const createPendingPromise = () => new Promise(() => {});

beforeEach(() => {
  vi.spyOn(console, 'error').mockReturnValue();
  vi.spyOn(console, 'warn').mockReturnValue();
});
afterEach(() => vi.restoreAllMocks());

/** Records and follows a route, with spoken alerts. The user rides away from the route at 10 m/s. */
async function startLeavingRoute() {
  const app = await startGuidanceTestApp();
  await app.runtime.settings.updateSettings({ isSpeechEnabled: true });
  await app.runtime.recording.startRecording();
  app.standIns.locationProvider.store.setState({ signal: 'good', position: toPosition([0, 0]) });
  app.standIns.locationProvider.walkBearing(90, 10);
  return app;
}

function listNotificationIds({ standIns }) {
  return standIns.notifier.store.getState().shown.map(({ id }) => id);
}

/** Each statement that matches `fault.pattern` fails. */
async function startWithSqlFault() {
  const { executeSql } = await createSqlJsDriver();
  const fault = { pattern: null };
  const sqlDriver = {
    executeSql: (sql, parameters) =>
      fault.pattern?.test(sql) ? Promise.reject(new Error('disk I/O error')) : executeSql(sql, parameters),
  };
  return { fault, app: await startTestApp({ services: { sqlDriver } }) };
}

describe('with the screen off, a call that never settles', () => {
  it.each([
    ['alertPlayer', 'playSignal'],
    ['alertPlayer', 'speakText'],
    ['notifier', 'showNotification'],
    ['notifier', 'scheduleNotification'],
    ['notifier', 'cancelNotification'],
  ])('loses no fix: %s.%s', async (serviceName, methodName) => {
    const app = await startLeavingRoute();
    const method = vi.spyOn(app.standIns[serviceName], methodName).mockImplementation(createPendingPromise);
    setScreenOn(app, false);
    await app.standIns.clock.advanceSeconds(120);
    expect(method).toHaveBeenCalled();
    expect(getRecordingState(app).statistics.pointCount).toBe(120);
  });

  it.each([
    ['alertPlayer', 'playSignal'],
    ['notifier', 'cancelNotification'],
    ['clock', 'yieldToEventLoop'],
  ])('does not delay the off-route notification: %s.%s', async (serviceName, methodName) => {
    const app = await startLeavingRoute();
    vi.spyOn(app.standIns[serviceName], methodName).mockImplementation(createPendingPromise);
    setScreenOn(app, false);
    await app.standIns.clock.advanceSeconds(30);
    expect(listNotificationIds(app)).toEqual(['guidance-route']);
  });
});

describe('a process that starts in the background', () => {
  async function restartInBackground() {
    return (await startLeavingRoute()).restartProcess({ isForeground: false });
  }

  it('continues the off-route alerts', async () => {
    const app = await restartInBackground();
    await app.standIns.clock.advanceSeconds(30);
    expect(listNotificationIds(app)).toContain('guidance-route');
  });

  it('warns a moving user that the recording is paused', async () => {
    const app = await restartInBackground();
    await app.standIns.clock.advanceSeconds(30);
    expect(listNotificationIds(app)).toContain('recording-paused');
  });

  it('tells the user that alerts have stopped if it cannot read the route', async () => {
    const app = await startGuidanceTestApp();
    await app.runtime.database.runQuery(({ executeSql }) => executeSql("UPDATE route_chunks SET coordinates = '['"));
    const restartedApp = await app.restartProcess({ isForeground: false });
    await restartedApp.standIns.clock.advanceSeconds(300);
    expect(listNotificationIds(restartedApp)).toEqual(['guidance-signal']);
  });

  it('keeps the location task if it cannot read the permission', async () => {
    const services = {};
    const app = await startTestApp({ services });
    await app.runtime.recording.startRecording();
    const readAccess = () => Promise.reject(new Error('readAccess failed'));
    services.locationProvider = { ...app.standIns.locationProvider, readAccess };
    await app.restartProcess({ isForeground: false });
    expect(await readLocationMode(app)).toBe('background');
  });
});

describe('recording works after a start-up with', () => {
  async function recordActivity(app) {
    await app.runtime.recording.startRecording();
    await app.standIns.clock.advanceSeconds(10);
    return saveActivity(app);
  }

  it.each(['stored_values', 'sensors', 'offline_packs', 'routes', 'waypoints', 'uploads'])(
    'a damaged table %s',
    async (tableName) => {
      const { app, fault } = await startWithSqlFault();
      fault.pattern = new RegExp(`"${tableName}"`);
      expect((await recordActivity(await app.restartProcess())).statistics.durationS).toBe(10);
    },
  );

  it.each([
    ['a locked keychain', () => Promise.reject(new Error('keychain is locked'))],
    ['damaged secrets', async () => '{'],
  ])('%s', async (_description, readSecret) => {
    const app = await startTestApp({ services: { secretStorage: { readSecret } } });
    expect((await recordActivity(app)).statistics.durationS).toBe(10);
  });
});

describe('a temporary database fault', () => {
  it('loses no fix if the rollback fails too', async () => {
    const { app, fault } = await startWithSqlFault();
    await app.runtime.recording.startRecording();
    fault.pattern = /COMMIT|ROLLBACK/;
    await app.standIns.clock.advanceSeconds(5);
    fault.pattern = null;
    await app.standIns.clock.advanceSeconds(5);
    expect(getRecordingState(await app.restartProcess()).statistics.pointCount).toBe(10);
  });

  it('loses no fix while nothing can be read', async () => {
    const app = await startRecordingApp();
    app.standIns.disk.store.setState({ mode: 'unreadable' });
    await app.standIns.clock.advanceSeconds(5);
    app.standIns.disk.store.setState({ mode: 'normal' });
    await app.standIns.clock.advanceSeconds(5);
    expect(getRecordingState(app).statistics.pointCount).toBe(10);
  });

  it('does not block a second tap on Record', async () => {
    const { app, fault } = await startWithSqlFault();
    fault.pattern = /FROM track_points/;
    await expect(app.runtime.recording.startRecording()).rejects.toThrow('disk I/O error');
    fault.pattern = null;
    expect(await app.runtime.recording.startRecording()).toBe(true);
  });
});

it('does not share again after a restart if the pause could not be stored', async () => {
  const app = await startConnectedApp();
  await app.runtime.liveShare.startSharing(3600);
  app.standIns.disk.store.setState({ mode: 'full' });
  await expect(app.runtime.liveShare.pauseSharing()).rejects.toSatisfy(isDiskFullError);
  await app.restartProcess();
  await app.standIns.clock.advanceSeconds(5);
  expect(app.requests.map(({ path }) => path)).toEqual(['/live']);
});
