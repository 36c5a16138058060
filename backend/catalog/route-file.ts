import { hash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseRouteType, type RouteType } from '@tarnway/core/api/search';
import { assertByteCount } from '@tarnway/core/formats/file-error';
import { toRouteLine } from '@tarnway/core/formats/file-line';
import { MAX_GPX_BYTE_COUNT } from '@tarnway/core/formats/limits';
import { readTrackFile } from '@tarnway/core/formats/read-track-file';
import { computeBoundingBox } from '@tarnway/core/geo/bounding-box';
import { splitIntoSegments } from '@tarnway/core/route/route-line';
import type { RouteLine } from '@tarnway/core/route/types';
import type { CatalogSource } from './catalog-route';
import { chainLines } from './chain-lines';
import { createWaypointFinder } from './waypoint-finder';

const MAX_WAYPOINT_OFFSET_M = 1000;
const ID_LENGTH = 16;

/** The name and the approximate extent identify a line, so that a renamed or retouched file replaces its routes. */
function computeSourceId(name: string, { geometry }: RouteLine, lineIndex: number): string {
  const extent = computeBoundingBox(geometry).map((degrees) => degrees.toFixed(3));
  return `file-${hash('sha256', JSON.stringify([name, lineIndex, extent])).slice(0, ID_LENGTH)}`;
}

/** Rejects with a `FileError` if the app's reader refuses the file. */
export async function readRouteFile(filePath: string, defaultType: RouteType): Promise<CatalogSource[]> {
  assertByteCount((await stat(filePath)).size, MAX_GPX_BYTE_COUNT);
  const file = await readTrackFile(await readFile(filePath));
  const findWaypoints = createWaypointFinder(file.waypoints, MAX_WAYPOINT_OFFSET_M);
  return file.lines.map((line, lineIndex) => {
    const name = line.name || file.name || path.parse(filePath).name;
    const routeLine = toRouteLine(line.points);
    return {
      id: computeSourceId(name, routeLine, lineIndex),
      name,
      type: parseRouteType(line.activityType) ?? defaultType,
      lines: chainLines(splitIntoSegments(routeLine)),
      isClipped: false,
      findWaypoints,
    };
  });
}
