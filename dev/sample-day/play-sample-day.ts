import { UserError } from '@tarnway/frontend/features/errors/user-error';
import { DAY_TRAIL } from './day-trail';
import { getMorningMs } from './morning';
import { createSampleDaySteps } from './sample-day-steps';
import type { PlaybackContext } from './types';
import { waitMs } from './wait';

/** How long the result of each step stays on the screen. */
const RESULT_DURATION_MS = 2500;

export interface PlaybackProgress {
  caption: string;
  stepNumber: number;
  stepCount: number;
}

/** Puts a working phone at the start of the trail on the next morning, with the clock stopped. */
async function preparePhone({ runtime, standIns }: PlaybackContext): Promise<void> {
  const { appLifecycle, bluetoothClient, clock, connectivityMonitor, locationProvider } = standIns;
  await runtime.guidance.stopGuidance();
  appLifecycle.store.setState({ isForeground: true });
  connectivityMonitor.store.setState({ mode: 'online' });
  bluetoothClient.store.setState({ adapterState: 'on', outOfRangeIds: [] });
  locationProvider.changeSystemSettings({ permission: 'precise', isBackgroundGranted: true, isServiceEnabled: true });
  locationProvider.store.setState({ signal: 'good', offsetM: 0, hasNoise: false });
  locationProvider.teleportTo(DAY_TRAIL.start);
  await runtime.liveShare.stopSharing();
  clock.store.setState({ nowMs: getMorningMs(clock.getNowMs(), 1), speedFactor: 0 });
}

/** Plays an outing through the app's controllers. If `context.signal` aborts, it resolves and the user takes over. */
export async function playSampleDay(
  context: PlaybackContext,
  onProgress: (progress: PlaybackProgress) => void,
): Promise<void> {
  const { runtime, standIns, signal } = context;
  if (runtime.recording.store.getState().status !== 'idle') {
    throw new UserError('Save or discard the current recording first.');
  }
  const { speedFactor } = standIns.clock.store.getState();
  const { speedMps } = standIns.locationProvider.store.getState();
  const steps = createSampleDaySteps(context);
  try {
    await preparePhone(context);
    for (const [stepIndex, { caption, runStep }] of steps.entries()) {
      signal.throwIfAborted();
      onProgress({ caption, stepNumber: stepIndex + 1, stepCount: steps.length });
      await runStep();
      await waitMs(RESULT_DURATION_MS);
    }
  } catch (error) {
    if (error !== signal.reason) throw error;
  } finally {
    standIns.appLifecycle.store.setState({ isForeground: true });
    standIns.connectivityMonitor.store.setState({ mode: 'online' });
    standIns.locationProvider.store.setState({ speedMps });
    standIns.clock.store.setState({ speedFactor });
  }
}
