import { toCoordinate } from '@tarnway/core/geo/coordinate';
import type { Coordinate, LatLon } from '@tarnway/core/geo/types';
import type { WaypointFields } from '@tarnway/core/route/types';
import { sampleElevationM } from './elevation';
import { convertTerrainToLatLon, type TerrainPoint } from './projection';
import { PLACE_DEFINITIONS, TRAIL_DEFINITIONS, type PlaceDefinition, type TrailDefinition } from './sample-definitions';
import { buildTrailPoints } from './trail-geometry';

export interface SampleTrail extends Pick<TrailDefinition, 'id' | 'name' | 'type'> {
  /** Every coordinate has the terrain's elevation. */
  geometry: Coordinate[];
  /** They lie on the trail, in its direction. */
  waypoints: WaypointFields[];
  start: LatLon;
}

export interface SamplePlace extends Pick<PlaceDefinition, 'name' | 'kind'>, LatLon {
  ele: number;
}

function locatePoint(point: TerrainPoint): LatLon & { ele: number } {
  return { ...convertTerrainToLatLon(point), ele: Math.round(sampleElevationM(...point) * 10) / 10 };
}

function findNearestPoint(points: readonly TerrainPoint[], [x, y]: TerrainPoint): TerrainPoint {
  const measureDistanceM = (point: TerrainPoint) => Math.hypot(point[0] - x, point[1] - y);
  return points.reduce((nearest, point) => (measureDistanceM(point) < measureDistanceM(nearest) ? point : nearest));
}

function buildTrail({ id, name, type, controlPoints, switchbackAmplitudeM, waypoints }: TrailDefinition): SampleTrail {
  const points = buildTrailPoints(controlPoints, switchbackAmplitudeM);
  const [startPoint] = points;
  if (!startPoint) throw new RangeError(`controlPoints of trail ${id} must not be empty`);
  return {
    id,
    name,
    type,
    geometry: points.map((point) => toCoordinate(locatePoint(point))),
    waypoints: waypoints.map(({ point, ...fields }) => ({
      ...fields,
      ...convertTerrainToLatLon(findNearestPoint(points, point)),
    })),
    start: convertTerrainToLatLon(startPoint),
  };
}

const [mainDefinition, ...otherDefinitions] = TRAIL_DEFINITIONS;

/** A hiking loop that starts and ends at `TRAILHEAD`. */
export const MAIN_TRAIL = buildTrail(mainDefinition);

export const SAMPLE_TRAILS: readonly SampleTrail[] = [MAIN_TRAIL, ...otherDefinitions.map(buildTrail)];

export const TRAILHEAD: LatLon = MAIN_TRAIL.start;

export const SAMPLE_PLACES: readonly SamplePlace[] = PLACE_DEFINITIONS.map(({ point, ...fields }) => ({
  ...fields,
  ...locatePoint(point),
}));
