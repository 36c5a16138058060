import { describe, expect, it } from 'vitest';
import { restartGuidanceTestApp, startGuidanceTestApp } from '../../../dev/testing/guidance-test-app';
import { toPosition } from '../../../dev/testing/route-fixtures';

function getRemainingM(app) {
  return app.getState().progress?.remainingM;
}

function getLocationRequest(app) {
  return app.standIns.locationProvider.systemStore.getState().request;
}

async function startAt500M(fixture?) {
  const app = await startGuidanceTestApp(fixture);
  await app.reportFixes([0, 500]);
  return app;
}

async function recordNorthward(app, distanceM) {
  await app.runtime.recording.startRecording();
  for (let northM = 0; northM <= distanceM; northM += 2) await app.reportFixes([0, northM], 1, { speedMps: 2 });
}

describe('progress', () => {
  it('measures the next waypoint along the route', async () => {
    const app = await startAt500M({
      points: [
        [0, 0],
        [0, 1000],
        [1000, 1000],
      ],
      waypoints: { Hut: [400, 1000] },
    });
    expect(app.getState().progress.nextWaypoint).toMatchObject({
      waypoint: { name: 'Hut' },
      distanceM: expect.closeTo(900, 0),
    });
  });

  it('sums the climbs ahead', async () => {
    const app = await startAt500M({
      points: [
        [0, 0, 100],
        [0, 1000, 300],
        [0, 1500, 250],
        [0, 2000, 320],
      ],
    });
    expect(app.getState().progress.remainingAscentM).toBeCloseTo(170, 0);
  });

  it('reports the ascent as unknown without elevation', async () => {
    expect((await startAt500M()).getState().progress.remainingAscentM).toBeNull();
  });

  it('is kept when the same route is started again', async () => {
    const app = await startAt500M();
    await app.guidance.startGuidance(app.routeId);
    expect(getRemainingM(app)).toBeCloseTo(1500, 0);
  });
});

describe('lifecycle', () => {
  it('does not start without the location permission', async () => {
    const app = await startGuidanceTestApp();
    await app.guidance.stopGuidance();
    app.standIns.locationProvider.changeSystemSettings({ permission: 'denied' });
    const isStarted = app.guidance.startGuidance(app.routeId);
    await expect.poll(() => app.runtime.location.store.getState().isPromptVisible).toBe(true);
    app.runtime.location.answerPrompt(false);
    expect([await isStarted, app.getState().status]).toEqual([false, 'idle']);
  });

  it.each(['pauseGuidance', 'stopGuidance', 'wipeData'])('turns GPS and alerts off on %s', async (command) => {
    const app = await startAt500M();
    await app.guidance[command]();
    await app.reportFixes([300, 500], 3);
    expect(getLocationRequest(app)).toBeNull();
    expect(app.listAlertTypes()).toEqual([]);
  });

  it('keeps the return leg through a pause and a restart', async () => {
    const app = await startAt500M({
      points: [
        [0, 0],
        [0, 1000],
        [0, 0],
      ],
    });
    for (const northM of [800, 1000, 800, 600]) await app.reportFixes([0, northM]);
    await app.guidance.pauseGuidance();
    const restartedApp = await restartGuidanceTestApp(app);
    expect(restartedApp.getState().status).toBe('paused');
    await restartedApp.guidance.resumeGuidance();
    await restartedApp.reportFixes([0, 600]);
    expect(getRemainingM(restartedApp)).toBeCloseTo(600, 0);
  });

  it('stays stopped after a restart', async () => {
    const app = await startAt500M();
    await app.guidance.stopGuidance();
    expect((await restartGuidanceTestApp(app)).getState().status).toBe('idle');
  });

  it('leaves a recording running when it stops', async () => {
    const app = await startGuidanceTestApp();
    await app.runtime.recording.startRecording();
    await app.guidance.stopGuidance();
    app.standIns.locationProvider.store.setState({ signal: 'good' });
    app.standIns.locationProvider.walkBearing(0, 2);
    await app.standIns.clock.advanceSeconds(30);
    expect(app.runtime.recording.store.getState().statistics.pointCount).toBeGreaterThan(25);
  });
});

describe('walking backward', () => {
  async function startBackward() {
    const app = await startGuidanceTestApp();
    for (let northM = 2000; northM >= 1800; northM -= 20) await app.reportFixes([0, northM]);
    expect(app.getState().isReverseOffered).toBe(true);
    return app;
  }

  it('follows the reversed route, also after a restart', async () => {
    const app = await startBackward();
    await app.guidance.reverseGuidance();
    const restartedApp = await restartGuidanceTestApp(app);
    await restartedApp.reportFixes([0, 1780]);
    expect(getRemainingM(restartedApp)).toBeCloseTo(1780, 0);
  });

  it('does not offer again once declined', async () => {
    const app = await startBackward();
    await app.guidance.declineReverse();
    await app.reportFixes([0, 1700]);
    expect(app.getState().isReverseOffered).toBe(false);
  });
});

