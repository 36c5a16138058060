import { expect, it, vi } from 'vitest';
import { exportArchive, listStoredData, readUserData, restoreArchive, startFilledApp } from '../testing/backup';
import { startConnectedApp } from '../testing/connected-test-app';
import { toPosition } from '../testing/route-fixtures';
import { startTestApp } from '../testing/test-app';
import { USER_ACTIONS } from './random-sequences/actions';

it('restores nothing if the settings cannot be stored', async () => {
  const app = await startTestApp();
  await app.runtime.database.runQuery(({ executeSql }) => executeSql('DROP TABLE stored_values'));
  await expect(restoreArchive(app, await exportArchive(await startFilledApp()))).rejects.toThrow('stored_values');
  expect(await listStoredData(app)).toEqual([]);
});

it.each(['deleteActivity', 'deleteRoute'])('can undo a %s during a restore that is then canceled', async (name) => {
  const app = await startFilledApp();
  const { userData, toasts } = app.runtime;
  const expectedData = await readUserData(app.runtime);
  const archive = await exportArchive(app);
  vi.spyOn(app.standIns.clock, 'yieldToEventLoop').mockImplementationOnce(() => USER_ACTIONS[name](app));
  userData.store.subscribe(({ percent, isCanceling }) => percent === 100 && !isCanceling && userData.cancelOperation());
  expect(await restoreArchive(app, archive)).toBeNull();
  await toasts.runToastAction();
  expect(await readUserData(app.runtime)).toEqual(expectedData);
});

it('creates one route for a double tap on Use as route', async () => {
  const { routes, activities } = (await startFilledApp()).runtime;
  const [{ id }] = await activities.listActivities();
  const routeIds = await Promise.all([routes.createRouteFromActivity(id), routes.createRouteFromActivity(id)]);
  expect(routeIds[1]).toBe(routeIds[0]);
});

it('leaves no file of a route export that a wipe interrupts', async () => {
  const { runtime, standIns, fileStorage } = await startFilledApp();
  const [{ id }] = await runtime.routes.listRoutes();
  // The first call is part of reading the route, and the second one follows the first chunk of the file.
  vi.spyOn(standIns.clock, 'yieldToEventLoop')
    .mockResolvedValueOnce()
    .mockImplementationOnce(runtime.userData.wipeData);
  await expect(runtime.routes.exportRoute(id)).rejects.toThrow();
  expect(fileStorage.listAllPaths()).toEqual([]);
});

it('shares no file in which two exports are mixed', async () => {
  const { runtime, fileStorage } = await startFilledApp();
  const [{ id }] = await runtime.activities.listActivities();
  await Promise.allSettled([runtime.activities.exportActivity(id), runtime.activities.exportActivity(id)]);
  await runtime.activities.exportActivity(id);
  expect(new Set(fileStorage.sharedFiles.map(({ bytes }) => String(bytes))).size).toBe(1);
});

it('leaves no search result that was being saved when the wipe started', async () => {
  const { routeSearch, routes, userData } = (await startConnectedApp()).runtime;
  const [{ id }] = await routeSearch.searchRoutes(toPosition([0, 0]), null);
  await Promise.all([routeSearch.saveRoute(id), userData.wipeData()]);
  expect(await routes.listRoutes()).toEqual([]);
});
