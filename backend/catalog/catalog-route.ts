import type { RouteDetail, RouteType } from '@tarnway/core/api/search';
import type { Coordinate } from '@tarnway/core/geo/types';
import { computeRouteLengthM } from '@tarnway/core/route/measure-route';
import type { RouteLine } from '@tarnway/core/route/types';
import { MAX_NAME_LENGTH } from '@tarnway/core/text/name';
import { normalizeName } from '@tarnway/core/text/normalize-text';
import { addElevation, createElevationTotals } from '@tarnway/core/track/elevation-totals';
import { round } from 'es-toolkit';
import type { ElevationModel } from './srtm';
import type { WaypointFinder } from './waypoint-finder';

export const MIN_ROUTE_LENGTH_M = 300;

/** About 0.1 m. */
const DEGREE_FRACTION_DIGIT_COUNT = 6;

/** One OpenStreetMap relation, or one line of a file. */
export interface CatalogSource {
  /** The same in every import of this source. */
  id: string;
  name: string;
  type: RouteType;
  /** The parts between long gaps. */
  lines: RouteLine[];
  /** True if the extract lacks some ways of the relation. */
  isClipped: boolean;
  findWaypoints: WaypointFinder;
}

export function measureCatalogRoute(route: Omit<RouteDetail, 'lengthM' | 'ascentM'>): RouteDetail {
  const totals = createElevationTotals();
  for (const [, , ele] of route.geometry) addElevation(totals, ele);
  const ascentM = totals.minEle === null ? null : Math.round(totals.ascentM);
  return { ...route, lengthM: Math.round(computeRouteLengthM(route)), ascentM };
}

function completeCoordinate([lon, lat, fileEle]: Coordinate, elevationModel: ElevationModel): Coordinate {
  const ele = fileEle ?? elevationModel.getElevationM({ lat, lon });
  const position: [number, number] = [round(lon, DEGREE_FRACTION_DIGIT_COUNT), round(lat, DEGREE_FRACTION_DIGIT_COUNT)];
  return ele === null ? position : [...position, round(ele, 1)];
}

function formatPartName(name: string, partIndex: number, partCount: number): string {
  const suffix = partCount > 1 ? ` (part ${partIndex + 1} of ${partCount})` : '';
  return normalizeName(name.slice(0, MAX_NAME_LENGTH - suffix.length)) + suffix;
}

/** Returns one route for each line of `source` that is at least `MIN_ROUTE_LENGTH_M` long. */
export function buildCatalogRoutes(source: CatalogSource, elevationModel: ElevationModel): RouteDetail[] {
  const lines = source.lines.filter((line) => computeRouteLengthM(line) >= MIN_ROUTE_LENGTH_M);
  return lines.map(({ geometry, segmentStartIndexes }, partIndex) =>
    measureCatalogRoute({
      id: `${source.id}-${partIndex + 1}`,
      name: formatPartName(source.name, partIndex, lines.length),
      type: source.type,
      segmentStartIndexes,
      geometry: geometry.map((coordinate) => completeCoordinate(coordinate, elevationModel)),
      waypoints: source.findWaypoints(geometry),
    }),
  );
}
