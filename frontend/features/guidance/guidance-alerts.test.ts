import { afterEach, describe, expect, it, vi } from 'vitest';
import { restartGuidanceTestApp, startGuidanceTestApp } from '../../../dev/testing/guidance-test-app';

const ON_ROUTE = [0, 500];
const OFF_ROUTE = [80, 500];

/** Follows with the screen off and JS timers frozen, as on Android. */
async function startInBackground(fixture?) {
  const app = await startGuidanceTestApp(fixture);
  app.standIns.appLifecycle.store.setState({ isForeground: false });
  vi.useFakeTimers();
  return app;
}

async function startOnRoute(fixture?) {
  const app = await startInBackground(fixture);
  await app.reportFixes(ON_ROUTE);
  return app;
}

afterEach(() => void vi.useRealTimers());

describe('off-route alert', () => {
  it('sounds at the second fix 80 m off the route, and clears when back (acceptance check 4)', async () => {
    const app = await startOnRoute();
    await app.reportFixes(OFF_ROUTE);
    expect(app.listAlertTypes()).toEqual([]);
    await app.reportFixes(OFF_ROUTE);
    expect(app.listAlertTypes()).toEqual(['offRoute']);
    await app.reportFixes([49, 500]);
    expect(app.listAlertTypes()).toEqual(['offRoute', 'onRoute']);
    expect(app.getState()).toMatchObject({ isOffRoute: false, target: null });
  });

  it('needs the two fixes to be consecutive', async () => {
    const app = await startOnRoute();
    for (const point of [OFF_ROUTE, ON_ROUTE, OFF_ROUTE, ON_ROUTE]) await app.reportFixes(point);
    expect(app.listAlertTypes()).toEqual([]);
  });

  it('repeats after 60 s, not sooner', async () => {
    const app = await startOnRoute();
    await app.reportFixes(OFF_ROUTE, 61);
    expect(app.listAlertTypes()).toEqual(['offRoute']);
    await app.reportFixes(OFF_ROUTE);
    expect(app.listAlertTypes()).toEqual(['offRoute', 'offRoute']);
  });

  it('uses a threshold that changes during guidance', async () => {
    const app = await startOnRoute();
    await app.runtime.settings.updateSettings({ offRouteM: 100 });
    await app.reportFixes(OFF_ROUTE, 5);
    expect(app.listAlertTypes()).toEqual([]);
  });

  it('sounds only once before the route is first joined', async () => {
    const app = await startInBackground();
    await app.reportFixes([5000, 0], 200);
    expect(app.listAlertTypes()).toEqual(['offRoute']);
  });

  it('stays muted until the user is back on the route', async () => {
    const app = await startOnRoute();
    await app.reportFixes(OFF_ROUTE, 2);
    await app.guidance.setOffRouteMuted(true);
    await app.reportFixes(OFF_ROUTE, 130);
    await app.reportFixes(ON_ROUTE);
    await app.reportFixes(OFF_ROUTE, 2);
    expect(app.listAlertTypes()).toEqual(['offRoute', 'onRoute', 'offRoute']);
  });

  it('keeps repeating after the clock moves back', async () => {
    const app = await startOnRoute();
    await app.reportFixes(OFF_ROUTE, 2);
    app.standIns.clock.store.setState(({ nowMs }) => ({ nowMs: nowMs - 3_600_000 }));
    await app.reportFixes(OFF_ROUTE, 60);
    expect(app.listAlertTypes()).toEqual(['offRoute', 'offRoute']);
  });

  it('shows the distance and direction in a notification', async () => {
    const app = await startOnRoute();
    await app.reportFixes(OFF_ROUTE, 2);
    expect(app.standIns.notifier.store.getState().shown).toMatchObject([
      { title: '80 m off route', body: 'Head west to rejoin' },
    ]);
  });
});

