import { expect, it } from 'vitest';
import type { BoundingBox } from '../geo/types';
import { TILE_CATALOG } from './catalog';
import type { OfflinePack } from './pack';
import { buildTileLayers, type TileLayerInput } from './tile-layers';
import { computeBoxRanges } from './tile-range';

const AT_CENTER: BoundingBox = [6.8, 45.85, 6.9, 45.95];
const BESIDE_CENTER: BoundingBox = [6.95, 45.85, 7.05, 45.95];

function createPack(sourceId: string, maxZoom: number, bbox = AT_CENTER, fields: Partial<OfflinePack> = {}) {
  const tileRanges: OfflinePack['tileRanges'] = computeBoxRanges(bbox, maxZoom);
  return {
    sourceId,
    minZoom: 10,
    maxZoom,
    bbox,
    tileRanges,
    state: 'done',
    storedTileCount: 9,
    ...fields,
  } as OfflinePack;
}

function buildLayers(selectedId: string, input: Partial<TileLayerInput>) {
  return buildTileLayers({
    viewport: { center: { lat: 45.9, lon: 6.85 }, bounds: [6.7, 45.8, 7, 46] },
    selectedSource: TILE_CATALOG.sources.find((source) => source.id === selectedId)!,
    defaultSource: TILE_CATALOG.sources[0],
    packs: [],
    isOnline: false,
    subscriptionActive: false,
    ...input,
  });
}

function describeLayers(selectedId: string, input: Partial<TileLayerInput>) {
  return buildLayers(selectedId, input).map((layer) => `${layer.kind} ${layer.sourceId} ${layer.maxNativeZoom}`);
}

it('keeps packs below the online layer', () => {
  expect(describeLayers('cyclosm', { isOnline: true, packs: [createPack('a', 14)] })).toEqual([
    'pack a 14',
    'online cyclosm 20',
  ]);
});

it('shows only packs while offline, the most detailed on top', () => {
  expect(describeLayers('cyclosm', { packs: [createPack('a', 16), createPack('b', 12)] })).toEqual([
    'pack b 12',
    'pack a 16',
  ]);
});

it('puts a pack of the selected source on top', () => {
  const packs = [createPack('topplus-open', 14), createPack('a', 16)];
  expect(describeLayers('topplus-open', { packs })).toEqual(['pack a 16', 'pack topplus-open 14']);
});

it('puts a pack at the center above a more detailed neighbor', () => {
  const packs = [createPack('a', 14), createPack('b', 16, BESIDE_CENTER)];
  expect(describeLayers('cyclosm', { packs })).toEqual(['pack b 16', 'pack a 14']);
});

it('keeps the more detailed layer of one source on top, wherever the center is', () => {
  const packs = [createPack('a', 16, BESIDE_CENTER), createPack('a', 14)];
  expect(describeLayers('cyclosm', { packs })).toEqual(['pack a 14', 'pack a 16']);
});

it('uses one layer for the packs of one source and maxZoom', () => {
  expect(describeLayers('cyclosm', { packs: [createPack('a', 16), createPack('a', 16, BESIDE_CENTER)] })).toEqual([
    'pack a 16',
  ]);
});

it('omits a pack outside the viewport', () => {
  expect(describeLayers('cyclosm', { packs: [createPack('a', 16, [10, 47, 10.1, 47.1])] })).toEqual([]);
});

it('replaces a locked source with the default source', () => {
  expect(describeLayers('ign-france', { isOnline: true })).toEqual(['online topplus-open 16']);
});

it('replaces a source outside its coverage with the default source', () => {
  expect(describeLayers('usgs-topo', { isOnline: true })).toEqual(['online topplus-open 16']);
});

it('changes the id of a pack layer when its download ends, and not before', () => {
  const getLayerId = (fields: Partial<OfflinePack>) =>
    buildLayers('cyclosm', { packs: [createPack('a', 14, AT_CENTER, fields)] })[0]!.id;
  const initialId = getLayerId({ state: 'downloading', storedTileCount: 1 });
  expect(getLayerId({ state: 'downloading', storedTileCount: 5 })).toBe(initialId);
  expect(getLayerId({ state: 'done' })).not.toBe(initialId);
});
