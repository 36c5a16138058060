import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createMigratedDatabase } from '../../dev/testing/test-database';
import { readBundledPlaces } from '../catalog/bundled-places';
import { replacePlaces } from '../catalog/catalog-writer';
import { convertPlaceNode } from '../catalog/osm/tags';
import { createPlaceRepository } from '../repositories/place-repository';
import { searchPlaces } from './search-places';

const IMPORTED_NODES = [
  { id: 1, lat: 47.1757, lon: 9.5728, tags: { natural: 'peak', name: 'Drei Schwestern', ele: '2053' } },
  { id: 2, lat: 47.1393, lon: 9.5228, tags: { place: 'town', name: 'Vaduz' } },
];

let database;

function findPlaces(query) {
  return searchPlaces(createPlaceRepository(database), query);
}

beforeAll(async () => {
  database = await createMigratedDatabase();
  const places = (await readBundledPlaces()).filter(({ name }) =>
    /^(M[uü]n|Vad|Burg|Cour|Cham|Troms|Łód|Z[uü]r|Val-|Paris|Gen[eè]v|Queenstown|Portland|Saint-Gervais|Santa Mar[ií]a|Hallst)/.test(
      name,
    ),
  );
  await replacePlaces(database, places);
  await replacePlaces(database, IMPORTED_NODES.map(convertPlaceNode));
});
afterAll(() => database?.dropDatabase());

it.each([
  ['mun', 'Munich'],
  ['  MUNICH ', 'Munich'],
  ['München', 'Munich'],
  ['Mu\u0308nchen', 'Munich'],
  ['muenchen', 'Munich'],
  ['Мюнхен', 'Munich'],
  ['zurich', 'Zürich'],
  ['tromso', 'Tromsø'],
  ['lodz', 'Łódź'],
  ['val d’isere', "Val-d'Isère"],
  ['mont blanc', 'Chamonix-Mont-Blanc'],
  ['schwestern', 'Drei Schwestern'],
  ['Geneva', 'Genève'],
  ['St Gervais les', 'Saint-Gervais-les-Bains'],
  ['hallstatt', 'Hallstatt'],
  ['vaudz', 'Vaduz'],
  ['chamonnix', 'Chamonix-Mont-Blanc'],
])('ranks first for %j: %s', async (query, expectedName) => {
  expect((await findPlaces(query))[0].name).toBe(expectedName);
});

it('finds a name with any one character replaced, inserted or deleted', async () => {
  const editArbitrary = fc.tuple(fc.nat(9), fc.nat(1), fc.stringMatching(/^[a-z]?$/));
  await fc.assert(
    fc.asyncProperty(editArbitrary, async ([index, deleteCount, insertion]) => {
      const places = await findPlaces([...'courmayeur'].toSpliced(index, deleteCount, insertion).join(''));
      expect(places.map(({ name }) => name)).toContain('Courmayeur');
    }),
    { seed: 5, numRuns: 40 },
  );
});

it('ranks places of one name by population, with region and country', async () => {
  expect((await findPlaces('Burgos'))[0]).toMatchObject({ region: expect.stringContaining('León'), country: 'Spain' });
});

it.each(['Paris, tex', 'Paris Texas'])('prefers the region in %j', async (query) => {
  expect((await findPlaces(query))[0]).toMatchObject({ name: 'Paris', region: 'Texas' });
});

it.each([
  ['Queenstown New Zealand', { country: 'New Zealand' }],
  ['Santa Maria, Switzerland', { country: 'Switzerland' }],
  ['Paris, USA', { country: 'United States' }],
  ['Portland, ME', { region: 'Maine' }],
])('prefers the area in %j', async (query, expectedArea) => {
  expect((await findPlaces(query))[0]).toMatchObject(expectedArea);
});

it('lists a village that is both bundled and imported once', async () => {
  expect((await findPlaces('vaduz')).map(({ name }) => name)).toEqual(['Vaduz']);
});

it('gives an imported peak the country of the nearest bundled place', async () => {
  expect((await findPlaces('drei schw'))[0]).toMatchObject({ kind: 'peak', ele: 2053, country: 'Liechtenstein' });
});

it.each(['', 'm', '%%', '__', 'qqqqqq', 'santa qqqqqq'])('finds nothing for %j', async (query) => {
  expect(await findPlaces(query)).toEqual([]);
});
