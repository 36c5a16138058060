import { toRouteLine } from '@tarnway/core/formats/file-line';
import { scaleProgress } from '@tarnway/core/formats/progress';
import type { FileLine, FilePoint, ProgressCallback, TrackFile } from '@tarnway/core/formats/types';
import type { LatLon } from '@tarnway/core/geo/types';
import { summarizeRoute } from '@tarnway/core/route/route-summary';
import type { WaypointFields } from '@tarnway/core/route/types';
import { removeFileExtension } from '@tarnway/core/text/file-name';
import { normalizeName } from '@tarnway/core/text/normalize-text';
import { t } from 'i18next';
import { createActivityRepository } from '../../database/activity-repository';
import type { Database } from '../../database/database';
import type { FileImportDependencies, ImportPreview, PreviewLine } from './types';

const MIN_TIMED_FRACTION = 0.5;
const FINGERPRINT_SAMPLE_COUNT = 4;
/** A recording starts before its first fix, so its exported track starts later than the activity. */
const MAX_FIRST_FIX_DELAY_MS = 3_600_000;

function formatPositionKey({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}

function computeFingerprint(points: FilePoint[], lengthM: number): string {
  const step = Math.ceil(points.length / FINGERPRINT_SAMPLE_COUNT);
  const samples = points.filter((_, index) => index % step === 0);
  return `[${points.length} ${Math.round(lengthM)} ${samples.map(formatPositionKey).join(' ')}]`;
}

/** Returns null unless the line is a recording: most points have a time, and it is after 1970. */
function getRecordingStartMs({ kind, points }: FileLine): number | null {
  const timedPoints = points.filter((point) => point.timeMs !== null);
  const startMs = timedPoints[0]?.timeMs ?? 0;
  return kind === 'track' && startMs > 0 && timedPoints.length >= MIN_TIMED_FRACTION * points.length ? startMs : null;
}

async function findActivityId(database: Database, startMs: number, pointCount: number): Promise<string | null> {
  const candidates = await createActivityRepository(database).listSavedBetween(
    startMs - MAX_FIRST_FIX_DELAY_MS,
    startMs + 1,
  );
  return candidates.find(({ accumulator }) => accumulator.pointCount === pointCount)?.id ?? null;
}

/** A line of a single point cannot be followed, so it is offered as a waypoint. */
function listWaypoints({ waypoints, lines }: TrackFile): WaypointFields[] {
  const singlePoints = lines.flatMap(({ name, points }) =>
    points.length === 1
      ? points.map(({ lat, lon }): WaypointFields => ({ lat, lon, name, kind: 'other', note: '' }))
      : [],
  );
  return waypoints.concat(singlePoints).map((waypoint) => ({
    ...waypoint,
    name: waypoint.name || t(`waypoints.defaultNames.${waypoint.kind}`),
  }));
}

function formatWaypointKey(waypoint: WaypointFields): string {
  return `${formatPositionKey(waypoint)} ${waypoint.name}`;
}

/** Names and measures the content of `file`, and looks for earlier imports of it. */
export async function buildImportPreview(
  { database, routes, waypoints }: FileImportDependencies & { database: Database },
  file: TrackFile & { fileName: string },
  onProgress: ProgressCallback,
): Promise<ImportPreview> {
  const title = file.name || normalizeName(removeFileExtension(file.fileName)) || t('fileImport.defaultName');
  const savedRoutes = await routes.listRoutes();
  const fileLines = file.lines.filter(({ points }) => points.length > 1);
  const lines: PreviewLine[] = [];
  for (const [index, line] of fileLines.entries()) {
    const onLineProgress = scaleProgress(onProgress, index / fileLines.length, (index + 1) / fileLines.length);
    const summary = await summarizeRoute(toRouteLine(line.points), onLineProgress);
    await onLineProgress(1);
    const fingerprint = computeFingerprint(line.points, summary.lengthM);
    const startMs = getRecordingStartMs(line);
    lines.push({
      name: line.name || (fileLines.length === 1 ? title : normalizeName(`${title} ${index + 1}`)),
      activityType: line.activityType ?? 'hike',
      points: line.points,
      summary,
      fingerprint,
      isTimed: startMs !== null,
      savedIds: {
        route: savedRoutes.find(({ originKey }) => originKey?.includes(fingerprint))?.id ?? null,
        activity: startMs === null ? null : await findActivityId(database, startMs, line.points.length),
      },
    });
  }

  const standaloneWaypoints = (await waypoints.listWaypoints()).filter(({ routeId }) => routeId === null);
  const savedKeys = new Set(standaloneWaypoints.map(formatWaypointKey));
  const fileWaypoints = listWaypoints(file);
  const unsavedWaypoints = fileWaypoints.filter((waypoint) => !savedKeys.has(formatWaypointKey(waypoint)));
  return { title, format: file.format, lines, waypoints: fileWaypoints, unsavedWaypoints };
}
