import type { Coordinate } from '@tarnway/core/geo/types';
import type { ActivityStatistics, SeriesPoint } from '@tarnway/core/track/types';

export type RecordingStatus = 'idle' | 'recording' | 'paused';

/** A time span without points. `interruption`: the process ended. `signalLoss`: no usable fix arrived. */
export interface RecordingGap {
  cause: 'interruption' | 'signalLoss';
  startMs: number;
  endMs: number;
}

/** One drawn piece of the track. Its identity changes only when its coordinates do. */
export interface TrackChunk {
  id: number;
  coordinates: Coordinate[];
}

export interface RecordingState {
  status: RecordingStatus;
  /** Null while idle, as are `startedAtMs` and `statistics`. */
  activityId: string | null;
  startedAtMs: number | null;
  /** Over the committed points and samples. */
  statistics: ActivityStatistics | null;
  /** The stopwatch: whole seconds without pauses. It advances each second in the foreground, also without fixes. */
  elapsedS: number;
  /** From the wheel sensor, or else GPS. Null while paused or without a signal, as are the next two. */
  speedMps: number | null;
  /** Rise over run: 0.1 is a 10% climb. */
  gradient: number | null;
  verticalSpeedMps: number | null;
  /** The filtered elevation of the last point that has one. */
  ele: number | null;
  /** Elevation against distance in meters, with a bounded length. */
  elevationSeries: SeriesPoint[];
  trackChunks: TrackChunk[];
  /** The latest gap, until the user dismisses it. */
  gap: RecordingGap | null;
  /** The time of the last usable fix, once GPS has been lost for long enough to leave a gap. */
  signalLostAtMs: number | null;
  /** Set while commits fail. */
  storageFault: 'diskFull' | 'writeFailed' | null;
}

export const IDLE_RECORDING_STATE: RecordingState = {
  status: 'idle',
  activityId: null,
  startedAtMs: null,
  statistics: null,
  elapsedS: 0,
  speedMps: null,
  gradient: null,
  verticalSpeedMps: null,
  ele: null,
  elevationSeries: [],
  trackChunks: [],
  gap: null,
  signalLostAtMs: null,
  storageFault: null,
};
