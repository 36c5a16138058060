import { EMPTY_LIVE_TRACK, extendLiveTrack, type LiveTrack } from '@tarnway/core/track/live-track';
import { createStoredValue } from '../../database/stored-value';
import type { Activity } from '../../database/track-repository';
import type { RecordingContext } from './recording-context';

/** Bounds the number of points that recovery reads. */
const CHECKPOINT_INTERVAL_POINT_COUNT = 100;

export type LiveTrackCheckpoint = ReturnType<typeof createLiveTrackCheckpoint>;

/** The checkpoint is a cache of the stored points, so a failure to write it costs only time at recovery. */
export function createLiveTrackCheckpoint({ database, trackRepository }: RecordingContext) {
  const storedValue = createStoredValue<{ activityId: string; liveTrack: LiveTrack }>(database, 'live-track');
  let savedPointCount = 0;

  function logFailure(error: unknown): void {
    console.warn('updating the live track checkpoint failed', error);
  }

  async function restoreLiveTrack(activity: Activity): Promise<LiveTrack> {
    const checkpoint = await storedValue.readValue();
    let liveTrack = checkpoint?.activityId === activity.id ? checkpoint.liveTrack : EMPTY_LIVE_TRACK;
    savedPointCount = liveTrack.pointCount;
    for await (const points of trackRepository.readPointPages(activity, savedPointCount)) {
      liveTrack = points.reduce(extendLiveTrack, liveTrack);
    }
    return liveTrack;
  }

  async function saveCheckpointIfDue(activityId: string, liveTrack: LiveTrack): Promise<void> {
    if (liveTrack.pointCount - savedPointCount < CHECKPOINT_INTERVAL_POINT_COUNT) return;
    savedPointCount = liveTrack.pointCount;
    await storedValue.writeValue({ activityId, liveTrack }).catch(logFailure);
  }

  return { restoreLiveTrack, saveCheckpointIfDue, deleteCheckpoint: () => storedValue.deleteValue().catch(logFailure) };
}
