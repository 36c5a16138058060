import type { RouteLine } from '@tarnway/core/route/types';
import { collectTrackLine } from '@tarnway/core/track/track-line';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createTrackRepository } from '../../database/track-repository';
import type { ActivityLabel } from '../activities/types';
import type { FeatureContext } from '../feature-context';
import { createLiveTrackCheckpoint } from './live-track-checkpoint';
import type { RecordingContext, RecordingDependencies } from './recording-context';
import { openRecordingSession, type RecordingSession } from './recording-session';
import { IDLE_RECORDING_STATE } from './recording-state';
import { WATCHDOG_NOTIFICATION_ID } from './signal-monitor';

export type RecordingController = Awaited<ReturnType<typeof createRecordingController>>;

/** Commands run one at a time. One that does not apply to the current status does nothing, as on a double tap. */
export async function createRecordingController(featureContext: FeatureContext, dependencies: RecordingDependencies) {
  const { database, services, scheduler, deviceStore } = featureContext;
  const { location, activities, alerts } = dependencies;
  const store = createStore(() => IDLE_RECORDING_STATE);
  const trackRepository = createTrackRepository(database);
  const context: RecordingContext = { ...featureContext, ...dependencies, store, trackRepository };
  const checkpoint = createLiveTrackCheckpoint(context);
  const enqueueCommand = pLimit(1);
  let session: RecordingSession | null = null;

  /** The row of an interrupted recording stays `recording` until the user reacts, so each start shows the gap. */
  async function recoverRecording(): Promise<void> {
    const activity = await trackRepository.findUnfinishedActivity();
    if (!activity) return;
    session = await openRecordingSession(context, checkpoint, activity);
    session.restorePause();
    if (activity.state !== 'recording') return;
    store.setState({ gap: { cause: 'interruption', startMs: activity.endedAtMs, endMs: services.clock.getNowMs() } });
    cancelWatchdogIfPauseIsVisible();
  }

  /** After a start in the background, the watchdog notification is what tells the user about the interruption. */
  function cancelWatchdogIfPauseIsVisible(): void {
    const isPauseVisible = deviceStore.getState().isForeground && store.getState().status === 'paused';
    if (isPauseVisible) alerts.cancelNotification(WATCHDOG_NOTIFICATION_ID);
  }

  /** Asks for location first. Resolves to whether a recording exists afterwards. */
  async function startRecording(): Promise<boolean> {
    if (session) return true;
    if (!(await location.requestPermission())) return false;
    // Android cannot start location updates behind a system prompt, so every prompt comes first.
    await alerts.requestNotificationPermission();
    await enqueueCommand(async () => {
      if (session) return;
      const fields = { id: services.generateId(), startedAtMs: services.clock.getNowMs() };
      // An earlier attempt can have failed after it created the row.
      const activity =
        (await trackRepository.findUnfinishedActivity()) ??
        (await trackRepository.createActivity({ ...fields, state: 'recording' }));
      session = await openRecordingSession(context, checkpoint, activity);
      await session.resumeSession();
    });
    return true;
  }

  async function resumeRecording(): Promise<void> {
    if (store.getState().status !== 'paused' || !(await location.requestPermission())) return;
    await enqueueCommand(() => session?.resumeSession());
    if (store.getState().gap?.cause === 'interruption') store.setState({ gap: null });
  }

  /** Resolves to the id of the activity. If `endActivity` rejects, the recording stays, paused. */
  function endRecording(endActivity: (session: RecordingSession) => Promise<void>): Promise<string | null> {
    return enqueueCommand(async () => {
      const endingSession = session;
      if (!endingSession) return null;
      await endingSession.pauseSession();
      await endActivity(endingSession);
      endingSession.stopPauseMonitor();
      session = null;
      await checkpoint.deleteCheckpoint();
      store.setState(IDLE_RECORDING_STATE);
      return endingSession.activity.id;
    });
  }

  /** Resolves to the id of the saved activity, or to null if nothing was being recorded. */
  function saveRecording(label: ActivityLabel): Promise<string | null> {
    return endRecording(async ({ writer, activity }) => {
      await writer.commitRecords();
      await activities.finishRecording(activity.id, label);
    });
  }

  async function discardRecording(): Promise<void> {
    await endRecording(async ({ writer, activity }) => {
      await writer.dropPendingRecords();
      await activities.discardRecording(activity.id);
    });
  }

  function pauseRecording(): Promise<void> {
    return enqueueCommand(async () => session?.pauseSession());
  }

  async function dismissGap(): Promise<void> {
    const { gap, status } = store.getState();
    store.setState({ gap: null });
    if (gap?.cause === 'interruption' && status === 'paused') await pauseRecording();
  }

  /** Resolves to null while idle. */
  async function readTrackLine(toleranceM?: number): Promise<RouteLine | null> {
    return session && collectTrackLine(trackRepository.readPointPages(session.activity), toleranceM);
  }

  await recoverRecording();
  deviceStore.subscribe(cancelWatchdogIfPauseIsVisible);
  scheduler.addTask(async function updateRecording() {
    await session?.runScheduledWork();
  });

  return {
    store,
    startRecording,
    pauseRecording,
    resumeRecording,
    saveRecording,
    discardRecording,
    dismissGap,
    readTrackLine,
    /** For an overnight pause: releases GPS and sensors until Resume. */
    stopPauseMonitor: () => session?.stopPauseMonitor(),
    async wipeData(): Promise<void> {
      await discardRecording();
      await checkpoint.deleteCheckpoint();
    },
  };
}
