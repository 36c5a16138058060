import { extendLiveTrack } from '@tarnway/core/track/live-track';
import { getStatistics } from '@tarnway/core/track/statistics';
import { isTrackPoint, type TrackRecord } from '@tarnway/core/track/types';
import { t } from 'i18next';
import pLimit from 'p-limit';
import type { Activity, TrackChanges } from '../../database/track-repository';
import { isDiskFullError } from '../errors/user-error';
import type { LiveTrackCheckpoint } from './live-track-checkpoint';
import type { RecordingContext } from './recording-context';

/** About 7 hours of fixes and sensor samples. */
const MAX_PENDING_RECORD_COUNT = 50_000;
const MAX_TRANSACTION_RECORD_COUNT = 100;
const NOTIFICATION_ID = 'recording-storage';

export type TrackWriter = Awaited<ReturnType<typeof createTrackWriter>>;

/** Commits records, and publishes them only then. While commits fail, records wait in memory for the next attempt. */
export async function createTrackWriter(
  { store, trackRepository, alerts }: RecordingContext,
  checkpoint: LiveTrackCheckpoint,
  initialActivity: Activity,
) {
  const enqueueCommit = pLimit(1);
  const pendingRecords: TrackRecord[] = [];
  let requiredState: TrackChanges['state'];
  let activity = initialActivity;
  let liveTrack = await checkpoint.restoreLiveTrack(activity);

  function publishTrack(): void {
    store.setState(({ ele }) => ({
      statistics: getStatistics(activity.accumulator),
      ele: liveTrack.lastPoint?.ele ?? ele,
      liveTrack,
    }));
  }

  async function commitTransaction(): Promise<void> {
    const records = pendingRecords.slice(0, MAX_TRANSACTION_RECORD_COUNT);
    const points = records.filter(isTrackPoint);
    const samples = records.filter((record) => !isTrackPoint(record));
    activity = await trackRepository.appendToTrack(activity, { state: requiredState, points, samples });
    pendingRecords.splice(0, records.length);
    liveTrack = points.reduce(extendLiveTrack, liveTrack);
    publishTrack();
    await checkpoint.saveCheckpointIfDue(activity.id, liveTrack);
  }

  function clearFault(): void {
    if (!store.getState().storageFault) return;
    store.setState({ storageFault: null });
    alerts.cancelNotification(NOTIFICATION_ID);
  }

  function reportFault(error: unknown): void {
    if (store.getState().storageFault) return;
    const storageFault = isDiskFullError(error) ? 'diskFull' : 'writeFailed';
    if (storageFault === 'writeFailed') console.error('appendToTrack failed', error);
    store.setState({ storageFault });
    alerts.playAlert({
      type: 'warning',
      title: t(`recording.storageFault.${storageFault}`),
      body: t('recording.storageFault.message'),
      notificationId: NOTIFICATION_ID,
    });
  }

  /** Rejects if anything remains uncommitted. */
  function commitRecords(): Promise<void> {
    return enqueueCommit(async () => {
      while (pendingRecords.length > 0 || (requiredState && requiredState !== activity.state)) {
        await commitTransaction();
      }
      clearFault();
    });
  }

  publishTrack();
  return {
    addRecord(record: TrackRecord): void {
      if (pendingRecords.length < MAX_PENDING_RECORD_COUNT) pendingRecords.push(record);
    },
    /** The next commit stores `state`. */
    setActivityState(state: TrackChanges['state']): void {
      requiredState = state;
    },
    getOldestPendingTimeMs: () => pendingRecords[0]?.timeMs ?? Infinity,
    commitRecords,
    commitOrReportFault: () => commitRecords().catch(reportFault),
    /** Resolves once no commit is running. */
    dropPendingRecords(): Promise<void> {
      pendingRecords.length = 0;
      return enqueueCommit(clearFault);
    },
  };
}
