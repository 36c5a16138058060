import type { Fix } from '@tarnway/core/track/types';
import { saveActivity } from '../testing/recording-test-app';
import type { TestApp } from '../testing/test-app';

/** Records `segments` through the app's controllers, with a pause between them, and resolves to the saved activity. */
export async function replaySegments(
  { runtime, standIns }: TestApp,
  segments: readonly Fix[][],
  afterFix?: () => void,
) {
  const { recording } = runtime;
  let nowMs = -Infinity;
  for (const fixes of segments) {
    for (const [fixIndex, fix] of fixes.entries()) {
      nowMs = Math.max(nowMs, fix.timeMs);
      standIns.clock.store.setState({ nowMs });
      if (fixIndex === 0) await recording.startRecording().then(recording.resumeRecording);
      await standIns.locationProvider.emitFixes([fix]);
      afterFix?.();
    }
    await recording.pauseRecording();
  }
  return saveActivity({ runtime });
}
