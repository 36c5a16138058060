import { scaleProgress } from '@tarnway/core/formats/progress';
import type { FilePoint, ProgressCallback } from '@tarnway/core/formats/types';
import type { SensorValues, TrackPoint } from '@tarnway/core/track/types';
import { t } from 'i18next';
import { PAGE_ROW_COUNT } from '../../database/track-rows';
import { UserError } from '../errors/user-error';
import { createSummaryWriter } from './activity-summaries';
import type { ImportedActivity, Repositories } from './types';

function hasSensorValue({ hr, cadence, powerW, speedSensor }: SensorValues): boolean {
  return Boolean(hr) || cadence !== null || powerW !== null || speedSensor !== null;
}

function toTrackPoint(point: FilePoint, timeMs: number): TrackPoint {
  const { lat, lon, ele, segmentIndex, cadence, powerW, speedSensor } = point;
  // Devices write a heart rate of 0 while they have no reading.
  const hr = point.hr || null;
  return {
    segmentIndex,
    timeMs,
    hr,
    cadence,
    powerW,
    speedSensor,
    lat,
    lon,
    ele,
    accuracyM: null,
    rawLat: lat,
    rawLon: lon,
    rawEle: ele,
    rawSpeedMps: null,
  };
}

/** Stores `points` as a hidden activity, in short transactions. A point without a time gets that of its predecessor. */
export async function stageImportedActivity(
  repositories: Repositories,
  { id, name, type, points }: ImportedActivity & { id: string },
  onProgress: ProgressCallback,
): Promise<void> {
  const startedAtMs = points.find((point) => point.timeMs !== null)?.timeMs;
  if (typeof startedAtMs !== 'number') throw new UserError(t('activities.errors.noTimes'));
  const { trackRepository } = repositories;
  const hasSensors = points.some(hasSensorValue);
  let activity = await trackRepository.createActivity({ id, name, type, startedAtMs, state: 'importing' });
  let timeMs = startedAtMs;
  for (let startIndex = 0; startIndex < points.length; startIndex += PAGE_ROW_COUNT) {
    const page = points.slice(startIndex, startIndex + PAGE_ROW_COUNT).map((point) => {
      timeMs = point.timeMs ?? timeMs;
      return toTrackPoint(point, timeMs);
    });
    activity = await trackRepository.appendToTrack(activity, { points: page, samples: hasSensors ? page : [] });
    await onProgress((startIndex + page.length) / points.length / 2);
  }
  await createSummaryWriter(repositories).summarizeActivity(activity, {}, scaleProgress(onProgress, 0.5, 1));
}
