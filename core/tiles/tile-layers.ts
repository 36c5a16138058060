import type { BoundingBox, LatLon } from '../geo/types';
import { intersectsBox } from './bounds';
import { findMaxZoomAt, getMaxZoom, isSourceLocked } from './map-source';
import { isPackLocked, type OfflinePack } from './pack';
import { containsTile } from './tile-index';
import { getTileAt } from './tile-range';
import type { MapSource } from './types';

export interface TileLayerDescriptor {
  /** Changes whenever any other field or the stored tiles change. */
  id: string;
  kind: 'pack' | 'online';
  sourceId: string;
  minZoom: number;
  /** Above this zoom, the tiles of this zoom are scaled. */
  maxNativeZoom: number;
  /** Pixels of the image. A tile always covers 256 points. */
  tileSize: number;
  attribution: string;
}

export interface TileLayerInput {
  viewport: { center: LatLon; bounds: BoundingBox };
  selectedSource: MapSource;
  defaultSource: MapSource;
  packs: readonly OfflinePack[];
  isOnline: boolean;
  subscriptionActive: boolean;
}

const SELECTED_SOURCE_PRIORITY = 100;

/** A new `contentVersion` makes the map reload the layer, including the tiles that it has cached as missing. */
function createDescriptor(
  fields: Omit<TileLayerDescriptor, 'id'>,
  contentVersion: string | number,
): TileLayerDescriptor {
  return { ...fields, id: [...Object.values(fields), contentVersion].join('|') };
}

function buildOnlineLayer({ viewport, selectedSource, defaultSource, subscriptionActive }: TileLayerInput) {
  const isSelectionUsable =
    !isSourceLocked(selectedSource, subscriptionActive) && findMaxZoomAt(selectedSource, viewport.center) !== null;
  const source = isSelectionUsable ? selectedSource : defaultSource;
  const { id: sourceId, tileSize, attribution, urlTemplate } = source;
  const maxNativeZoom = findMaxZoomAt(source, viewport.center) ?? getMaxZoom(source);
  return createDescriptor({ kind: 'online', sourceId, minZoom: 0, maxNativeZoom, tileSize, attribution }, urlTemplate);
}

/**
 * The native map fills a missing tile with a scaled ancestor, which hides the layers below. The top layer is
 * therefore one with real tiles at the center: of the selected source if possible, else the most detailed.
 */
function computePackPriority(pack: OfflinePack, { viewport, selectedSource }: TileLayerInput): number {
  if (!containsTile(pack.tileRanges, getTileAt(viewport.center, pack.maxZoom))) return 0;
  if (pack.state !== 'done') return 1;
  return 2 + pack.maxZoom + (pack.sourceId === selectedSource.id ? SELECTED_SOURCE_PRIORITY : 0);
}

/** Bottom first: by the priority of their source, then by detail. */
function listVisiblePacks(input: TileLayerInput): OfflinePack[] {
  const packs = input.packs.filter(
    (pack) => !isPackLocked(pack, input.subscriptionActive) && intersectsBox(pack.bbox, input.viewport.bounds),
  );
  const sourcePriorities = new Map<string, number>();
  const getPriority = (pack: OfflinePack) => sourcePriorities.get(pack.sourceId) ?? 0;
  for (const pack of packs) {
    sourcePriorities.set(pack.sourceId, Math.max(getPriority(pack), computePackPriority(pack, input)));
  }
  return packs.sort((first, second) => getPriority(first) - getPriority(second) || first.maxZoom - second.maxZoom);
}

/** Packs of one source share a directory, so they need only one layer for each distinct `maxZoom`. */
function buildPackLayers(input: TileLayerInput): TileLayerDescriptor[] {
  const settledTileCount = input.packs.reduce(
    (count, pack) => count + (pack.state === 'downloading' ? 0 : pack.storedTileCount),
    0,
  );
  const layers = new Map<string, TileLayerDescriptor>();
  for (const { sourceId, minZoom: packMinZoom, maxZoom: maxNativeZoom, tileSize, attribution } of listVisiblePacks(
    input,
  )) {
    const key = `${sourceId}/${maxNativeZoom}`;
    const minZoom = Math.min(packMinZoom, layers.get(key)?.minZoom ?? Infinity);
    layers.set(
      key,
      createDescriptor({ kind: 'pack', sourceId, minZoom, maxNativeZoom, tileSize, attribution }, settledTileCount),
    );
  }
  return [...layers.values()];
}

/** Returns the layers bottom first. Packs stay below the online layer, so they show while its requests hang. */
export function buildTileLayers(input: TileLayerInput): TileLayerDescriptor[] {
  const packLayers = buildPackLayers(input);
  return input.isOnline ? [...packLayers, buildOnlineLayer(input)] : packLayers;
}
