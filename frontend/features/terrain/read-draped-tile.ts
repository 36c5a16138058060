import type { TileAddress } from '@tarnway/core/tiles/types';
import type { TileLayer } from '../../services/tile-source';

/** Returns the tile that the flat map shows on top. A stored copy of the top source saves its download. */
export async function readDrapedTile(
  layers: readonly TileLayer[],
  { z, x, y }: TileAddress,
): Promise<Uint8Array | null> {
  const topSourceId = layers[layers.length - 1]?.sourceId;
  const candidates = layers.filter((layer) => layer.minZoom <= z && z <= layer.maxNativeZoom).reverse();
  const storedCopies = candidates.filter((layer) => layer.kind === 'pack' && layer.sourceId === topSourceId);
  for (const layer of new Set([...storedCopies, ...candidates])) {
    const bytes = await layer.source.getTile(z, x, y);
    if (bytes) return bytes;
  }
  return null;
}
