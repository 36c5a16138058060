import { readTrackFile } from '@tarnway/core/formats/read-track-file';
import { beforeEach, describe, expect, it } from 'vitest';
import { generateTrackPoints } from '../../../dev/testing/generate-track';
import { countRows, storeActivity } from '../../../dev/testing/stored-activities';
import { startTestApp } from '../../../dev/testing/test-app';

const ROUTE = {
  name: 'A & B <1>',
  source: 'import',
  geometry: [
    [8, 46, 1000],
    [8, 46.01, 1100],
    [8, 46.02, 1300],
    [8.1, 46.02, 1300],
    [8.1, 46.03, 1250],
  ],
  segmentStartIndexes: [0, 3],
};
const WAYPOINT = { name: 'Spring', kind: 'water', note: '', lat: 46.01, lon: 8 };

let app;
let routes;
let routeId;

beforeEach(async () => {
  app = await startTestApp();
  routes = app.runtime.routes;
  routeId = await routes.createRoute(ROUTE, [WAYPOINT]);
});

describe('routes controller', () => {
  it('keeps a route through a restart', async () => {
    app = await app.restartProcess();
    expect(await app.runtime.routes.readRoute(routeId)).toMatchObject(ROUTE);
  });

  it('lists the newest route first, with its own waypoint count', async () => {
    await routes.createRoute({ ...ROUTE, name: 'Newer' });
    expect(await routes.listRoutes()).toMatchObject([
      { name: 'Newer', waypointCount: 0 },
      { id: routeId, waypointCount: 1 },
    ]);
  });

  it.each([2499, 2500, 5001])('reads back a geometry of %i coordinates', async (coordinateCount) => {
    const geometry = Array.from({ length: coordinateCount }, (_, index) => [8, 46 + index / 1e5]);
    const id = await routes.createRoute({ ...ROUTE, geometry });
    expect((await routes.readRoute(id)).geometry).toEqual(geometry);
  });

  it('renames a route', async () => {
    await routes.renameRoute(routeId, 'Ridge');
    expect((await routes.readRouteOverview(routeId)).name).toBe('Ridge');
  });

  it('reverses the line and keeps its gap', async () => {
    await routes.reverseRoute(routeId);
    expect(await routes.readRoute(routeId)).toMatchObject({
      geometry: [...ROUTE.geometry].reverse(),
      segmentStartIndexes: [0, 2],
    });
  });

  it('swaps ascent and descent in a reversal', async () => {
    await routes.reverseRoute(routeId);
    expect((await routes.readRouteOverview(routeId)).elevation).toMatchObject({ ascentM: 50, descentM: 300 });
  });

  it('restores the route after two concurrent reversals', async () => {
    const expectedOverview = await routes.readRouteOverview(routeId);
    await Promise.all([routes.reverseRoute(routeId), routes.reverseRoute(routeId)]);
    expect(await routes.readRouteOverview(routeId)).toEqual(expectedOverview);
    expect(await routes.readRoute(routeId)).toMatchObject(ROUTE);
  });

  it('shares a GPX file with the line and the waypoints', async () => {
    await routes.exportRoute(routeId);
    const [{ name, bytes }] = app.fileStorage.sharedFiles;
    expect(name).toBe('A & B 1.gpx');
    expect(await readTrackFile(bytes)).toMatchObject({
      lines: [{ name: ROUTE.name, points: { length: 5 } }],
      waypoints: [WAYPOINT],
    });
  });

  it('deletes the waypoints of a route with it, and keeps standalone ones', async () => {
    const standaloneId = await app.runtime.waypoints.createWaypoint({ ...WAYPOINT, routeId: null });
    await routes.deleteRoute(routeId);
    expect(await app.runtime.waypoints.listWaypoints()).toMatchObject([{ id: standaloneId }]);
  });

  it('restores a deleted route with its waypoints on Undo', async () => {
    await routes.deleteRoute(routeId);
    await app.runtime.toasts.runToastAction();
    expect(await routes.listRoutes()).toMatchObject([{ id: routeId, waypointCount: 1 }]);
  });

  it('keeps Undo working after a repeated deletion', async () => {
    await Promise.all([routes.deleteRoute(routeId), routes.deleteRoute(routeId)]);
    await app.runtime.toasts.runToastAction();
    expect(await routes.listRoutes()).toHaveLength(1);
  });

  it.each([
    ['when Undo expires', () => app.runtime.toasts.expireToast()],
    ['at the next start', async () => (app = await app.restartProcess())],
  ])('purges a deleted route %s', async (_description, endUndoPeriod) => {
    await routes.deleteRoute(routeId);
    await endUndoPeriod();
    const tableNames = ['routes', 'route_chunks', 'waypoints'];
    expect(await Promise.all(tableNames.map((tableName) => countRows(app.runtime, tableName)))).toEqual([0, 0, 0]);
  });

  it('does not stage a route whose id exists', async () => {
    expect(await routes.stageRoute({ ...ROUTE, id: routeId, name: 'Other', createdAtMs: 0 })).toBe(false);
    expect(await routes.readRoute(routeId)).toMatchObject(ROUTE);
  });
});

describe('createRouteFromActivity', () => {
  function importActivity(pointCount) {
    const points = generateTrackPoints(pointCount).map((point, index) => ({
      ...point,
      segmentIndex: index < 60 ? 0 : 1,
    }));
    return storeActivity(app.runtime, { name: 'Morning hike', type: 'hike', points });
  }

  it('keeps the name and the pauses of the activity', async () => {
    const route = await routes.readRoute(await routes.createRouteFromActivity(await importActivity(100)));
    expect(route).toMatchObject({ name: 'Morning hike', source: 'activity', segmentStartIndexes: [0, 60] });
  });

  it('returns the existing route for the same activity', async () => {
    const activityId = await importActivity(100);
    expect(await routes.createRouteFromActivity(activityId)).toBe(await routes.createRouteFromActivity(activityId));
  });

  it('refuses an activity with a single point', async () => {
    await expect(routes.createRouteFromActivity(await importActivity(1))).rejects.toThrow('no track to follow');
  });
});
