import { createZipWriter, type ZipWriter } from '@tarnway/core/backup/zip-writer';
import { formatWaypointsGpx, generateRouteGpx } from '@tarnway/core/formats/gpx-writer';
import type { ProgressCallback } from '@tarnway/core/formats/types';
import { buildFileName } from '@tarnway/core/text/file-name';
import type { CustomSource } from '@tarnway/core/tiles/custom-source';
import { format } from 'date-fns/format';
import { t } from 'i18next';
import { createActivityRepository } from '../../database/activity-repository';
import { PAGE_ROW_COUNT } from '../../database/track-rows';
import { shareExportFile } from '../file-export/export-file';
import { DATA_FILE_NAME } from './backup-format';
import { generateBackupLines, requireRoute, type BackupContent } from './generate-backup-lines';
import type { UserDataContext } from './types';

/** For the progress: how many records of the data file take as long as a GPX point, and as a typical route. */
const GPX_POINT_WEIGHT = 4;
const ROUTE_WEIGHT = 5000;

/** A login before the host, a query parameter named like a credential, or a long token with digits anywhere. */
const CREDENTIAL_PATTERN = /\/\/[^/]*@|[?&][^=&]*(key|token|secret|auth|pass|sig)[^=&]*=|(?=[a-z]*\d)[a-z\d]{20}/i;

export function hasCredential(source: CustomSource): boolean {
  return CREDENTIAL_PATTERN.test(source.urlTemplate);
}

function formatDate(timeMs: number): string {
  return format(timeMs, 'yyyy-MM-dd');
}

/** Lists oldest first, so that a restore inserts in the original order. */
async function listContent({ database, routes, waypoints, mapSources }: UserDataContext): Promise<BackupContent> {
  const routeItems = (await routes.listRoutes()).reverse();
  const routeIds = new Set(routeItems.map((route) => route.id));
  return {
    activities: await createActivityRepository(database).listAllSaved(),
    routes: routeItems,
    waypoints: (await waypoints.listWaypoints()).filter(({ routeId }) => routeId === null || routeIds.has(routeId)),
    mapSources: mapSources.listCustomSources().filter((source) => !hasCredential(source)),
  };
}

/** Numbers equal names, also on a file system that ignores case. */
function createPathBuilder(): (directory: string, name: string) => string {
  const usedPaths = new Set<string>();
  return (directory, name) => {
    const basePath = `${directory}/${buildFileName(name, 'gpx')}`;
    let path = basePath;
    for (let copyNumber = 2; usedPaths.has(path.toLowerCase()); copyNumber++) {
      path = basePath.replace(/\.gpx$/, ` (${copyNumber}).gpx`);
    }
    usedPaths.add(path.toLowerCase());
    return path;
  };
}

async function writeEntries(
  context: UserDataContext,
  content: BackupContent,
  zip: ZipWriter,
  onRecords: (recordCount: number) => void,
) {
  async function* generateDataChunks() {
    for await (const line of generateBackupLines(context, content)) {
      if (line.kind === 'rows') onRecords(line.points.length + line.samples.length);
      yield `${JSON.stringify(line)}\n`;
    }
  }

  async function* generateGpxChunks(activityId: string, pointCount: number) {
    let remainingCount = pointCount;
    for await (const chunk of context.activities.generateGpxChunks(activityId)) {
      yield chunk;
      const pagePointCount = Math.min(remainingCount, PAGE_ROW_COUNT);
      remainingCount -= pagePointCount;
      onRecords(GPX_POINT_WEIGHT * pagePointCount);
    }
  }

  const buildPath = createPathBuilder();
  const listWaypoints = (routeId: string | null) =>
    content.waypoints.filter((waypoint) => waypoint.routeId === routeId);
  await zip.addEntry(DATA_FILE_NAME, generateDataChunks());
  for (const { id, name, startedAtMs, accumulator } of content.activities) {
    if (accumulator.pointCount === 0) continue;
    await zip.addEntry(
      buildPath('activities', `${formatDate(startedAtMs)} ${name}`),
      generateGpxChunks(id, accumulator.pointCount),
    );
  }
  for (const { id, name } of content.routes) {
    await zip.addEntry(buildPath('routes', name), generateRouteGpx(await requireRoute(context, id), listWaypoints(id)));
    onRecords(ROUTE_WEIGHT);
  }
  if (listWaypoints(null).length > 0) await zip.addEntry('waypoints.gpx', [formatWaypointsGpx(listWaypoints(null))]);
}

function estimateRecordCount({ activities, routes }: BackupContent): number {
  return activities.reduce(
    (sum, { accumulator }) => sum + accumulator.sampleCount + (1 + GPX_POINT_WEIGHT) * accumulator.pointCount,
    ROUTE_WEIGHT * routes.length,
  );
}

/** Streams everything into one zip file and opens the share sheet. A rejection of `onProgress` leaves no file. */
export async function exportBackup(context: UserDataContext, onProgress: ProgressCallback): Promise<void> {
  const { fileStorage, clock } = context.services;
  const content = await listContent(context);
  const totalCount = Math.max(1, estimateRecordCount(content));
  let writtenCount = 0;
  await shareExportFile(fileStorage, {
    name: t('userData.export.fileName', { date: formatDate(clock.getNowMs()) }),
    extension: 'zip',
    mimeType: 'application/zip',
    async writeContent(writeChunk) {
      const zip = createZipWriter(async (bytes) => {
        await writeChunk(bytes);
        await onProgress(writtenCount / totalCount);
      });
      await writeEntries(context, content, zip, (recordCount) => (writtenCount += recordCount));
      await zip.finishArchive();
    },
  });
}
