import { computeDestination } from '@tarnway/core/geo/sphere';
import { describe, expect, it } from 'vitest';
import { SIMULATED_SENSORS } from '../../../dev/stand-ins/simulated-sensors';
import { startTestApp } from '../../../dev/testing/test-app';
import { createLiveSourceStore } from '../../features/live-values/live-source-store';
import { createFormatter, MISSING_VALUE } from '../../i18n/formatter';
import { filterLiveValueIds, LIVE_VALUE_GROUPS, readLiveValue } from './definitions';

const ALL_IDS = LIVE_VALUE_GROUPS.flatMap(({ ids }) => ids);
const ROUTE_GEOMETRY = [
  [8, 46],
  [8, 46.01],
];

/** Due north along the route at 2 m/s, at a gradient of 10%. */
function createClimbFix(timeS) {
  const position = computeDestination({ lat: 46, lon: 8 }, 0, 2 * timeS);
  return { ...position, timeMs: timeS * 1000, ele: 1000 + 0.2 * timeS, accuracyM: 4, speedMps: 2, courseDeg: 0 };
}

async function startApp() {
  const { runtime, standIns } = await startTestApp();
  runtime.location.subscribeToFixes('foreground');

  function readValue(id, inputs = {}) {
    const sources = createLiveSourceStore(runtime).getState();
    return readLiveValue(id, {
      ...sources,
      formatter: createFormatter('metric'),
      compassHeadingDeg: null,
      recentPowerW: null,
      ...inputs,
    });
  }

  return { runtime, gps: standIns.locationProvider, advanceSeconds: standIns.clock.advanceSeconds, readValue };
}

async function recordClimb() {
  const app = await startApp();
  app.gps.replayFixes(Array.from({ length: 200 }, (_, timeS) => createClimbFix(timeS)));
  await app.runtime.recording.startRecording();
  await app.advanceSeconds(120);
  return app;
}

it('offers at least 20 values', () => {
  expect(ALL_IDS.length).toBeGreaterThanOrEqual(20);
});

it('defines every default dashboard tile', async () => {
  const { dashboardTiles } = (await startApp()).runtime.settings.store.getState();
  expect(filterLiveValueIds(dashboardTiles)).toEqual(dashboardTiles);
});

it('drops unknown and repeated ids', () => {
  expect(filterLiveValueIds(['hr', 'constructor', 'hr', 'pace'])).toEqual(['hr', 'pace']);
});

describe('a missing value', () => {
  it('is a dash with a reason, for every value that needs a source', async () => {
    const { readValue } = await startApp();
    for (const id of ALL_IDS.filter((id) => id !== 'timeOfDay')) {
      expect(readValue(id), id).toMatchObject({ value: MISSING_VALUE, detail: expect.stringMatching(/^[A-Z]/) });
    }
  });

  it('names denied location access', async () => {
    const { runtime, gps, readValue } = await startApp();
    await gps.changeSystemSettings({ permission: 'denied' });
    await runtime.location.refreshAccess();
    expect(readValue('speed').detail).toBe('Location is off');
  });

  it('distinguishes a sensor without readings from an unpaired one', async () => {
    const { runtime, readValue } = await startApp();
    await runtime.sensors.pairSensor(SIMULATED_SENSORS.strap);
    expect([readValue('hr').detail, readValue('power').detail]).toEqual(['No signal', 'No sensor']);
  });

  it('replaces the last speed and position once GPS is lost', async () => {
    const { gps, advanceSeconds, readValue } = await recordClimb();
    gps.store.setState({ signal: 'lost' });
    await advanceSeconds(30);
    for (const id of ['speed', 'elevation', 'coordinates', 'gradient']) {
      expect(readValue(id), id).toMatchObject({ value: MISSING_VALUE, detail: 'Waiting for GPS' });
    }
  });

  it('names the midnight sun', async () => {
    const { gps, advanceSeconds, readValue } = await startApp();
    gps.teleportTo({ lat: 78, lon: 15 });
    await advanceSeconds(2);
    expect(readValue('sunset').detail).toBe('The sun stays up today');
  });
});

describe('while climbing at 2 m/s', () => {
  it.each([
    ['duration', '2:00'],
    ['speed', '7.2 km/h'],
    ['pace', '8:20 /km'],
    ['distance', expect.stringMatching(/^2[34]\d m$/)],
    ['gradient', '10 %'],
    ['verticalSpeed', expect.stringMatching(/^7[0-3]\d m\/h$/)],
  ])('shows %s', async (id, expectedText) => {
    expect((await recordClimb()).readValue(id).text).toEqual(expectedText);
  });

  it('shows vertical speed in feet with imperial units', async () => {
    const { readValue } = await recordClimb();
    expect(readValue('verticalSpeed', { formatter: createFormatter('imperial') }).text).toMatch(/^2,[34]\d\d ft\/h$/);
  });

  it('prefers the direction of travel to the compass', async () => {
    expect((await recordClimb()).readValue('heading', { compassHeadingDeg: 90 }).text).toBe('0° N');
  });

  it('shows the distance to the next waypoint of a followed route', async () => {
    const { runtime, advanceSeconds, readValue } = await recordClimb();
    const route = { name: 'Climb', source: 'import', geometry: ROUTE_GEOMETRY, segmentStartIndexes: [0] };
    const routeId = await runtime.routes.createRoute(route, [
      { name: 'Spring', kind: 'water', note: '', lat: 46.005, lon: 8 },
    ]);
    await runtime.guidance.startGuidance(routeId);
    await advanceSeconds(5);
    expect(readValue('nextWaypoint')).toMatchObject({ text: expect.stringMatching(/^30\d m$/), detail: 'Spring' });
  });
});
