import { UNKNOWN_MOTION } from '@tarnway/core/track/live-motion';
import { getDurationMs } from '@tarnway/core/track/statistics';
import type { Activity } from '../../database/track-repository';
import type { LiveTrackCheckpoint } from './live-track-checkpoint';
import { createMonotonicClock } from './monotonic-clock';
import { startPauseMonitor, type PauseMonitor } from './pause-monitor';
import type { RecordingContext } from './recording-context';
import { startSegmentRecorder, type SegmentOffset, type SegmentRecorder } from './segment-recorder';
import { createSplitAnnouncer } from './split-announcer';
import { createTrackWriter } from './track-writer';

/** Sensor samples share the commit of the next fix. Without fixes, they wait at most this long. */
const MAX_COMMIT_DELAY_MS = 2000;

export type RecordingSession = Awaited<ReturnType<typeof openRecordingSession>>;

/** Drives one unfinished activity. It starts with neither a recorder nor a pause monitor. */
export async function openRecordingSession(
  context: RecordingContext,
  checkpoint: LiveTrackCheckpoint,
  activity: Activity,
) {
  const { store, services } = context;
  const writer = await createTrackWriter(context, checkpoint, activity);
  const trackClock = createMonotonicClock(services.clock, activity.endedAtMs);
  const announceSplit = createSplitAnnouncer(context);
  let offset: SegmentOffset = {
    nextSegmentIndex: (activity.accumulator.lastSegment?.segmentIndex ?? -1) + 1,
    elapsedMs: getDurationMs(activity.accumulator),
  };
  let recorder: SegmentRecorder | null = null;
  let pauseMonitor: PauseMonitor | null = null;

  function publishStatus(): void {
    store.setState({
      ...UNKNOWN_MOTION,
      activityId: activity.id,
      startedAtMs: activity.startedAtMs,
      status: recorder ? 'recording' : 'paused',
      elapsedS: Math.floor(offset.elapsedMs / 1000),
    });
  }

  function stopRecorder(): void {
    offset = recorder?.stopRecorder() ?? offset;
    recorder = null;
    writer.setActivityState('paused');
    publishStatus();
  }

  function stopPauseMonitor(): void {
    pauseMonitor?.stopMonitor();
    pauseMonitor = null;
  }

  function monitorPause(pausedAtMs: number): void {
    pauseMonitor = startPauseMonitor(context, pausedAtMs);
    if (pauseMonitor.isExpired(trackClock.getNowMs())) stopPauseMonitor();
  }

  // In both transitions, the new consumer subscribes before the old one ends, so that GPS and sensors stay on.
  async function resumeSession(): Promise<void> {
    if (recorder) return;
    recorder = startSegmentRecorder(context, { writer, trackClock, announceSplit }, offset);
    stopPauseMonitor();
    writer.setActivityState('recording');
    publishStatus();
    recorder.runScheduledWork();
    await writer.commitOrReportFault();
  }

  async function pauseSession(): Promise<void> {
    if (recorder) monitorPause(trackClock.getNowMs());
    stopRecorder();
    await writer.commitOrReportFault();
  }

  async function runScheduledWork(): Promise<void> {
    const nowMs = trackClock.getNowMs();
    if (pauseMonitor?.isExpired(nowMs)) stopPauseMonitor();
    if (nowMs - writer.getOldestPendingTimeMs() >= MAX_COMMIT_DELAY_MS) await writer.commitOrReportFault();
    recorder?.runScheduledWork();
  }

  return {
    activity,
    writer,
    resumeSession,
    pauseSession,
    stopPauseMonitor,
    runScheduledWork,
    /** Continues the pause that an earlier process left, without a write. */
    restorePause(): void {
      monitorPause(activity.endedAtMs);
      publishStatus();
    },
  };
}
