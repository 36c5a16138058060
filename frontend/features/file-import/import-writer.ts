import { combineIntoRouteLine } from '@tarnway/core/formats/file-line';
import { scaleProgress } from '@tarnway/core/formats/progress';
import type { ProgressCallback } from '@tarnway/core/formats/types';
import { createNearestOutlineFinder } from '@tarnway/core/route/outline';
import type { Waypoint } from '@tarnway/core/route/types';
import { publishActivities } from '../../database/activity-repository';
import type { FeatureContext } from '../feature-context';
import { createsRoutes, getImportOutcome, listImportableWaypoints } from './import-selection';
import type { FileImportDependencies, ImportPreview, ImportResult, ImportSelection, PreviewLine } from './types';

/** Stores the selection whole or not at all: its lines stay hidden until one transaction publishes them. */
export async function writeImport(
  { services, routes, activities }: FileImportDependencies & Pick<FeatureContext, 'services'>,
  { preview, selection }: { preview: ImportPreview; selection: ImportSelection },
  onProgress: ProgressCallback,
): Promise<ImportResult> {
  const { target, lines, isCombined } = selection;
  const routeIds: string[] = [];
  const activityIds: string[] = [];

  async function stageRoute(name: string, parts: PreviewLine[], onRouteProgress: ProgressCallback): Promise<void> {
    const id = services.generateId();
    routeIds.push(id);
    const header = { id, name, source: 'import' as const, createdAtMs: services.clock.getNowMs() };
    const originKey = `file:${parts.map((part) => part.fingerprint).join('')}`;
    const summary = parts.length === 1 ? parts[0]?.summary : undefined;
    const line = combineIntoRouteLine(parts.map((part) => part.points));
    await routes.stageRoute({ ...header, ...line, originKey, summary }, onRouteProgress);
  }

  async function stageLine(line: PreviewLine, onLineProgress: ProgressCallback): Promise<void> {
    if (target === 'route') return stageRoute(line.name, [line], onLineProgress);
    const type = selection.activityType ?? line.activityType;
    activityIds.push(await activities.stageActivity({ name: line.name, type, points: line.points }, onLineProgress));
  }

  async function stageLines(): Promise<void> {
    if (createsRoutes(selection) && isCombined && lines.length > 1) return stageRoute(preview.title, lines, onProgress);
    for (const [index, line] of lines.entries()) {
      await stageLine(line, scaleProgress(onProgress, index / lines.length, (index + 1) / lines.length));
    }
  }

  function buildWaypoints(): Waypoint[] {
    if (!selection.hasWaypoints) return [];
    const findRouteIndex =
      routeIds.length > 1 ? createNearestOutlineFinder(lines.map(({ summary }) => summary.outline)) : () => 0;
    return listImportableWaypoints(preview, selection).map((waypoint) => ({
      ...waypoint,
      id: services.generateId(),
      routeId: routeIds[findRouteIndex(waypoint)] ?? null,
    }));
  }

  try {
    await stageLines();
    await onProgress(1);
    await routes.publishRoutes({
      routeIds,
      waypoints: buildWaypoints(),
      extendTransaction: (connection) => publishActivities(connection, activityIds),
    });
  } catch (error) {
    await routes.discardStagedRoutes(routeIds);
    await activities.discardStagedActivities(activityIds);
    throw error;
  }
  if (activityIds.length > 0) activities.incrementRevision();
  return { ...getImportOutcome(preview, selection), ids: routeIds.concat(activityIds) };
}
