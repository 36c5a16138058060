import path from 'node:path';
import { loadBundledPlaces } from '@tarnway/backend/catalog/bundled-places';
import { importCatalog } from '@tarnway/backend/catalog/import-catalog';
import { createPostgresRepositories } from '@tarnway/backend/repositories/postgres-repositories';
import { placesResponseSchema, routeDetailSchema, routesResponseSchema } from '@tarnway/core/api/search';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { createDevBackend } from '../../backend/dev-backend';
import { createMigratedDatabase, type TestDatabase } from '../../testing/test-database';
import type { CorpusResult, CorpusSet } from '../corpus-set';

const INPUT_DIRECTORIES = ['osm', 'routes'];
const MIN_LOCAL_HIKE_COUNT = 5;
const LOCAL_RADIUS_M = 3000;

/** The lowest and highest ground in and around Liechtenstein. */
const LOCAL_ELEVATIONS_M = { minimum: 400, maximum: 2600 };

function ignoreProgress(): void {}

function createResult(name: string, isMatch: boolean, mismatchDetail: string): CorpusResult {
  return { name, isMatch, detail: isMatch ? undefined : mismatchDetail };
}

async function searchHikes(app: FastifyInstance, query: string) {
  const [place] = v.parse(placesResponseSchema, (await app.inject({ url: '/places', query: { q: query } })).json());
  if (!place) return [];
  return v.parse(routesResponseSchema, (await app.inject(`/routes?near=${place.lat},${place.lon}&type=hike`)).json());
}

async function checkTrail(app: FastifyInstance, query: string, expectedName: RegExp): Promise<CorpusResult> {
  const names = (await searchHikes(app, query)).map(({ name }) => name);
  return createResult(
    query,
    names.some((name) => expectedName.test(name)),
    `expected ${expectedName}, got [${names}]`,
  );
}

async function checkLocalHikes(app: FastifyInstance): Promise<CorpusResult> {
  const results = (await searchHikes(app, 'vaduz')).filter(({ distanceM }) => distanceM <= LOCAL_RADIUS_M);
  const responses = await Promise.all(results.map(({ id }) => app.inject(`/routes/${id}`)));
  const invalidCount = responses
    .flatMap((response) => v.parse(routeDetailSchema, response.json()).geometry)
    .filter(([, , ele = 0]) => ele < LOCAL_ELEVATIONS_M.minimum || ele > LOCAL_ELEVATIONS_M.maximum).length;
  const isMatch = results.length >= MIN_LOCAL_HIKE_COUNT && invalidCount === 0;
  return createResult('vaduz', isMatch, `${results.length} local hikes, ${invalidCount} missing or wrong elevations`);
}

async function importAndCountRoutes(database: TestDatabase, corpusDirectory: string): Promise<number> {
  const inputPaths = INPUT_DIRECTORIES.map((directory) => path.join(corpusDirectory, directory));
  await importCatalog(database, { inputPaths, defaultType: 'hike', logProgress: ignoreProgress });
  return (await database.runQuery({ text: 'SELECT id FROM routes' })).length;
}

export const corpusSet: CorpusSet = {
  name: 'route-search',
  requiredPaths: INPUT_DIRECTORIES,
  async checkSet(corpusDirectory) {
    const database = await createMigratedDatabase();
    const { app } = await createDevBackend({ repositories: createPostgresRepositories(database) });
    try {
      await loadBundledPlaces(database, ignoreProgress);
      const firstCount = await importAndCountRoutes(database, corpusDirectory);
      const secondCount = await importAndCountRoutes(database, corpusDirectory);
      return [
        createResult('repeated import', firstCount === secondCount, `${firstCount} routes, then ${secondCount}`),
        await checkLocalHikes(app),
        await checkTrail(app, 'Courmayeur', /^Tour du Mont Blanc$/),
        await checkTrail(app, 'Burgos', /^Camino.*Franc[eé]s/),
      ];
    } finally {
      await app.close();
      await database.dropDatabase();
    }
  },
};
