import type { TileAddress } from '@tarnway/core/tiles/types';
import type { FileStorage, StoragePath } from '../../services/file-storage';
import type { TileSource } from '../../services/tile-source';

export const TILES_DIRECTORY = 'documents/tiles';

export function getSourceDirectory(sourceId: string): StoragePath {
  return `${TILES_DIRECTORY}/${sourceId}`;
}

export function getColumnDirectory(sourceId: string, z: number, x: number): StoragePath {
  return `${getSourceDirectory(sourceId)}/${z}/${x}`;
}

/** The cache layout of react-native-maps: `<tileCachePath>/<z>/<x>/<y>`, with no extension. */
export function getTilePath(sourceId: string, { z, x, y }: TileAddress): StoragePath {
  return `${getColumnDirectory(sourceId, z, x)}/${y}`;
}

/** Reads the stored tiles of all packs of one source. */
export function createPackTileSource(fileStorage: FileStorage, sourceId: string): TileSource {
  return {
    getTile: (z, x, y) => fileStorage.readFile(getTilePath(sourceId, { z, x, y })).catch(() => null),
    getNativeOverlayProps() {
      const directoryUri = fileStorage.getUri(getSourceDirectory(sourceId));
      return {
        // `offlineMode` never fetches the template, but iOS creates no overlay without one.
        urlTemplate: `${directoryUri}/{z}/{x}/{y}`,
        tileCachePath: decodeURIComponent(directoryUri.replace(/^file:\/\//, '')),
        offlineMode: true,
      };
    },
  };
}
