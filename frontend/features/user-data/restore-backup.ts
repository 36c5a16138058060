import { BackupError } from '@tarnway/core/backup/backup-error';
import { MAX_ENTRY_COUNT, MAX_ROUTE_COORDINATE_COUNT, MAX_TOTAL_WAYPOINT_COUNT } from '@tarnway/core/backup/limits';
import type { ByteSource } from '@tarnway/core/backup/zip-directory';
import type { ProgressCallback } from '@tarnway/core/formats/types';
import type { Coordinate } from '@tarnway/core/geo/types';
import type { Waypoint } from '@tarnway/core/route/types';
import { createActivityRepository, publishActivities } from '../../database/activity-repository';
import { createTrackRepository } from '../../database/track-repository';
import { createUploadRepository } from '../../database/upload-repository';
import { createSummaryWriter } from '../activities/activity-summaries';
import type { LineOfKind } from './backup-format';
import { openBackup, type BackupReader } from './backup-reader';
import type { RestoreCounts, UserDataContext } from './types';

interface Restore extends UserDataContext {
  reader: BackupReader;
  stagedActivityIds: string[];
  stagedRouteIds: string[];
  /** Repeats the last progress, so that a step that reads nothing still yields and can be canceled. */
  repeatProgress(): void | Promise<void>;
}

async function stageActivity(restore: Restore, line: LineOfKind<'activity'>): Promise<void> {
  const { id, name, type, startedAtMs, timeOriginMs, uploads } = line;
  const activityRepository = createActivityRepository(restore.database);
  const trackRepository = createTrackRepository(restore.database);
  await restore.activities.discardStagedActivities([id]);
  const isPresent = (await activityRepository.findActivity(id)) !== null;
  let activity = isPresent
    ? null
    : await trackRepository.createActivity({ id, name, type, startedAtMs, timeOriginMs, state: 'importing' });
  if (activity) restore.stagedActivityIds.push(id);
  for await (const rows of restore.reader.readLines('rows')) {
    if (activity) activity = await trackRepository.appendRows(activity, rows);
  }
  if (!activity) return;
  for (const upload of uploads)
    await createUploadRepository(restore.database).upsertRecord({ ...upload, activityId: id });
  await createSummaryWriter({ activityRepository, trackRepository }).summarizeActivity(
    activity,
    {},
    restore.repeatProgress,
  );
}

async function stageRoute(restore: Restore, line: LineOfKind<'route'>): Promise<void> {
  const { id, name, source, originKey, createdAtMs, segmentStartIndexes } = line;
  const geometry: Coordinate[] = [];
  for await (const { coordinates } of restore.reader.readLines('coordinates')) {
    for (const coordinate of coordinates) geometry.push(coordinate);
    if (geometry.length > MAX_ROUTE_COORDINATE_COUNT)
      throw new BackupError('tooLarge', `route ${id} has over ${MAX_ROUTE_COORDINATE_COUNT} coordinates`);
  }
  const isAscending = segmentStartIndexes.every(
    (startIndex, index) => startIndex < (segmentStartIndexes[index + 1] ?? geometry.length),
  );
  if (geometry.length < 2 || segmentStartIndexes[0] !== 0 || !isAscending) {
    throw new BackupError('damaged', `route ${id} has invalid segments for its ${geometry.length} coordinates`);
  }
  // The id is listed first, so that a failure part of the way is cleaned up too.
  restore.stagedRouteIds.push(id);
  const route = { id, name, source, originKey, createdAtMs, segmentStartIndexes, geometry };
  if (!(await restore.routes.stageRoute(route, restore.repeatProgress))) restore.stagedRouteIds.pop();
}

/** Stores the activities and routes hidden, and resolves to the waypoints that the phone does not have. */
async function stageContent(restore: Restore): Promise<Waypoint[]> {
  const { reader } = restore;
  for await (const line of reader.readLines('activity', MAX_ENTRY_COUNT)) await stageActivity(restore, line);
  const routeIds = new Set<string | null>([null]);
  for await (const line of reader.readLines('route', MAX_ENTRY_COUNT)) {
    routeIds.add(line.id);
    await stageRoute(restore, line);
  }
  const presentIds = new Set((await restore.waypoints.listWaypoints()).map((waypoint) => waypoint.id));
  const waypoints: Waypoint[] = [];
  for await (const { waypoint } of reader.readLines('waypoint', MAX_TOTAL_WAYPOINT_COUNT)) {
    if (!routeIds.has(waypoint.routeId))
      throw new BackupError('damaged', `waypoint has unknown routeId ${waypoint.routeId}`);
    if (!presentIds.has(waypoint.id)) waypoints.push(waypoint);
  }
  return waypoints;
}

/** Adds what the phone lacks. Nothing shows until the whole data file has passed its checksum. */
export async function restoreBackup(
  context: UserDataContext,
  source: ByteSource,
  onProgress: ProgressCallback,
): Promise<RestoreCounts> {
  const { activities, routes, mapSources, settings } = context;
  let lastFraction = 0;
  const reader = await openBackup(source, (fraction) => onProgress((lastFraction = fraction)));
  const preferences = await reader.requireLine('preferences');
  const stagedActivityIds: string[] = [];
  const stagedRouteIds: string[] = [];
  let waypoints: Waypoint[];
  try {
    const repeatProgress = () => onProgress(lastFraction);
    waypoints = await stageContent({ ...context, reader, stagedActivityIds, stagedRouteIds, repeatProgress });
    await reader.assertEnd();
    await onProgress(1);
    await routes.publishRoutes({
      routeIds: stagedRouteIds,
      waypoints,
      extendTransaction: (connection) => publishActivities(connection, stagedActivityIds),
    });
  } catch (error) {
    await activities.discardStagedActivities(stagedActivityIds);
    await routes.discardStagedRoutes(stagedRouteIds);
    throw error;
  }
  activities.incrementRevision();
  await mapSources.restoreCustomSources(preferences.mapSources);
  await settings.updateSettings(preferences.settings);
  return {
    activityCount: stagedActivityIds.length,
    routeCount: stagedRouteIds.length,
    waypointCount: waypoints.length,
  };
}