describe('changes to the followed route', () => {
  it('ends when the route is deleted, and keeps its Undo available', async () => {
    const app = await startAt500M();
    await app.runtime.routes.deleteRoute(app.routeId);
    expect(app.getState().status).toBe('idle');
    expect(app.runtime.toasts.store.getState().toast.action.label).toBe('Undo');
  });

  it('mirrors the progress when the route is reversed', async () => {
    const app = await startAt500M();
    await app.runtime.routes.reverseRoute(app.routeId);
    expect(getRemainingM(app)).toBeCloseTo(500, 0);
  });

  it('keeps its direction when the route is reversed to match it', async () => {
    const app = await startAt500M();
    await app.guidance.reverseGuidance();
    await app.runtime.routes.reverseRoute(app.routeId);
    const restartedApp = await restartGuidanceTestApp(app);
    await restartedApp.reportFixes([0, 480]);
    expect(getRemainingM(restartedApp)).toBeCloseTo(480, 0);
  });

  it('shows the new name', async () => {
    const app = await startAt500M();
    await app.runtime.routes.renameRoute(app.routeId, 'High ridge');
    expect(app.getState().routeName).toBe('High ridge');
  });

  it('alerts for a waypoint that is added', async () => {
    const app = await startAt500M();
    await app.runtime.waypoints.createWaypoint({
      routeId: app.routeId,
      name: 'Ford',
      kind: 'poi',
      note: '',
      ...toPosition([0, 900]),
    });
    await expect.poll(() => app.getState().progress.nextWaypoint?.waypoint.name).toBe('Ford');
    await app.reportFixes([0, 850]);
    expect(app.listAlertTypes()).toEqual(['waypoint']);
  });
});

describe('today’s destination', () => {
  async function startTowardHut() {
    const app = await startAt500M({
      points: [
        [0, 0, 0],
        [0, 10_000, 1000],
      ],
      waypoints: { Hut: [0, 3500] },
    });
    await app.guidance.setDestination(app.guidance.listDestinations()[0].pass);
    return app;
  }

  it('is what distance, ascent and time refer to', async () => {
    expect((await startTowardHut()).getState().progress).toMatchObject({
      remainingM: expect.closeTo(3000, 0),
      remainingAscentM: expect.closeTo(300, 0),
      remainingTimeS: expect.closeTo(4200, 0),
      missedSunsetMs: null,
    });
  });

  it('warns once when arrival slips past sunset', async () => {
    const app = await startTowardHut();
    await app.runtime.settings.updateSettings({ isSpeechEnabled: true });
    app.standIns.clock.store.setState({ nowMs: Date.UTC(2027, 5, 12, 18, 30) });
    await app.reportFixes([0, 500], 3);
    expect(new Date(app.getState().progress.missedSunsetMs).toISOString()).toMatch(/^2027-06-12T19:[12]/);
    const { spokenTexts } = app.standIns.alertPlayer.store.getState();
    expect(spokenTexts.filter((text) => text.includes('sunset'))).toEqual(['You’ll reach Hut after sunset']);
  });

  it('is cleared by a pause on arrival', async () => {
    const app = await startTowardHut();
    await app.reportFixes([0, 3490]);
    expect(app.getState().arrival).toBe('destination');
    await app.guidance.pauseGuidance();
    expect(getRemainingM(app)).toBeCloseTo(6510, 0);
  });

  it('is cleared when the user walks on past it', async () => {
    const app = await startTowardHut();
    await app.reportFixes([0, 3800]);
    expect(getRemainingM(app)).toBeCloseTo(6200, 0);
  });

  it('is cleared when its waypoint is deleted', async () => {
    const app = await startTowardHut();
    await app.runtime.waypoints.deleteWaypoint(app.getState().destination.waypoint.id);
    await expect.poll(() => getRemainingM(app)).toBeCloseTo(9500, 0);
  });
});

describe('backtrack', () => {
  it('leads back to the start of the recording, also after a restart', async () => {
    const app = await startGuidanceTestApp();
    await recordNorthward(app, 400);
    await app.guidance.startBacktrack();
    expect(Math.abs(getRemainingM(app) - 400)).toBeLessThan(15);
    const restartedApp = await restartGuidanceTestApp(app);
    for (const northM of [300, 200, 100, 5]) await restartedApp.reportFixes([0, northM]);
    expect(restartedApp.getState()).toMatchObject({ routeId: null, arrival: 'routeEnd' });
  });

  it('refuses a track that has not left its start', async () => {
    const app = await startGuidanceTestApp();
    await recordNorthward(app, 10);
    await expect(app.guidance.startBacktrack()).rejects.toThrow('no track to follow back');
  });
});
