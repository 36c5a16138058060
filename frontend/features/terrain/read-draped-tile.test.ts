import { expect, it, vi } from 'vitest';
import { readDrapedTile } from './read-draped-tile';

const TILE = { z: 14, x: 8570, y: 5790 };

function createLayer(kind, sourceId, { hasTile = true, maxNativeZoom = 16 } = {}) {
  const getTile = vi.fn(async () => (hasTile ? `${kind} ${sourceId}` : null));
  return { kind, sourceId, minZoom: 10, maxNativeZoom, source: { getTile } };
}

it('downloads nothing if a pack of the same source has the tile', async () => {
  const onlineLayer = createLayer('online', 'aerial');

  expect(await readDrapedTile([createLayer('pack', 'aerial'), onlineLayer], TILE)).toBe('pack aerial');
  expect(onlineLayer.source.getTile).not.toHaveBeenCalled();
});

it('prefers the online source to a pack of another source', async () => {
  expect(await readDrapedTile([createLayer('pack', 'topo'), createLayer('online', 'aerial')], TILE)).toBe(
    'online aerial',
  );
});

it('falls back to a lower layer', async () => {
  const layers = [createLayer('pack', 'topo'), createLayer('online', 'aerial', { hasTile: false })];

  expect(await readDrapedTile(layers, TILE)).toBe('pack topo');
});

it('returns null above the zoom range of every layer', async () => {
  expect(await readDrapedTile([createLayer('pack', 'topo', { maxNativeZoom: 13 })], TILE)).toBeNull();
});
