import type { TileLayerDescriptor } from '@tarnway/core/tiles/tile-layers';

/** The props that make react-native-maps' `UrlTile` read the same URL or file as `getTile`. */
interface NativeOverlayProps {
  urlTemplate: string;
  /** A plain path, not a URI. */
  tileCachePath?: string;
  offlineMode?: boolean;
}

export interface TileSource {
  /** Resolves to the image bytes, or to null if the tile is missing or fails to load. */
  getTile(z: number, x: number, y: number): Promise<Uint8Array | null>;
  /** JS cannot supply tiles to the native map, which reads them itself. */
  getNativeOverlayProps(): NativeOverlayProps;
}

export interface TileLayer extends TileLayerDescriptor {
  source: TileSource;
}
