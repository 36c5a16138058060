import type { WaypointFields } from '@tarnway/core/route/types';
import type { ImportOutcome, ImportPreview, ImportSelection, ImportTarget, PreviewLine } from './types';

/** A file with more lines than this is usually one trail, exported piece by piece. */
const MAX_SEPARATE_LINE_COUNT = 40;

export function canImportLine(line: PreviewLine, target: ImportTarget): boolean {
  return target === 'route' || line.isTimed;
}

/** Selects everything that has not been imported before. */
export function createDefaultSelection(preview: ImportPreview, target: ImportTarget): ImportSelection {
  const lines = preview.lines.filter((line) => canImportLine(line, target) && line.savedIds[target] === null);
  const hasWaypoints = lines.length > 0 || (preview.lines.length === 0 && preview.unsavedWaypoints.length > 0);
  return { target, lines, isCombined: lines.length > MAX_SEPARATE_LINE_COUNT, hasWaypoints, activityType: null };
}

export function createsRoutes({ target, lines }: ImportSelection): boolean {
  return target === 'route' && lines.length > 0;
}

/** A new route gets all waypoints of the file. Standalone waypoints are not stored twice. */
export function listImportableWaypoints(preview: ImportPreview, selection: ImportSelection): WaypointFields[] {
  return createsRoutes(selection) ? preview.waypoints : preview.unsavedWaypoints;
}

export function getImportOutcome(preview: ImportPreview, selection: ImportSelection): ImportOutcome {
  const { target, lines, isCombined, hasWaypoints } = selection;
  if (lines.length === 0) return { kind: 'waypoints', count: hasWaypoints ? preview.unsavedWaypoints.length : 0 };
  return { kind: target, count: target === 'route' && isCombined ? 1 : lines.length };
}
