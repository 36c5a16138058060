import type { RouteDetail } from '@tarnway/core/api/search';
import { chunk } from 'es-toolkit';
import type { Database, Queryable } from '../database/database';
import { buildPlaceTerms, type CatalogPlace } from '../search/place-terms';
import { buildPreviewGeometry, buildSectionPaths } from '../search/route-sections';

const PLACES_PER_STATEMENT = 5000;

/** Takes the region and country from the nearest bundled place within about 30 km. */
const ASSIGN_AREA_SQL = `
  UPDATE places SET (region, country) = (
    SELECT region, country FROM places AS neighbor
    WHERE neighbor.id LIKE 'geonames-%'
      AND neighbor.lat BETWEEN places.lat - 0.3 AND places.lat + 0.3
      AND neighbor.lon BETWEEN places.lon - 0.5 AND places.lon + 0.5
    ORDER BY (neighbor.lat - places.lat) ^ 2 + ((neighbor.lon - places.lon) * cosd(places.lat)) ^ 2
    LIMIT 1
  )
  WHERE id = ANY($1)`;

/** The keys of `rows` are column names. */
async function insertRows(connection: Queryable, tableName: string, rows: readonly object[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).join(', ');
  await connection.runQuery({
    text: `INSERT INTO ${tableName} (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::${tableName}, $1)`,
    values: [JSON.stringify(rows, removeInvalidCharacters)],
  });
}

/** PostgreSQL text cannot hold U+0000 or a lone surrogate. */
function removeInvalidCharacters(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/[\0\p{Surrogate}]/gu, '') : value;
}

export async function insertRoutes(connection: Queryable, sourceId: string, routes: readonly RouteDetail[]) {
  const routeRows = routes.map(({ lengthM, ascentM, segmentStartIndexes, ...route }) => ({
    ...route,
    source_id: sourceId,
    length_m: lengthM,
    ascent_m: ascentM,
    segment_start_indexes: segmentStartIndexes,
    simplified_geometry: buildPreviewGeometry(route.geometry),
  }));
  const sectionRows = routes.flatMap(({ id, type, geometry }) =>
    buildSectionPaths(geometry).map((line) => ({ route_id: id, type, line })),
  );
  await insertRows(connection, 'routes', routeRows);
  await insertRows(connection, 'route_sections', sectionRows);
}

export function replaceRoutes(database: Database, sourceId: string, routes: readonly RouteDetail[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runQuery({ text: 'DELETE FROM routes WHERE source_id = $1', values: [sourceId] });
    await insertRoutes(transaction, sourceId, routes);
  });
}

export async function readSourceLengthM(connection: Queryable, sourceId: string): Promise<number> {
  const [row] = await connection.runQuery<{ length_m: number | null }>({
    text: 'SELECT sum(length_m)::float8 AS length_m FROM routes WHERE source_id = $1',
    values: [sourceId],
  });
  return row?.length_m ?? 0;
}

async function replacePlaceBatch(transaction: Queryable, places: readonly CatalogPlace[]): Promise<void> {
  const placeRows = places.map(({ id, name, kind, region, country, lat, lon, ele }) => {
    return { id, name, kind, region, country, lat, lon, ele };
  });
  const termRows = places.flatMap((place) => buildPlaceTerms(place).map((term) => ({ place_id: place.id, ...term })));
  const idsWithoutArea = places.filter(({ country }) => country === null).map(({ id }) => id);
  await transaction.runQuery({ text: 'DELETE FROM places WHERE id = ANY($1)', values: [places.map(({ id }) => id)] });
  await insertRows(transaction, 'places', placeRows);
  await insertRows(transaction, 'place_terms', termRows);
  await transaction.runQuery({ text: ASSIGN_AREA_SQL, values: [idsWithoutArea] });
}

/** Stores all `places` or none. */
export function replacePlaces(database: Database, places: readonly CatalogPlace[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const batch of chunk(places, PLACES_PER_STATEMENT)) await replacePlaceBatch(transaction, batch);
  });
}

/** Gives the planner current statistics and enables index-only scans, without waiting for autovacuum. */
export async function analyzeCatalog(database: Database): Promise<void> {
  await database.runQuery({ text: 'VACUUM ANALYZE places, place_terms, routes, route_sections' });
}