describe('waypoint alert', () => {
  const waypoints = { Water: [0, 1000] };

  it('fires once, within the radius (acceptance check 5)', async () => {
    const app = await startOnRoute({ waypoints });
    await app.reportFixes([0, 899]);
    expect(app.listAlertTypes()).toEqual([]);
    for (const northM of [901, 1000, 1300, 1000]) await app.reportFixes([0, northM]);
    expect(app.listAlertTypes()).toEqual(['waypoint']);
  });

  it('does not fire again after a restart', async () => {
    const app = await startGuidanceTestApp({ waypoints: { ...waypoints, Hut: [0, 1500] } });
    await app.reportFixes([0, 950]);
    const restartedApp = await restartGuidanceTestApp(app);
    await restartedApp.reportFixes([0, 960]);
    expect(restartedApp.listAlertTypes()).toEqual([]);
    await restartedApp.reportFixes([0, 1450]);
    expect(restartedApp.listAlertTypes()).toEqual(['waypoint']);
  });
});

it('triggers nothing for a fix with accuracyM above 50', async () => {
  const app = await startOnRoute({ waypoints: { Water: [200, 1000] } });
  await app.reportFixes([200, 1000], 5, { accuracyM: 51 });
  expect(app.listAlertTypes()).toEqual([]);
});

it('starts and alerts on a full disk', async () => {
  const app = await startGuidanceTestApp({ waypoints: { Water: [0, 1000] } });
  await app.guidance.stopGuidance();
  app.standIns.disk.store.setState({ mode: 'full' });
  await app.guidance.startGuidance(app.routeId);
  await app.reportFixes([0, 950], 2);
  await app.reportFixes([200, 950], 62);
  expect(app.listAlertTypes()).toEqual(['waypoint', 'offRoute', 'offRoute']);
});

describe('speech', () => {
  async function listSpokenTexts(point, fields, units = 'metric') {
    const app = await startOnRoute({ waypoints: { Water: [0, 1000] } });
    await app.runtime.settings.updateSettings({ isSpeechEnabled: true, units });
    await app.reportFixes(point, 2, fields);
    return app.standIns.alertPlayer.store.getState().spokenTexts;
  }

  it.each([
    [0, 'to your left'],
    [180, 'to your right'],
    [270, 'ahead of you'],
    [90, 'behind you'],
    [null, 'to the west'],
  ])('with course %s, says that the route is %s', async (courseDeg, direction) => {
    const spokenTexts = await listSpokenTexts(OFF_ROUTE, { courseDeg, speedMps: 1.2, accuracyM: 30 });
    expect(spokenTexts).toEqual([`Off route, 80 meters, the route is ${direction}`]);
  });

  it.each([
    ['metric', 'Water in 100 meters'],
    ['imperial', 'Water in 320 feet'],
  ])('announces a waypoint in %s units', async (units, expectedText) => {
    expect(await listSpokenTexts([0, 902], {}, units)).toEqual([expectedText]);
  });
});

describe('lost GPS', () => {
  it('warns once after 2 minutes without a usable fix', async () => {
    const app = await startOnRoute();
    await app.reportFixes(ON_ROUTE, 119, { accuracyM: 200 });
    expect(app.listAlertTypes()).toEqual([]);
    await app.reportFixes(ON_ROUTE, 300, { accuracyM: 200 });
    expect(app.listAlertTypes()).toEqual(['warning']);
  });

  it('warns if no usable fix arrives at all', async () => {
    const app = await startInBackground();
    await app.reportFixes(ON_ROUTE, 120, { accuracyM: 200 });
    expect(app.listAlertTypes()).toEqual(['warning']);
  });

  it('has the system notify the user if no code runs for 5 minutes', async () => {
    const app = await startOnRoute();
    await app.reportFixes(ON_ROUTE, 400);
    expect(app.standIns.notifier.store.getState().shown).toEqual([]);
    await app.standIns.clock.advanceSeconds(300);
    expect(app.standIns.notifier.store.getState().shown).toMatchObject([{ title: 'GPS signal lost' }]);
  });

  it.each(['pauseGuidance', 'stopGuidance'])('leaves no notification scheduled after %s', async (command) => {
    const app = await startOnRoute();
    await app.guidance[command]();
    expect(app.standIns.notifier.store.getState().scheduled).toEqual([]);
  });
});
