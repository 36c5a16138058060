import { BackupError } from '@tarnway/core/backup/backup-error';
import {
  MAX_ENTRY_COUNT,
  MAX_ROUTE_COORDINATE_COUNT,
  MAX_TOTAL_WAYPOINT_COUNT,
  MAX_TOTAL_WAYPOINT_TEXT_LENGTH,
} from '@tarnway/core/backup/limits';
import type { ByteSource, ProgressCallback } from '@tarnway/core/formats/types';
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
  /** What the phone had at the start. It is skipped even if the user deletes it meanwhile, so that Undo works. */
  presentIds: Set<string>;
  stagedActivityIds: string[];
  stagedRouteIds: string[];
  /** Repeats the last progress, so that a step that reads nothing still yields and can be canceled. */
  repeatProgress(): void | Promise<void>;
}

async function listPresentIds({ database, routes, waypoints }: UserDataContext): Promise<Set<string>> {
  const activityIds = await createActivityRepository(database).listIds(['saved']);
  const items = [...(await routes.listRoutes()), ...(await waypoints.listWaypoints())];
  return new Set(activityIds.concat(items.map((item) => item.id)));
}

async function stageActivity(restore: Restore, line: LineOfKind<'activity'>): Promise<void> {
  const { id, name, type, startedAtMs, timeOriginMs, uploads } = line;
  const activityRepository = createActivityRepository(restore.database);
  const trackRepository = createTrackRepository(restore.database);
  if (!restore.presentIds.has(id)) await restore.activities.discardStagedActivities([id]);
  const isPresent = restore.presentIds.has(id) || (await activityRepository.findActivity(id)) !== null;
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
  if (restore.presentIds.has(id)) return;
  // The id is listed first, so that a failure part of the way is cleaned up too.
  restore.stagedRouteIds.push(id);
  const route = { id, name, source, originKey, createdAtMs, segmentStartIndexes, geometry };
  if (!(await restore.routes.stageRoute(route, restore.repeatProgress))) restore.stagedRouteIds.pop();
}

async function readMissingWaypoints({ reader, presentIds }: Restore, routeIds: Set<string | null>) {
  const waypoints: Waypoint[] = [];
  let textLength = 0;
  for await (const { waypoint } of reader.readLines('waypoint', MAX_TOTAL_WAYPOINT_COUNT)) {
    if (!routeIds.has(waypoint.routeId)) {
      throw new BackupError('damaged', `waypoint has unknown routeId ${waypoint.routeId}`);
    }
    textLength += waypoint.name.length + waypoint.note.length;
    if (textLength > MAX_TOTAL_WAYPOINT_TEXT_LENGTH) {
      throw new BackupError('tooLarge', `waypoints have over ${MAX_TOTAL_WAYPOINT_TEXT_LENGTH} characters of text`);
    }
    if (!presentIds.has(waypoint.id)) waypoints.push(waypoint);
  }
  return waypoints;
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
  return readMissingWaypoints(restore, routeIds);
}

/** One transaction shows the staged content and stores the waypoints, custom maps and settings. */
function publishContent(restore: Restore, preferences: LineOfKind<'preferences'>, waypoints: Waypoint[]) {
  const { settings, mapSources, routes, stagedRouteIds, stagedActivityIds } = restore;
  return settings.updateSettings(preferences.settings, (writeSettings) =>
    mapSources.restoreCustomSources(preferences.mapSources, (writeSources) =>
      routes.publishRoutes({
        routeIds: stagedRouteIds,
        waypoints,
        async extendTransaction(connection) {
          await publishActivities(connection, stagedActivityIds);
          await writeSources(connection);
          await writeSettings(connection);
        },
      }),
    ),
  );
}

/** Adds what the phone lacks. Nothing shows until the whole data file has passed its checksum. */
export async function restoreBackup(
  context: UserDataContext,
  source: ByteSource,
  onProgress: ProgressCallback,
): Promise<RestoreCounts> {
  const { activities, routes } = context;
  const presentIds = await listPresentIds(context);
  let lastFraction = 0;
  const reader = await openBackup(source, (fraction) => onProgress((lastFraction = fraction)));
  const preferences = await reader.requireLine('preferences');
  const stagedActivityIds: string[] = [];
  const stagedRouteIds: string[] = [];
  let waypoints: Waypoint[];
  try {
    const repeatProgress = () => onProgress(lastFraction);
    const restore = { ...context, reader, presentIds, stagedActivityIds, stagedRouteIds, repeatProgress };
    waypoints = await stageContent(restore);
    await reader.assertEnd();
    await onProgress(1);
    await publishContent(restore, preferences, waypoints);
  } catch (error) {
    await activities.discardStagedActivities(stagedActivityIds);
    await routes.discardStagedRoutes(stagedRouteIds);
    throw error;
  }
  activities.incrementRevision();
  return {
    activityCount: stagedActivityIds.length,
    routeCount: stagedRouteIds.length,
    waypointCount: waypoints.length,
  };
}
