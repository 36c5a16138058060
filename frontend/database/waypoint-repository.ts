import type { Waypoint } from '@tarnway/core/route/types';
import { and, eq, getTableColumns, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Connection, Database } from './database';
import { routes, waypoints } from './schema/routes';

const INSERT_BATCH_SIZE = 100;

/** Skips a waypoint whose id exists. */
export async function insertWaypoints(connection: Connection, rows: readonly Waypoint[]): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += INSERT_BATCH_SIZE) {
    const batch = rows.slice(startIndex, startIndex + INSERT_BATCH_SIZE);
    await connection.insert(waypoints).values(batch).onConflictDoNothing();
  }
}

export function createWaypointRepository({ runQuery }: Database) {
  function selectVisibleWaypoints(condition?: SQL): Promise<Waypoint[]> {
    return runQuery((connection) =>
      connection
        .select(getTableColumns(waypoints))
        .from(waypoints)
        .leftJoin(routes, eq(routes.id, waypoints.routeId))
        .where(and(condition, or(isNull(waypoints.routeId), eq(routes.state, 'saved'))))
        .orderBy(sql`${waypoints}.rowid`),
    );
  }

  return {
    listWaypoints: () => selectVisibleWaypoints(),
    listRouteWaypoints: (routeId: string) => selectVisibleWaypoints(eq(waypoints.routeId, routeId)),
    async readWaypoint(waypointId: string): Promise<Waypoint | null> {
      const [waypoint] = await selectVisibleWaypoints(eq(waypoints.id, waypointId));
      return waypoint ?? null;
    },
    insertWaypoint: (waypoint: Waypoint) => runQuery((connection) => insertWaypoints(connection, [waypoint])),
    async updateWaypoint({ id, ...values }: Waypoint): Promise<void> {
      await runQuery((connection) => connection.update(waypoints).set(values).where(eq(waypoints.id, id)));
    },
    async deleteWaypoint(waypointId: string): Promise<void> {
      await runQuery((connection) => connection.delete(waypoints).where(eq(waypoints.id, waypointId)));
    },
    async deleteAllWaypoints(): Promise<void> {
      await runQuery((connection) => connection.delete(waypoints));
    },
  };
}
