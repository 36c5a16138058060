import type { BoundingBox, LatLon } from '../geo/types';

/** XYZ scheme: `y` grows to the south. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** A rectangle of tiles with inclusive limits. It never crosses the antimeridian. */
export interface TileRange {
  z: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** Inclusive limits. */
export interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

export interface CoverageRegion {
  bounds: BoundingBox;
  maxZoom: number;
}

export interface TileProvider {
  /** Also the directory name of its stored tiles, so it must not change after a release. */
  id: string;
  name: string;
  /** Has the placeholders `{z}`, `{x}` and `{y}`, in any order. */
  urlTemplate: string;
  attribution: string;
  /** Where regions overlap, the highest `maxZoom` applies. The provider has no tiles outside them. */
  regions: readonly CoverageRegion[];
  /** Width and height of a tile image in pixels. */
  tileSize: number;
  averageTileByteCount: number;
}

export interface MapSource extends TileProvider {
  kind: 'free' | 'featured' | 'custom';
  /** False if the provider permits viewing only. */
  allowsPacks: boolean;
  /** Shown to the user. Null for worldwide coverage. */
  coverageName: string | null;
  /** A position inside the coverage. The thumbnail shows it, so that it does not disclose the user's position. */
  samplePosition: LatLon;
}
