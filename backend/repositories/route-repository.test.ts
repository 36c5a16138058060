import { toCoordinate } from '@tarnway/core/geo/coordinate';
import { computeDestination } from '@tarnway/core/geo/sphere';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createMemoryRoutes } from '../../dev/backend/memory-catalog';
import { SAMPLE_CATALOG_ROUTES } from '../../dev/backend/sample-catalog';
import { TRAILHEAD } from '../../dev/terrain/sample-trails';
import { createMigratedDatabase } from '../../dev/testing/test-database';
import { measureCatalogRoute } from '../catalog/catalog-route';
import { replaceRoutes } from '../catalog/catalog-writer';
import { createRouteRepository } from './route-repository';

const QUERY = { near: TRAILHEAD, type: null, radiusM: 30_000, maxCount: 20 };

let database;

/** A north-south line whose midpoint is `distanceM` east of `origin`. */
function createRoute(id, distanceM, { lengthM = 2000, type = 'hike', origin = TRAILHEAD } = {}) {
  const midpoint = computeDestination(origin, 90, distanceM);
  const geometry = [0, 180].map((bearingDeg) => toCoordinate(computeDestination(midpoint, bearingDeg, lengthM / 2)));
  return measureCatalogRoute({ id, name: id, type, geometry, segmentStartIndexes: [0], waypoints: [] });
}

async function storeRoutes(routes) {
  await replaceRoutes(database, 'test', routes);
  return createRouteRepository(database);
}

async function findIds(routes, query = {}) {
  const results = await (await storeRoutes(routes)).findNearestRoutes({ ...QUERY, ...query });
  return results.map(({ id }) => id);
}

beforeAll(async () => {
  database = await createMigratedDatabase();
});
afterAll(() => database?.dropDatabase());

it('finds a long trail from its midpoint, before a short one that starts nearer', async () => {
  expect(await findIds([createRoute('short', 900), createRoute('trail', 300, { lengthM: 400_000 })])).toEqual([
    'trail',
    'short',
  ]);
});

it('finds nothing beyond radiusM', async () => {
  expect(await findIds([createRoute('inside', 29_500), createRoute('outside', 30_500)])).toEqual(['inside']);
});

it('filters by type', async () => {
  const routes = [createRoute('hike', 100), createRoute('ride', 5000, { type: 'bike' })];
  expect(await findIds(routes, { type: 'bike' })).toEqual(['ride']);
});

it('returns the nearest maxCount routes', async () => {
  const routes = [9000, 1000, 7000, 3000].map((distanceM) => createRoute(`at-${distanceM}`, distanceM));
  expect(await findIds(routes, { maxCount: 3 })).toEqual(['at-1000', 'at-3000', 'at-7000']);
});

it('finds a route across the antimeridian', async () => {
  const near = { lat: -16.8, lon: 179.99 };
  expect(await findIds([createRoute('taveuni', 5000, { origin: near })], { near })).toEqual(['taveuni']);
});

it('measures distances within 20 m and 0.5% of a search over the full geometry', async () => {
  const repositories = [await storeRoutes(SAMPLE_CATALOG_ROUTES), createMemoryRoutes(SAMPLE_CATALOG_ROUTES)];
  await fc.assert(
    fc.asyncProperty(fc.nat(359), fc.nat(20_000), async (bearingDeg, offsetM) => {
      const query = { ...QUERY, near: computeDestination(TRAILHEAD, bearingDeg, offsetM) };
      const [results, expectedResults] = await Promise.all(
        repositories.map((repository) => repository.findNearestRoutes(query)),
      );
      expect(results).toHaveLength(SAMPLE_CATALOG_ROUTES.length);
      for (const { id, distanceM } of expectedResults) {
        const errorM = Math.abs(results.find((result) => result.id === id).distanceM - distanceM);
        expect(errorM).toBeLessThan(20 + 0.005 * distanceM);
      }
    }),
    { seed: 5, numRuns: 40 },
  );
});

it('returns simplified geometry in results', async () => {
  const [result] = await (await storeRoutes(SAMPLE_CATALOG_ROUTES.slice(0, 1))).findNearestRoutes(QUERY);
  expect(result.geometry.length).toBeLessThanOrEqual(120);
});

it('reads the full geometry and the waypoints by id', async () => {
  const [route] = SAMPLE_CATALOG_ROUTES;
  expect(await (await storeRoutes([route])).readRoute(route.id)).toEqual(route);
});
