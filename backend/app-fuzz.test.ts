import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import { createDevBackend } from '../dev/backend/dev-backend';
import { SAMPLE_CATALOG_PLACES, SAMPLE_CATALOG_ROUTES } from '../dev/backend/sample-catalog';
import { createApiSession } from '../dev/testing/live-api-client';
import { scaleRunCount } from '../dev/testing/run-count';
import { createMigratedDatabase } from '../dev/testing/test-database';
import { replacePlaces, replaceRoutes } from './catalog/catalog-writer';
import { createPostgresRepositories } from './repositories/postgres-repositories';

const FUZZ_OPTIONS = { seed: 5, numRuns: scaleRunCount(300) };

const textArbitrary = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary', maxLength: 120 }),
  fc.constantFrom('\0', "' OR 1=1 --", '%_\\', '../..', 'ﷺ'.repeat(50), 'heron\0tarn', 'a'.repeat(5000)),
);
const numberArbitrary = fc.oneof(fc.double(), fc.double({ min: -90, max: 90 }), fc.constantFrom(-180, -90, 0, 90, 180));
const timeArbitrary = fc.oneof(
  fc.date(),
  fc.constantFrom(
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    '2027-02-30T00:00:00Z',
    '2027-01-01T00:00:00Z',
  ),
);

let database, backend;
let requestCount = 0;

beforeAll(async () => {
  database = await createMigratedDatabase();
  await replacePlaces(database, SAMPLE_CATALOG_PLACES);
  await replaceRoutes(database, 'samples', SAMPLE_CATALOG_ROUTES);
});
afterAll(() => database?.dropDatabase());

beforeEach(async () => {
  backend = await createDevBackend({ repositories: createPostgresRepositories(database) });
});
afterEach(() => backend.app.close());

async function expectResultOrRefusal(request) {
  // A new client address for each request keeps the rate limit from answering in place of the endpoint.
  const remoteAddress = `2001:db8:${(requestCount++ % 0xffff).toString(16)}::1`;
  const response = await backend.app.inject({ ...request, remoteAddress });
  expect([200, 201, 204, 400, 401, 404, 413, 414, 415]).toContain(response.statusCode);
  if (response.statusCode >= 400) expect(response.json().message).toMatch(/\w/);
}

function assertAllRequests(requestArbitrary) {
  return fc.assert(fc.asyncProperty(requestArbitrary, expectResultOrRefusal), FUZZ_OPTIONS);
}

it('handles any place query', async () => {
  await assertAllRequests(textArbitrary.map((q) => ({ url: '/places', query: { q } })));
});

it('handles any route query', async () => {
  const near = fc.oneof(textArbitrary, fc.tuple(numberArbitrary, numberArbitrary).map(String));
  const type = fc.oneof(textArbitrary, fc.constantFrom('', 'hike'));
  await assertAllRequests(fc.record({ near, type }).map((query) => ({ url: '/routes', query: { ...query } })));
});

it('handles any method, id and token', async () => {
  const template = fc.constantFrom(
    '/live/ID',
    '/live/ID/position',
    '/live/ID/latest',
    '/routes/ID',
    '/s/ID',
    '/assets/ID',
  );
  const id = fc.oneof(textArbitrary.map(encodeURIComponent), fc.constantFrom('%', '%ff', '0'.repeat(32)));
  const method = fc.constantFrom('GET', 'POST', 'DELETE', 'PUT');
  await assertAllRequests(
    fc.record({ template, id, method, token: fc.string() }).map((request) => ({
      method: request.method,
      url: request.template.replace('ID', request.id),
      headers: { authorization: `Bearer ${request.token}` },
    })),
  );
});

it('handles any body', async () => {
  const body = fc.oneof(
    fc.json(),
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    numberArbitrary.map((durationS) => `{"durationS":${durationS}}`),
    fc.constantFrom('['.repeat(500) + ']'.repeat(500), '['.repeat(100_000), '{"__proto__":{"durationS":1}}'),
  );
  const headers = fc
    .constantFrom('application/json', 'text/plain', 'image/png')
    .map((type) => ({ 'content-type': type }));
  await assertAllRequests(fc.record({ method: fc.constant('POST'), url: fc.constant('/live'), headers, body }));
});

it('serves the follower after any position', async () => {
  const positionArbitrary = fc.record({ lat: numberArbitrary, lon: numberArbitrary, time: timeArbitrary });
  const { id, token } = await createApiSession(backend);
  const headers = { authorization: `Bearer ${token}` };
  await fc.assert(
    fc.asyncProperty(positionArbitrary, async (position) => {
      await createPostgresRepositories(database).liveSessions.erasePositions(Number.MAX_SAFE_INTEGER);
      await expectResultOrRefusal({ method: 'POST', url: `/live/${id}/position`, headers, body: { ...position } });
      await expectResultOrRefusal({ url: `/live/${id}/latest` });
    }),
    FUZZ_OPTIONS,
  );
});
