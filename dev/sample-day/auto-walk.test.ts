import { expect, it, vi } from 'vitest';
import { SAMPLE_TRAILS } from '../terrain/sample-trails';
import { startTestApp } from '../testing/test-app';
import { enableAutoWalk } from './auto-walk';

async function startAutoWalkApp() {
  const { runtime, standIns } = await startTestApp();
  enableAutoWalk(runtime, standIns);
  return { ...runtime, clock: standIns.clock, gps: standIns.locationProvider };
}

it('adds distance to a recording without any control', async () => {
  const { recording, clock } = await startAutoWalkApp();
  await recording.startRecording();
  await clock.advanceSeconds(60);
  expect(recording.store.getState().statistics.distanceM).toBeGreaterThan(60);
});

it('stands still while the clock is stopped', async () => {
  const { recording, clock, gps } = await startAutoWalkApp();
  clock.store.setState({ speedFactor: 0 });
  await recording.startRecording();
  expect(gps.store.getState().movement).toBe('still');
});

it('keeps a movement that was chosen before the recording', async () => {
  const { recording, gps } = await startAutoWalkApp();
  gps.walkBearing(90);
  await recording.startRecording();
  expect(gps.store.getState().movement).toBe('bearing');
});

it('walks a followed route from its start', async () => {
  const { guidance, routes, clock, gps } = await startAutoWalkApp();
  const { name, geometry } = SAMPLE_TRAILS[1];
  await guidance.startGuidance(
    await routes.createRoute({ name, geometry, segmentStartIndexes: [0], source: 'import' }),
  );
  await vi.waitUntil(() => gps.store.getState().movement === 'line');
  const initialDistanceM = guidance.store.getState().progress.distanceToEndM;
  await clock.advanceSeconds(80);
  expect(initialDistanceM - guidance.store.getState().progress.distanceToEndM).toBeCloseTo(100, -1);
});
