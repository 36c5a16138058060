import type { RouteDetail, RouteResult } from '@tarnway/core/api/search';
import type { Queryable } from '../database/database';
import { computeProjectionScale, projectPosition } from '../search/route-sections';
import type { RouteQuery, RouteRepository } from './types';

/** The search widens until it has enough routes, so that a dense area reads only the sections nearby. */
const RADIUS_FRACTIONS = [0.05, 0.2, 0.5];

const SUMMARY_COLUMNS_SQL = 'id, name, type, length_m AS "lengthM", ascent_m AS "ascentM"';

/** $1 and $2 are the center and $3 the radius, in projected meters. $6 is the scale of the projection. */
const FIND_DISTANCES_SQL = `
  SELECT route_id AS id, round(min(line <-> point($1, $2)) / $6) AS "distanceM"
  FROM route_sections
  WHERE bounds && box(point($1 - $3::float8, $2 - $3), point($1 + $3, $2 + $3)) AND ($4::text IS NULL OR type = $4)
  GROUP BY route_id HAVING min(line <-> point($1, $2)) <= $3
  ORDER BY "distanceM", id LIMIT $5`;

const READ_RESULTS_SQL = `
  SELECT ${SUMMARY_COLUMNS_SQL}, simplified_geometry AS geometry, "distanceM"
  FROM unnest($1::text[], $2::float8[]) AS distances(route_id, "distanceM") JOIN routes ON id = route_id
  ORDER BY "distanceM", id`;

type RouteDistance = Pick<RouteResult, 'id' | 'distanceM'>;

export function createRouteRepository(database: Queryable): RouteRepository {
  function findDistances({ near, type, radiusM, maxCount }: RouteQuery): Promise<RouteDistance[]> {
    const { x, y } = projectPosition(near);
    const scale = computeProjectionScale(near);
    return database.runQuery({ text: FIND_DISTANCES_SQL, values: [x, y, radiusM * scale, type, maxCount, scale] });
  }

  async function findNearestDistances(query: RouteQuery): Promise<RouteDistance[]> {
    for (const fraction of RADIUS_FRACTIONS) {
      const distances = await findDistances({ ...query, radiusM: query.radiusM * fraction });
      if (distances.length === query.maxCount) return distances;
    }
    return findDistances(query);
  }

  return {
    async findNearestRoutes(query) {
      const distances = await findNearestDistances(query);
      return database.runQuery<RouteResult>({
        text: READ_RESULTS_SQL,
        values: [distances.map(({ id }) => id), distances.map(({ distanceM }) => distanceM)],
      });
    },

    async readRoute(id) {
      const [route] = await database.runQuery<RouteDetail>({
        text: `SELECT ${SUMMARY_COLUMNS_SQL}, geometry, segment_start_indexes AS "segmentStartIndexes", waypoints
               FROM routes WHERE id = $1`,
        values: [id],
      });
      return route ?? null;
    },
  };
}
