import { expect, it } from 'vitest';
import { readExtract } from './read-extract';

const TRAIL_NODES = [1, 2, 3, 4].map((id) => ({ type: 'node', id, lat: 47, lon: 9 + id / 100 }));
const TRAIL_WAYS = [1, 2, 3].map((id) => ({ type: 'way', id, refs: [id, id + 1] }));

function createRelation(tags, roles = ['', '', '']) {
  const members = roles.map((role, index) => ({ type: 'way', ref: index + 1, role }));
  return { type: 'relation', id: 7, tags: { route: 'hiking', name: 'Ridge path', ...tags }, members };
}

function readEntities(entities, ways = TRAIL_WAYS) {
  return readExtract(
    async (visitEntity) => [...TRAIL_NODES, ...ways, ...entities].forEach(visitEntity),
    () => {},
  );
}

it.each([
  ['hiking', ['hike']],
  ['foot', ['hike']],
  ['running', ['run']],
  ['bicycle', ['bike']],
  ['mtb', ['bike']],
  ['bus', []],
])('reads route=%s as %j', async (route, expectedTypes) => {
  const { sources } = await readEntities([createRelation({ route })]);
  expect(sources.map(({ type }) => type)).toEqual(expectedTypes);
});

it('splits a relation where the extract lacks a way', async () => {
  const { sources } = await readEntities([createRelation()], [TRAIL_WAYS[0], TRAIL_WAYS[2]]);
  expect(sources).toMatchObject([{ isClipped: true, lines: { length: 2 } }]);
});

it('leaves out the ways of a variant', async () => {
  const { sources } = await readEntities([createRelation({}, ['', 'main', 'alternative'])]);
  expect(sources[0].lines[0].geometry.map(([lon]) => lon)).toEqual([9.01, 9.02, 9.03]);
});

it('reports a relation without a name', async () => {
  const { skippedItems } = await readEntities([createRelation({ name: undefined })]);
  expect(skippedItems).toEqual([{ label: 'relation 7', reason: 'no name' }]);
});

it('lists nearby summits, water and huts in route order', async () => {
  const { sources } = await readEntities([
    createRelation(),
    { type: 'node', id: 10, lat: 47.0005, lon: 9.035, tags: { natural: 'peak', name: 'Near peak' } },
    { type: 'node', id: 11, lat: 47.005, lon: 9.035, tags: { natural: 'peak', name: 'Far peak' } },
    { type: 'node', id: 12, lat: 47, lon: 9.015, tags: { natural: 'spring' } },
    { type: 'node', id: 13, lat: 47, lon: 9.016, tags: { natural: 'spring', drinking_water: 'no' } },
    { type: 'node', id: 14, lat: 47.0002, lon: 9.025 },
    { type: 'way', id: 20, refs: [14], tags: { tourism: 'alpine_hut', name: 'Ridge hut' } },
  ]);
  const [{ findWaypoints, lines }] = sources;
  const labels = findWaypoints(lines[0].geometry).map(({ kind, name }) => `${kind}: ${name}`);
  expect(labels).toEqual(['water: Spring', 'poi: Ridge hut', 'summit: Near peak']);
});

it('reads a village with its alternate names', async () => {
  const tags = { place: 'village', name: 'Sexten', 'name:it': 'Sesto', population: '1900' };
  const { places } = await readEntities([{ type: 'node', id: 10, lat: 46.7, lon: 12.35, tags }]);
  expect(places).toMatchObject([{ name: 'Sexten', kind: 'settlement', alternateNames: ['Sesto'], population: 1900 }]);
});
