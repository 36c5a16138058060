// SKELETON
export type TileCatalog = object;

export const TILE_CATALOG: TileCatalog = {};
