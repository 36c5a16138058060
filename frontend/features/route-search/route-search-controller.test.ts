import { beforeEach, expect, it, vi } from 'vitest';
import { MAIN_TRAIL } from '../../../dev/terrain/sample-trails';
import { startConnectedApp } from '../../../dev/testing/connected-test-app';
import { classifySearchError } from './route-search-controller';

let app, routeSearch, routes;

beforeEach(async () => {
  app = await startConnectedApp();
  ({ routeSearch, routes } = app.runtime);
});

it('sends reserved characters of a query as text', async () => {
  expect(await routeSearch.searchPlaces('#heron & tarn?')).toMatchObject([{ name: 'Heron Tarn' }]);
});

it('saves the full geometry', async () => {
  const route = await routes.readRoute(await routeSearch.saveRoute(MAIN_TRAIL.id));
  expect(route).toMatchObject({
    name: MAIN_TRAIL.name,
    source: 'search',
    geometry: { length: MAIN_TRAIL.geometry.length },
  });
});

it('saves a result once, with its waypoints', async () => {
  await routeSearch.saveRoute(MAIN_TRAIL.id);
  await routeSearch.saveRoute(MAIN_TRAIL.id);
  expect(await routes.listRoutes()).toMatchObject([{ waypointCount: MAIN_TRAIL.waypoints.length }]);
});

it('no longer marks a result as saved after its route is deleted', async () => {
  await routes.deleteRoute(await routeSearch.saveRoute(MAIN_TRAIL.id));
  expect(await routeSearch.readSavedRouteIds()).toEqual(new Map());
});

it('says "Needs connection" for a save while offline', async () => {
  app.standIns.connectivityMonitor.store.setState({ mode: 'offline' });
  await expect(routeSearch.saveRoute(MAIN_TRAIL.id)).rejects.toThrow('Needs connection');
});

it('says that a route has left the catalog', async () => {
  await expect(routeSearch.saveRoute('removed')).rejects.toThrow('no longer listed');
});

it('needs a connection after a timeout of 8 s', async () => {
  app.standIns.connectivityMonitor.store.setState({ mode: 'hanging' });
  const handleError = vi.fn(classifySearchError);
  const problem = routeSearch.searchPlaces('heron').catch(handleError);
  await app.standIns.clock.advanceSeconds(7);
  expect(handleError).not.toHaveBeenCalled();
  await app.standIns.clock.advanceSeconds(1);
  expect(await problem).toBe('needsConnection');
});

it.each([
  [502, 'needsConnection'],
  [503, 'needsConnection'],
  [500, 'serverProblem'],
  [429, 'serverProblem'],
])('classifies status %i as %s', async (status, expectedProblem) => {
  app.stubResponses.push(new Response(null, { status }));
  expect(await routeSearch.searchPlaces('heron').catch(classifySearchError)).toBe(expectedProblem);
});
