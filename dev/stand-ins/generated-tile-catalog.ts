// SKELETON
import { TILE_CATALOG, type TileCatalog } from '@tarnway/core/tiles/catalog';

export function createGeneratedTileCatalog(tileServerUrl: string): TileCatalog {
  return TILE_CATALOG;
}
