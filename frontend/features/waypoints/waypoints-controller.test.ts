import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApp } from '../../../dev/testing/test-app';

const WAYPOINT = { name: "Hut'); --", kind: 'poi', note: 'Key under the stone', lat: 46.5, lon: 8.3, routeId: null };

let runtime;
let id;

beforeEach(async () => {
  ({ runtime } = await startTestApp());
  id = await runtime.waypoints.createWaypoint(WAYPOINT);
});

describe('waypoints controller', () => {
  it('reads back a waypoint', async () => {
    expect(await runtime.waypoints.readWaypoint(id)).toEqual({ ...WAYPOINT, id });
  });

  it('moves a waypoint to a route', async () => {
    const routeId = await runtime.routes.createRoute({
      name: 'Route',
      source: 'import',
      geometry: [
        [8, 46],
        [8, 47],
      ],
      segmentStartIndexes: [0],
    });
    await runtime.waypoints.updateWaypoint({ ...WAYPOINT, id, routeId });
    expect(await runtime.waypoints.listRouteWaypoints(routeId)).toMatchObject([{ id }]);
  });

  it('deletes a waypoint', async () => {
    await runtime.waypoints.deleteWaypoint(id);
    expect(await runtime.waypoints.listWaypoints()).toEqual([]);
  });

  it('restores a deleted waypoint on Undo', async () => {
    await runtime.waypoints.deleteWaypoint(id);
    await runtime.toasts.runToastAction();
    expect(await runtime.waypoints.listWaypoints()).toEqual([{ ...WAYPOINT, id }]);
  });
});
