import { buildRouteLine } from '@tarnway/core/route/route-line';
import { ROUTE_SOURCES, WAYPOINT_KINDS } from '@tarnway/core/route/types';
import { ACTIVITY_TYPES } from '@tarnway/core/track/types';
import { exportArchive, readUserData, restoreArchive } from '@tarnway/dev/testing/backup';
import { createPoint, createSample } from '@tarnway/dev/testing/track-records';
import { startTestApp } from '@tarnway/dev/testing/test-app';
import { TEST_START_TIME_MS } from '@tarnway/dev/testing/test-time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTrackRepository } from '../../database/track-repository';
import { createUploadRepository } from '../../database/upload-repository';

const createNumberArbitrary = (min, max) => fc.nat(1e9).map((step) => min + ((max - min) * step) / 1e9);
const createOptionArbitrary = (min, max) => fc.option(createNumberArbitrary(min, max));

const name = fc.oneof(
  fc.constantFrom('Walk', 'walk', '../A & B <1>', 'a\n"b"'),
  fc.string({ unit: 'grapheme' }).map((text) => `N${text}`),
);
const lat = createNumberArbitrary(-16.6, -16.5);
const lon = fc.oneof(createNumberArbitrary(179.9, 180), createNumberArbitrary(-180, -179.9));
const ele = createOptionArbitrary(-400, 8000);
const sensors = {
  hr: createOptionArbitrary(30, 220),
  cadence: createOptionArbitrary(0, 200),
  powerW: createOptionArbitrary(0, 2000),
  speedSensor: createOptionArbitrary(0, 30),
};
const point = fc.record({
  ...sensors,
  lat,
  lon,
  ele,
  rawLat: lat,
  rawLon: lon,
  rawEle: ele,
  accuracyM: createOptionArbitrary(0, 50),
  rawSpeedMps: createOptionArbitrary(0, 30),
});
const step = fc.record({
  intervalS: createNumberArbitrary(0, 60),
  isNewSegment: fc.boolean(),
  point: fc.option(point),
  sample: fc.option(fc.record(sensors)),
});
const upload = fc.record({
  site: fc.constantFrom('strava', 'sicami'),
  state: fc.constantFrom('done', 'failed'),
  remoteId: fc.option(name),
  error: fc.option(name),
});
const activity = fc.record({
  name,
  type: fc.constantFrom(...ACTIVITY_TYPES),
  steps: fc.array(step),
  uploads: fc.array(upload, { maxLength: 2 }),
  isTrimmed: fc.boolean(),
});
const waypoints = fc.array(fc.record({ name, note: name, kind: fc.constantFrom(...WAYPOINT_KINDS), lat, lon }), {
  maxLength: 3,
});
const coordinate = fc.oneof(fc.tuple(lon, lat), fc.tuple(lon, lat, createNumberArbitrary(0, 3000)));
const segments = fc.array(fc.array(coordinate, { minLength: 2 }), { minLength: 1, maxLength: 3 });
const route = fc.record({
  name,
  source: fc.constantFrom(...ROUTE_SOURCES),
  segments,
  waypoints,
  isReversed: fc.boolean(),
});
const settings = fc.record({
  units: fc.constantFrom('metric', 'imperial'),
  offRouteM: fc.integer({ min: 20, max: 500 }),
});
const userData = fc.record({
  activities: fc.array(activity, { maxLength: 4 }),
  routes: fc.array(route, { maxLength: 3 }),
  waypoints,
  settings,
});

async function storeActivity({ database, services, activities }, { steps, uploads, isTrimmed, ...label }) {
  const repository = createTrackRepository(database);
  const id = services.generateId();
  let row = await repository.createActivity({ id, state: 'recording', startedAtMs: TEST_START_TIME_MS });
  let timeS = 0;
  let segmentIndex = 0;
  for (const { intervalS, isNewSegment, point, sample } of steps) {
    timeS += intervalS;
    segmentIndex += Number(isNewSegment);
    row = await repository.appendToTrack(row, {
      points: point ? [createPoint(timeS, 0, { ...point, segmentIndex })] : [],
      samples: sample ? [createSample(timeS, { ...sample, segmentIndex })] : [],
    });
  }
  const tail = isTrimmed ? [1, 2, 3].map((offsetS) => createSample(timeS + offsetS, { segmentIndex })) : [];
  await repository.appendToTrack(row, { samples: tail });
  await activities.finishRecording(id, label);
  if (isTrimmed) await activities.trimActivity(id, { startS: 0.5, endS: Infinity });
  for (const record of uploads) await createUploadRepository(database).upsertRecord({ ...record, activityId: id });
}

async function storeUserData(runtime, data) {
  for (const fields of data.activities) await storeActivity(runtime, fields);
  for (const { name, source, segments, waypoints, isReversed } of data.routes) {
    const routeId = await runtime.routes.createRoute({ name, source, ...buildRouteLine(segments) }, waypoints);
    if (isReversed) await runtime.routes.reverseRoute(routeId);
  }
  for (const fields of data.waypoints) await runtime.waypoints.createWaypoint({ ...fields, routeId: null });
  await runtime.settings.updateSettings(data.settings);
}

it('returns identical data after export, wipe and restore', { timeout: 120_000 }, async () => {
  const property = fc.asyncProperty(userData, async (data) => {
    const app = await startTestApp();
    const initialData = await readUserData(app.runtime);
    await storeUserData(app.runtime, data);
    const expectedData = await readUserData(app.runtime);
    const archive = await exportArchive(app);
    await app.runtime.userData.wipeData();
    expect(await readUserData(app.runtime)).toEqual(initialData);
    await restoreArchive(app, archive);
    expect(await readUserData(app.runtime)).toEqual(expectedData);
  });
  await fc.assert(property, { seed: 1, numRuns: 40, endOnFailure: true });
});
