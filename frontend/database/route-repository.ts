import type { ProgressCallback } from '@tarnway/core/formats/types';
import type { Coordinate } from '@tarnway/core/geo/types';
import { reverseRouteLine } from '@tarnway/core/route/route-line';
import type { Route, RouteListItem, RouteOverview, RouteSummary } from '@tarnway/core/route/types';
import { and, desc, eq, inArray, ne, not, sql } from 'drizzle-orm';
import type { Connection, Database } from './database';
import { routeChunks, routes, waypoints, type RouteState } from './schema/routes';

/** One chunk is one statement, which is the longest that a fix waits behind a route. */
const CHUNK_COORDINATE_COUNT = 2500;

const HEADER_COLUMNS = {
  id: routes.id,
  name: routes.name,
  source: routes.source,
  originKey: routes.originKey,
  lengthM: routes.lengthM,
  createdAtMs: routes.createdAtMs,
};

function matchRoutes(routeIds: readonly string[], state: RouteState) {
  return and(inArray(routes.id, routeIds), eq(routes.state, state));
}

/** Resolves to whether any of the routes was in the state `transition.from`. */
export async function updateRouteState(
  connection: Connection,
  routeIds: readonly string[],
  transition: { from: RouteState; to: RouteState },
): Promise<boolean> {
  const updatedRows = await connection
    .update(routes)
    .set({ state: transition.to })
    .where(matchRoutes(routeIds, transition.from))
    .returning({ id: routes.id });
  return updatedRows.length > 0;
}

export function createRouteRepository({ runQuery }: Database) {
  async function readGeometry(routeId: string, onChunk?: () => Promise<void>): Promise<Coordinate[]> {
    const geometry: Coordinate[] = [];
    for (let chunkIndex = 0; geometry.length === chunkIndex * CHUNK_COORDINATE_COUNT; chunkIndex++) {
      const isChunk = and(eq(routeChunks.routeId, routeId), eq(routeChunks.chunkIndex, chunkIndex));
      const [chunk] = await runQuery((connection) => connection.select().from(routeChunks).where(isChunk));
      geometry.push(...(chunk?.coordinates ?? []));
      await onChunk?.();
    }
    return geometry;
  }

  async function insertGeometry(routeId: string, geometry: Coordinate[], onProgress: ProgressCallback): Promise<void> {
    for (let startIndex = 0; startIndex < geometry.length; startIndex += CHUNK_COORDINATE_COUNT) {
      await onProgress(startIndex / geometry.length);
      const chunkIndex = startIndex / CHUNK_COORDINATE_COUNT;
      const coordinates = geometry.slice(startIndex, startIndex + CHUNK_COORDINATE_COUNT);
      await runQuery((connection) => connection.insert(routeChunks).values({ routeId, chunkIndex, coordinates }));
    }
  }

  return {
    listRoutes(): Promise<RouteListItem[]> {
      return runQuery((connection) =>
        connection
          .select({
            ...HEADER_COLUMNS,
            elevation: routes.elevation,
            thumbnail: routes.thumbnail,
            waypointCount: connection.$count(waypoints, eq(waypoints.routeId, routes.id)),
          })
          .from(routes)
          .where(eq(routes.state, 'saved'))
          .orderBy(desc(routes.createdAtMs), desc(sql`rowid`)),
      );
    },
    async readRouteOverview(routeId: string): Promise<RouteOverview | null> {
      const columns = { ...HEADER_COLUMNS, elevation: routes.elevation, outline: routes.outline };
      const isRoute = matchRoutes([routeId], 'saved');
      const [row] = await runQuery((connection) => connection.select(columns).from(routes).where(isRoute));
      return row ?? null;
    },
    async readRoute(routeId: string, onChunk?: () => Promise<void>): Promise<Route | null> {
      // The row is read last: if it still exists, no deletion has cut the geometry short.
      const geometry = await readGeometry(routeId, onChunk);
      const { isReversed, segmentStartIndexes } = routes;
      const columns = { header: HEADER_COLUMNS, isReversed, segmentStartIndexes };
      const isRoute = matchRoutes([routeId], 'saved');
      const [row] = await runQuery((connection) => connection.select(columns).from(routes).where(isRoute));
      if (!row) return null;
      const line = { geometry, segmentStartIndexes: row.segmentStartIndexes };
      return { ...row.header, ...(row.isReversed ? reverseRouteLine(line) : line) };
    },
    /** Replaces a hidden route with the same id. */
    async insertStagedRoute({ geometry, ...row }: Route & RouteSummary, onProgress: ProgressCallback): Promise<void> {
      await runQuery(async (connection) => {
        await connection.delete(routes).where(and(eq(routes.id, row.id), ne(routes.state, 'saved')));
        await connection.insert(routes).values({ ...row, state: 'staged', isReversed: false });
      });
      await insertGeometry(row.id, geometry, onProgress);
    },
    async renameRoute(routeId: string, name: string): Promise<void> {
      await runQuery((connection) => connection.update(routes).set({ name }).where(eq(routes.id, routeId)));
    },
    async reverseRoute(routeId: string, reversedSummary: RouteSummary): Promise<void> {
      const values = { ...reversedSummary, isReversed: not(routes.isReversed) };
      await runQuery((connection) => connection.update(routes).set(values).where(eq(routes.id, routeId)));
    },
    async purgeRoutes(routeIds: readonly string[], state: RouteState): Promise<void> {
      for (const routeId of routeIds) {
        await runQuery((connection) => connection.delete(routes).where(matchRoutes([routeId], state)));
      }
    },
    async purgeHiddenRoutes(): Promise<void> {
      await runQuery((connection) => connection.delete(routes).where(ne(routes.state, 'saved')));
    },
    async deleteAllRoutes(): Promise<void> {
      await runQuery((connection) => connection.delete(routes));
    },
  };
}
