import { startTestApp } from '@tarnway/dev/testing/test-app';
import { expect, it } from 'vitest';

const CAMERA = { center: { lat: 60.1, lon: 7.4 }, zoom: 13.5 };
const LATER_CAMERA = { ...CAMERA, zoom: 15 };

const readCameraAfterRestart = async (app) => (await app.restartProcess()).runtime.mapViewport.store.getState().camera;

async function startWithSavedCamera() {
  const app = await startTestApp();
  app.runtime.mapViewport.setCamera(CAMERA);
  await app.standIns.clock.advanceSeconds(1);
  return app;
}

it('restores the camera after a restart', async () => {
  expect(await readCameraAfterRestart(await startWithSavedCamera())).toEqual(CAMERA);
});

it('does not write each move of the camera', async () => {
  const app = await startWithSavedCamera();

  app.runtime.mapViewport.setCamera(LATER_CAMERA);
  await app.standIns.clock.advanceSeconds(5);

  expect(await readCameraAfterRestart(app)).toEqual(CAMERA);
});

it('writes the camera when the app leaves the foreground', async () => {
  const app = await startWithSavedCamera();

  app.runtime.mapViewport.setCamera(LATER_CAMERA);
  app.standIns.appLifecycle.store.setState({ isForeground: false });
  await app.runtime.database.runQuery(async () => {});

  expect(await readCameraAfterRestart(app)).toEqual(LATER_CAMERA);
});

it('deletes the stored camera on a wipe', async () => {
  const app = await startWithSavedCamera();

  await app.runtime.mapViewport.wipeData();
  await app.standIns.clock.advanceSeconds(20);

  expect(await readCameraAfterRestart(app)).not.toEqual(CAMERA);
});

it('leaves follow mode to show a position', async () => {
  const { mapViewport } = (await startTestApp()).runtime;

  mapViewport.showPosition({ lat: 46, lon: 8 });

  expect(mapViewport.store.getState()).toMatchObject({ isFollowing: false, framedBounds: [8, 46, 8, 46] });
});
