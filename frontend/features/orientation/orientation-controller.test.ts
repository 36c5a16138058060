import { expect, it, vi } from 'vitest';
import { startTestApp } from '../../../dev/testing/test-app';
import { selectAttitude, selectHeadingDeg } from './orientation-state';

const SEATTLE = { lat: 47.6, lon: -122.3 };
const BOSTON = { lat: 42.36, lon: -71.06 };

async function startSensing(app) {
  const { runtime, standIns, restartProcess } = app ?? (await startTestApp());
  const releaseSensors = runtime.orientation.acquireSensors();
  return {
    runtime,
    standIns,
    restartProcess,
    releaseSensors,
    getState: runtime.orientation.store.getState,
    setPose: standIns.motionProvider.store.setState,
    isRunning: () => standIns.motionProvider.usageStore.getState().isRunning,
  };
}

async function moveTo({ runtime, standIns, getState }, position) {
  const previousField = getState().geomagneticField;
  runtime.location.subscribeToFixes('foreground');
  standIns.locationProvider.teleportTo(position);
  await vi.waitFor(
    async () => {
      await standIns.clock.advanceSeconds(1);
      expect(getState().geomagneticField).not.toBe(previousField);
    },
    { timeout: 30_000 },
  );
}

it('leaves the sensors off at start-up', async () => {
  const { standIns } = await startTestApp();
  expect(standIns.motionProvider.usageStore.getState().isRunning).toBe(false);
});

it('stops the sensors when the last consumer releases them', async () => {
  const { runtime, releaseSensors, isRunning } = await startSensing();
  const releaseSecondConsumer = runtime.orientation.acquireSensors();
  releaseSensors();
  expect(isRunning()).toBe(true);
  releaseSecondConsumer();
  expect(isRunning()).toBe(false);
});

it('suspends the sensors while the app is in the background', async () => {
  const { standIns, isRunning } = await startSensing();
  standIns.appLifecycle.store.setState({ isForeground: false });
  expect(isRunning()).toBe(false);
  standIns.appLifecycle.store.setState({ isForeground: true });
  expect(isRunning()).toBe(true);
});

it('adds the declination of the current position to a true heading', async () => {
  const app = await startSensing();
  app.setPose({ headingDeg: 350 });
  await moveTo(app, SEATTLE);
  expect(selectHeadingDeg(app.getState(), 'magnetic')).toBeCloseTo(350);
  expect(selectHeadingDeg(app.getState(), 'true')).toBeCloseTo(5, 0);
});

it('updates the declination after a large change of position', async () => {
  const app = await startSensing();
  await moveTo(app, SEATTLE);
  await moveTo(app, BOSTON);
  expect(app.getState().geomagneticField.declinationDeg).toBeCloseTo(-14, 0);
});

it('asks for calibration only while the field is disturbed', async () => {
  const { setPose, getState } = await startSensing();
  setPose({ isMagnetNearby: true });
  expect(getState().needsCalibration).toBe(true);
  setPose({ isMagnetNearby: false });
  expect(getState().needsCalibration).toBe(false);
});

it('measures from the stored mount level after a restart', async () => {
  const app = await startSensing();
  app.setPose({ pitchDeg: 30 });
  await app.runtime.orientation.setMountLevel();
  const { setPose, getState } = await startSensing(await app.restartProcess());
  setPose({ pitchDeg: 37 });
  expect(selectAttitude(getState()).pitchDeg).toBeCloseTo(7);
});

it('deletes the mount level in a wipe', async () => {
  const { runtime, restartProcess } = await startSensing();
  await runtime.orientation.setMountLevel();
  await runtime.orientation.wipeData();
  expect((await restartProcess()).runtime.orientation.store.getState().mountLevel).toBeNull();
});

it('starts without motion if the capability check fails', async () => {
  const motionProvider = { readCapabilities: () => Promise.reject(new Error('sensor service unavailable')) };
  const { runtime } = await startTestApp({ services: { motionProvider } });
  expect(runtime.orientation.store.getState()).toMatchObject({ hasMotion: false, hasCompass: false });
});
