import { UNKNOWN_MOTION, type LiveMotion } from '@tarnway/core/track/live-motion';
import { EMPTY_LIVE_TRACK, type LiveTrack } from '@tarnway/core/track/live-track';
import type { ActivityStatistics } from '@tarnway/core/track/types';

type RecordingStatus = 'idle' | 'recording' | 'paused';

/** A time span without points. `interruption`: the process ended. `signalLoss`: no usable fix arrived. */
export interface RecordingGap {
  cause: 'interruption' | 'signalLoss';
  startMs: number;
  endMs: number;
}

/** The values of `LiveMotion` are null while paused or without a signal. The wheel sensor's speed overrides GPS. */
export interface RecordingState extends LiveMotion {
  status: RecordingStatus;
  /** Null while idle, as are `startedAtMs` and `statistics`. */
  activityId: string | null;
  startedAtMs: number | null;
  /** Over the committed points and samples. */
  statistics: ActivityStatistics | null;
  /** The stopwatch: whole seconds without pauses. It also advances without fixes. */
  elapsedS: number;
  /** The filtered elevation of the last point that has one. */
  ele: number | null;
  liveTrack: LiveTrack;
  /** The latest gap, until the user dismisses it. */
  gap: RecordingGap | null;
  /** The time of the last usable fix, once GPS has been lost for long enough to leave a gap. */
  signalLostAtMs: number | null;
  /** During a pause, GPS stays on to notice that the user has moved on. */
  pauseMonitor: 'off' | 'watching' | 'movementDetected';
  /** Set while commits fail. */
  storageFault: 'diskFull' | 'writeFailed' | null;
}

export const IDLE_RECORDING_STATE: RecordingState = {
  ...UNKNOWN_MOTION,
  status: 'idle',
  activityId: null,
  startedAtMs: null,
  statistics: null,
  elapsedS: 0,
  ele: null,
  liveTrack: EMPTY_LIVE_TRACK,
  gap: null,
  signalLostAtMs: null,
  pauseMonitor: 'off',
  storageFault: null,
};
