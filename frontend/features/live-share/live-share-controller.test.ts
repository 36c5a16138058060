import { beforeEach, describe, expect, it, vi } from 'vitest';
import { startConnectedApp } from '../../../dev/testing/connected-test-app';

let app;

const getState = () => app.runtime.liveShare.store.getState();
const getToastMessage = () => app.runtime.toasts.store.getState().toast?.message;
const getGpsRequest = () => app.standIns.locationProvider.systemStore.getState().request;
const listSecrets = () => Object.values(app.standIns.secretStorage.store.getState()).filter(Boolean);
const listSends = () => app.requests.filter(({ path }) => path.endsWith('/position'));
const advanceSeconds = (durationS) => app.standIns.clock.advanceSeconds(durationS);
const setNetwork = (mode) => app.standIns.connectivityMonitor.store.setState({ mode });
const readLatest = ({ id }) => app.backend.app.inject(`/live/${id}/latest`);

/** Moves both clocks without simulating the time between. */
function skipSeconds(durationS) {
  app.standIns.clock.store.setState(({ nowMs }) => ({ nowMs: nowMs + durationS * 1000 }));
}

function shiftPhoneClock(offsetS) {
  skipSeconds(offsetS);
  app.backend.clock.advanceSeconds(-offsetS);
}

/** Starts a session of 1 h and sends its first position. */
async function startSharing() {
  await app.runtime.liveShare.startSharing(3600);
  await vi.waitUntil(getGpsRequest);
  await advanceSeconds(1);
  return getState().session;
}

beforeEach(async () => {
  app = await startConnectedApp();
});

describe('sending', () => {
  it('sends only lat, lon and time', async () => {
    await startSharing();
    expect(Object.keys(JSON.parse(listSends()[0].body))).toEqual(['lat', 'lon', 'time']);
  });

  it('sends every 30 s with the screen off', async () => {
    await startSharing();
    app.standIns.appLifecycle.store.setState({ isForeground: false });
    await advanceSeconds(89);
    const timesMs = listSends().map(({ body }) => Date.parse(JSON.parse(body).time));
    expect(timesMs.map((timeMs) => timeMs - timesMs[0])).toEqual([0, 30_000, 60_000]);
  });

  it('sends only the latest fix after a reconnect', async () => {
    const session = await startSharing();
    setNetwork('offline');
    app.standIns.locationProvider.walkBearing(0);
    await advanceSeconds(100);
    const { lat } = app.runtime.location.store.getState().fix;
    setNetwork('online');
    await expect.poll(async () => (await readLatest(session)).json().position.lat, { timeout: 10_000 }).toBe(lat);
    expect(listSends()).toHaveLength(2);
  });

  it.each(['lost', 'weak'])('sends nothing while the GPS signal is %s', async (signal) => {
    await startSharing();
    app.standIns.locationProvider.store.setState({ signal });
    await advanceSeconds(90);
    expect(listSends()).toHaveLength(1);
  });

  it('warns after a timeout of 10 s with timers frozen, and keeps lastSentAtMs', async () => {
    const { lastSentAtMs } = await startSharing();
    app.standIns.appLifecycle.store.setState({ isForeground: false });
    await advanceSeconds(29);
    setNetwork('hanging');
    skipSeconds(1);
    const sending = app.runtime.scheduler.runScheduledTasks();
    await advanceSeconds(9);
    expect(getState().hasSendFailed).toBe(false);
    await advanceSeconds(1);
    await sending;
    expect(getState()).toMatchObject({ hasSendFailed: true, session: { lastSentAtMs } });
  });

  it.each([
    ['status 503', () => new Response(null, { status: 503 })],
    ['a Wi-Fi login page', () => new Response('<html>Log in</html>')],
  ])('retries at the next tick after %s', async (_cause, createResponse) => {
    await startSharing();
    app.stubResponses.push(createResponse());
    await advanceSeconds(59);
    expect(getState().hasSendFailed).toBe(true);
    await advanceSeconds(1);
    expect(getState().hasSendFailed).toBe(false);
  });

  it('keeps sending on a full disk', async () => {
    vi.spyOn(console, 'warn').mockReturnValueOnce();
    await startSharing();
    app.standIns.disk.store.setState({ mode: 'full' });
    await advanceSeconds(30);
    expect(getState()).toMatchObject({
      hasSendFailed: false,
      session: { lastSentAtMs: app.standIns.clock.getNowMs() },
    });
  });

  it('continues after a recording is discarded', async () => {
    await startSharing();
    await app.runtime.recording.startRecording();
    await advanceSeconds(30);
    await app.runtime.recording.discardRecording();
    await advanceSeconds(30);
    expect(listSends()).toHaveLength(3);
  });

  it('continues after a restart', async () => {
    const { id } = await startSharing();
    await app.restartProcess();
    await advanceSeconds(1);
    expect(listSends().map(({ path }) => path)).toEqual([`/live/${id}/position`, `/live/${id}/position`]);
  });

  it('sends nothing and keeps GPS off while paused, also after a restart', async () => {
    await startSharing();
    await app.runtime.liveShare.pauseSharing();
    await app.restartProcess();
    await advanceSeconds(60);
    expect(listSends()).toHaveLength(1);
    expect(getGpsRequest()).toBeNull();
  });
});

