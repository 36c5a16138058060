import type { LiveSources } from '../../features/live-values/live-source-store';
import type { MissingReason } from './types';

/** Null if GPS delivers usable fixes. */
export function findGpsProblem({ location }: LiveSources): MissingReason | null {
  if (location.availability !== 'available') return 'locationOff';
  return location.signal === 'good' ? null : 'noSignal';
}

/** Null if points are being recorded. */
export function findRecordingProblem(sources: LiveSources): MissingReason | null {
  const { status } = sources.recording;
  if (status === 'recording') return findGpsProblem(sources);
  return status === 'paused' ? 'paused' : 'notRecording';
}
