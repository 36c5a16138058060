import { setImmediate } from 'node:timers/promises';
import { startTestApp, type TestApp } from './test-app';

/** A started recording of a user who walks north at 1.25 m/s. */
export async function startRecordingApp(): Promise<TestApp> {
  const app = await startTestApp();
  await app.runtime.recording.startRecording();
  app.standIns.locationProvider.walkBearing(0);
  return app;
}

export function getRecordingState({ runtime }: TestApp) {
  return runtime.recording.store.getState();
}

export function setScreenOn({ standIns }: TestApp, isForeground: boolean): void {
  standIns.appLifecycle.store.setState({ isForeground });
}

/** Changes the system time without running the simulated hardware. */
export function shiftClock({ standIns }: TestApp, shiftS: number): void {
  standIns.clock.store.setState(({ nowMs }) => ({ nowMs: nowMs + shiftS * 1000 }));
}

/** Resolves to the mode of the location request, once pending changes are applied. */
export async function readLocationMode({ standIns }: TestApp) {
  await setImmediate();
  return standIns.locationProvider.systemStore.getState().request?.mode ?? 'off';
}

export async function saveActivity({ runtime: { recording, activities } }: Pick<TestApp, 'runtime'>) {
  const activityId = await recording.saveRecording({ name: 'Walk', type: 'hike' });
  const activity = activityId && (await activities.readActivity(activityId));
  if (!activity) throw new Error(`expected a saved activity, got activityId ${activityId}`);
  return activity;
}
