import type { BoundingBox } from '../geo/types';
import type { TileRange, ZoomRange } from './types';

export const MAX_PACK_TILE_COUNT = 50_000;
export const PACK_ZOOM_LIMITS: ZoomRange = { minZoom: 10, maxZoom: 16 };

export type PackState = 'queued' | 'downloading' | 'paused' | 'done' | 'failed';

export type PackFailure =
  | 'timeout'
  | 'network'
  | 'serverError'
  | 'rateLimited'
  | 'refused'
  | 'notAnImage'
  | 'missingTiles'
  | 'identicalTiles'
  | 'noTiles'
  | 'diskFull'
  | 'writeFailed'
  | 'sourceRemoved';

export interface PackProgress {
  storedTileCount: number;
  /** Tiles that the server reported as outside its coverage. */
  absentTileCount: number;
  bytes: number;
}

export interface OfflinePack extends ZoomRange, PackProgress {
  id: string;
  name: string;
  /** Packs with the same `sourceId` share their tile files. An imported pack has its own id here. */
  sourceId: string;
  /** Copied from the source, like `attribution` and `tileSize`, because a pack outlives a deleted source. */
  sourceName: string;
  attribution: string;
  tileSize: number;
  featured: boolean;
  bbox: BoundingBox;
  /** Disjoint, in ascending order of zoom. */
  tileRanges: readonly TileRange[];
  /** Empty unless the pack is featured. */
  elevationRanges: readonly TileRange[];
  /** Map tiles and elevation tiles. */
  tileCount: number;
  /** The route that a corridor pack follows. */
  routeId: string | null;
  state: PackState;
  /** Null unless `state` is `failed`. */
  failure: PackFailure | null;
  createdAtMs: number;
}

export function isPackLocked(pack: OfflinePack, subscriptionActive: boolean): boolean {
  return pack.featured && !subscriptionActive;
}

export function isPackPending(pack: OfflinePack): boolean {
  return pack.state === 'queued' || pack.state === 'downloading';
}

export function computeProgressFraction(pack: OfflinePack): number {
  return (pack.storedTileCount + pack.absentTileCount) / pack.tileCount;
}
