import type { BoundingBox, Coordinate, LatLon } from '@tarnway/core/geo/types';
import type { MapCamera, MapSize } from '@tarnway/core/map/camera';
import type { ReactNode, Ref } from 'react';
import type { TileLayer } from './tile-source';

export interface MapViewport extends MapCamera {
  bounds: BoundingBox;
}

export const DEFAULT_LINE_WIDTH = 4;
/** A casing is this much wider than its line. */
export const CASING_WIDTH = 3;
export const DASH_PATTERN = [6, 6];
export const POLYGON_STROKE_WIDTH = 1.5;

/** A line is redrawn only when its style or the identity of its `coordinates` changes. */
export interface MapLine {
  id: string;
  coordinates: readonly Coordinate[];
  color: string;
  width?: number;
  /** `cased` is the default: a solid line with a white casing. */
  style?: 'cased' | 'plain' | 'dashed';
}

export interface MapPolygon {
  id: string;
  coordinates: readonly Coordinate[];
  strokeColor: string;
  fillColor: string;
}

export interface MapMarker {
  id: string;
  position: LatLon;
  /** A static square view of `size` points, centered on `position`. To change its look, change `id` too. */
  content: ReactNode;
  size: number;
  /** Clockwise from north. Without it, the marker stays upright. */
  rotationDeg?: number;
  /** Keeps it above markers that are added later. */
  isOnTop?: boolean;
  /** The accessible name. */
  label?: string;
  onPress?(): void;
}

/** Later entries are drawn on top. */
export interface MapOverlay {
  polygons?: readonly MapPolygon[];
  lines?: readonly MapLine[];
  markers?: readonly MapMarker[];
}

/** An omitted field keeps its value. A move that has `zoom` turns the map north up and ignores `headingDeg`. */
export interface CameraMove extends Partial<MapCamera> {
  /** The bearing at the top of the map. */
  headingDeg?: number;
}

export interface MapViewHandle {
  moveCamera(move: CameraMove): void;
}

/** The map only draws. It fills its parent. */
export interface MapViewProps extends Required<Omit<MapOverlay, 'lines'>> {
  ref?: Ref<MapViewHandle>;
  size: MapSize;
  /** The height that other views cover at the bottom. Google's and Apple's terms require their logo to stay visible. */
  bottomInset: number;
  initialCamera: MapCamera;
  /** Bottom first, above the blank grid that the map draws itself. */
  tileLayers: readonly TileLayer[];
  /** Bottom first. A group that keeps its identity costs no rendering, however many lines it has. */
  lineGroups: readonly (readonly MapLine[])[];
  isInteractive: boolean;
  /** Called after each camera movement. */
  onCameraChange(camera: MapCamera): void;
  onUserPan?(): void;
  onPress?(position: LatLon): void;
  onLongPress?(position: LatLon): void;
}