describe('starting', () => {
  it('says "Needs connection" while offline', async () => {
    setNetwork('offline');
    await expect(app.runtime.liveShare.startSharing(3600)).rejects.toThrow('Needs connection');
  });

  it('creates one session for a double tap', async () => {
    await Promise.all([app.runtime.liveShare.startSharing(3600), app.runtime.liveShare.startSharing(3600)]);
    expect(app.requests).toHaveLength(1);
  });

  it('sends nothing to the first id after start, stop and start', async () => {
    await startSharing();
    await app.runtime.liveShare.stopSharing();
    const { id } = await startSharing();
    await advanceSeconds(30);
    expect(
      listSends()
        .slice(1)
        .map(({ path }) => path),
    ).toEqual([`/live/${id}/position`, `/live/${id}/position`]);
  });
});

describe.each([-7200, 7200])('with the phone clock off by %i s', (offsetS) => {
  it('reports the true age of a fix', async () => {
    shiftPhoneClock(offsetS);
    const session = await startSharing();
    await advanceSeconds(10);
    app.standIns.locationProvider.store.setState({ signal: 'lost' });
    await advanceSeconds(20);
    const { position, serverTime } = (await readLatest(session)).json();
    expect(Date.parse(serverTime) - Date.parse(position.time)).toBe(20_000);
  });

  it('expires after the selected duration', async () => {
    shiftPhoneClock(offsetS);
    const { startedAtMs, expiresAtMs } = await startSharing();
    expect(expiresAtMs - startedAtMs).toBe(3_600_000);
  });
});

it('recovers when the phone clock moves back during a session', async () => {
  const session = await startSharing();
  shiftPhoneClock(-7200);
  await advanceSeconds(31);
  const { position, serverTime } = (await readLatest(session)).json();
  expect(position.time).toBe(serverTime);
});

describe('ending', () => {
  it.each([401, 410])('shows "Sharing ended" for status %i', async (status) => {
    await startSharing();
    app.stubResponses.push(new Response(null, { status }));
    await advanceSeconds(30);
    expect(getState()).toMatchObject({ session: null, hasEnded: true });
    expect(getToastMessage()).toBe('Sharing ended');
  });

  it('notifies if the session ends with the screen off', async () => {
    await startSharing();
    app.standIns.appLifecycle.store.setState({ isForeground: false });
    app.backend.clock.advanceSeconds(3600);
    await advanceSeconds(31);
    expect(app.standIns.notifier.store.getState().shown).toMatchObject([{ title: 'Sharing ended' }]);
  });

  it('notifies 10 minutes before the end', async () => {
    await startSharing();
    skipSeconds(50 * 60 - 2);
    await advanceSeconds(1);
    expect(app.standIns.notifier.store.getState().shown).toMatchObject([{ title: 'Sharing ends in 10 min' }]);
  });

  it.each([
    ['while offline', () => advanceSeconds(1)],
    ['while the app is not running', () => app.restartProcess()],
  ])('ends and turns GPS off if the session expires %s', async (_condition, continueApp) => {
    await startSharing();
    setNetwork('offline');
    skipSeconds(3600);
    await continueApp();
    expect(getState()).toMatchObject({ session: null, hasEnded: true });
    await expect.poll(getGpsRequest).toBeNull();
  });

  it('leaves no secret and no notification after a stop', async () => {
    await startSharing();
    expect(await app.runtime.liveShare.stopSharing()).toBe(true);
    expect([...listSecrets(), ...app.standIns.notifier.store.getState().scheduled]).toEqual([]);
  });

  it('retries the DELETE of a stop while offline, also after a restart', async () => {
    const session = await startSharing();
    setNetwork('offline');
    expect(await app.runtime.liveShare.stopSharing()).toBe(false);
    await app.restartProcess();
    setNetwork('online');
    await expect.poll(async () => (await readLatest(session)).statusCode, { timeout: 10_000 }).toBe(410);
  });

  it('stays stopped after a stop on a full disk and a restart', async () => {
    vi.spyOn(console, 'warn').mockReturnValueOnce();
    await startSharing();
    app.standIns.disk.store.setState({ mode: 'full' });
    await app.runtime.liveShare.stopSharing();
    await app.restartProcess();
    expect(getState().session).toBeNull();
  });
});

describe('a wipe that cannot reach the server', () => {
  let session;

  beforeEach(async () => {
    session = await startSharing();
    app.stubResponses.push(new Response(null, { status: 503 }));
    await app.runtime.userData.wipeData();
  });

  it('reports the pending deletion', () => {
    expect(getToastMessage()).toContain('keeps trying');
  });

  it('retries the DELETE, and then deletes the token', async () => {
    await advanceSeconds(30);
    expect((await readLatest(session)).statusCode).toBe(410);
    expect(listSecrets()).toEqual([]);
  });

  it('deletes the token once the session has expired', async () => {
    setNetwork('offline');
    skipSeconds(3600);
    await advanceSeconds(1);
    expect(listSecrets()).toEqual([]);
  });
});
