import type { RouteListItem } from '@tarnway/core/route/types';
import type { CustomSource } from '@tarnway/core/tiles/custom-source';
import { encodePoint, encodeSample } from '@tarnway/core/track/encoding';
import { mergeRecordPages } from '@tarnway/core/track/merge-records';
import { isTrackPoint } from '@tarnway/core/track/types';
import { t } from 'i18next';
import * as v from 'valibot';
import { createTrackRepository, type Activity } from '../../database/track-repository';
import { createUploadRepository } from '../../database/upload-repository';
import { UserError } from '../errors/user-error';
import { BACKUP_VERSION, backupSettingsSchema, type BackupLine } from './backup-format';
import type { UserDataContext } from './types';
import type { Waypoint } from '@tarnway/core/route/types';

const LINE_COORDINATE_COUNT = 2000;

/** What exists when an export starts. */
export interface BackupContent {
  activities: Activity[];
  routes: RouteListItem[];
  waypoints: Waypoint[];
  mapSources: CustomSource[];
}

async function* generateActivityLines({ database }: UserDataContext, activity: Activity): AsyncGenerator<BackupLine> {
  const { id, name, type, startedAtMs, timeOriginMs, accumulator } = activity;
  const { readPointPages, readSamplePages } = createTrackRepository(database);
  const uploadRecords = await createUploadRepository(database).listRecords(id);
  const uploads = uploadRecords.map(({ site, state, remoteId, error }) => ({ site, state, remoteId, error }));
  yield { kind: 'activity', id, name, type, startedAtMs, timeOriginMs, uploads };
  let recordCount = 0;
  for await (const records of mergeRecordPages(readPointPages(activity), readSamplePages(activity))) {
    recordCount += records.length;
    yield {
      kind: 'rows',
      points: records.filter(isTrackPoint).map((point) => encodePoint(point, timeOriginMs)),
      samples: records.filter((record) => !isTrackPoint(record)).map((sample) => encodeSample(sample, timeOriginMs)),
    };
  }
  if (recordCount !== accumulator.pointCount + accumulator.sampleCount)
    throw new UserError(t('userData.errors.changed'));
}

export async function requireRoute({ routes }: UserDataContext, routeId: string) {
  const route = await routes.readRoute(routeId);
  if (!route) throw new UserError(t('userData.errors.changed'));
  return route;
}

async function* generateRouteLines(
  context: UserDataContext,
  { id, originKey }: RouteListItem,
): AsyncGenerator<BackupLine> {
  const { name, source, createdAtMs, segmentStartIndexes, geometry } = await requireRoute(context, id);
  yield { kind: 'route', id, name, source, originKey, createdAtMs, segmentStartIndexes };
  for (let startIndex = 0; startIndex < geometry.length; startIndex += LINE_COORDINATE_COUNT) {
    yield { kind: 'coordinates', coordinates: geometry.slice(startIndex, startIndex + LINE_COORDINATE_COUNT) };
  }
}

export async function* generateBackupLines(
  context: UserDataContext,
  content: BackupContent,
): AsyncGenerator<BackupLine> {
  yield { kind: 'tarnway-backup', version: BACKUP_VERSION };
  const settings = v.parse(backupSettingsSchema, context.settings.store.getState());
  yield { kind: 'preferences', settings, mapSources: content.mapSources };
  for (const activity of content.activities) yield* generateActivityLines(context, activity);
  for (const route of content.routes) yield* generateRouteLines(context, route);
  for (const waypoint of content.waypoints) yield { kind: 'waypoint', waypoint };
  yield { kind: 'end' };
}
