import type { ProgressCallback } from '@tarnway/core/formats/types';
import { simplifySegments } from '@tarnway/core/geo/simplify';
import { mergeRecordPages } from '@tarnway/core/track/merge-records';
import { addRecord, createStatisticsAccumulator, getDurationMs } from '@tarnway/core/track/statistics';
import { createSummaryBuilder } from '@tarnway/core/track/summary';
import { createRangeClassifier, type TimeRange } from '@tarnway/core/track/trim';
import { isTrackPoint, type TrackRecord } from '@tarnway/core/track/types';
import { t } from 'i18next';
import type { SummaryUpdate } from '../../database/activity-repository';
import type { Activity } from '../../database/track-repository';
import { UserError } from '../errors/user-error';
import type { Repositories } from './types';

const MAX_THUMBNAIL_COORDINATE_COUNT = 60;

/** The operations that read all records of an activity and store what the screens show. */
export function createSummaryWriter({ activityRepository, trackRepository }: Repositories) {
  async function visitRecords(
    activity: Activity,
    visitRecord: (record: TrackRecord) => void,
    onProgress?: ProgressCallback,
  ) {
    const recordCount = activity.accumulator.pointCount + activity.accumulator.sampleCount;
    const pages = mergeRecordPages(trackRepository.readPointPages(activity), trackRepository.readSamplePages(activity));
    let visitedCount = 0;
    for await (const records of pages) {
      for (const record of records) visitRecord(record);
      visitedCount += records.length;
      await onProgress?.(visitedCount / recordCount);
    }
  }

  function storeUpdate(activity: Activity, update: SummaryUpdate): Promise<void> {
    const thumbnail = simplifySegments(update.summary.segments, MAX_THUMBNAIL_COORDINATE_COUNT);
    return activityRepository.storeSummary(activity, { ...update, fields: { ...update.fields, thumbnail } });
  }

  /** Stores the summary of a complete track together with `fields`. */
  async function summarizeActivity(activity: Activity, fields: Partial<Activity>, onProgress?: ProgressCallback) {
    const builder = createSummaryBuilder(activity.accumulator);
    await visitRecords(activity, builder.addRecord, onProgress);
    await storeUpdate(activity, { fields, summary: builder.buildSummary() });
  }

  async function measureRange(activity: Activity, range: TimeRange) {
    const classifyRecord = createRangeClassifier(range);
    const accumulator = createStatisticsAccumulator();
    const removedRows = { first: { pointCount: 0, sampleCount: 0 }, last: { pointCount: 0, sampleCount: 0 } };
    let startedAtMs = activity.startedAtMs;
    await visitRecords(activity, (record) => {
      const side = classifyRecord(record);
      if (side === 'inside') {
        if (!accumulator.lastSegment) startedAtMs = record.timeMs;
        addRecord(accumulator, record);
      } else {
        removedRows[side === 'before' ? 'first' : 'last'][isTrackPoint(record) ? 'pointCount' : 'sampleCount']++;
      }
    });
    const endedAtMs = accumulator.lastSegment?.endMs ?? startedAtMs;
    return { fields: { accumulator, startedAtMs, endedAtMs }, removedRows };
  }

  /** Computes the result first, then removes the records outside `range` and stores it in one transaction. */
  async function trimActivity(activity: Activity, range: TimeRange): Promise<void> {
    const { fields, removedRows } = await measureRange(activity, range);
    if (getDurationMs(fields.accumulator) === 0) throw new UserError(t('activities.errors.emptyTrim'));
    const builder = createSummaryBuilder(fields.accumulator);
    const classifyRecord = createRangeClassifier(range);
    await visitRecords(activity, (record) => {
      if (classifyRecord(record) === 'inside') builder.addRecord(record);
    });
    await storeUpdate(activity, { fields, removedRows, summary: builder.buildSummary() });
  }

  return { summarizeActivity, trimActivity };
}
