import type { Coordinate, LatLon } from '@tarnway/core/geo/types';
import type { MapCamera } from '@tarnway/core/map/camera';
import type { TileAddress } from '@tarnway/core/tiles/types';
import type { Ref } from 'react';
import type { MapLine } from './map-view';

export type TerrainTileKind = 'map' | 'elevation';
export type TerrainCameraCommand = 'orbitLeft' | 'orbitRight' | 'tilt' | 'reset';
/** `webgl`: the phone cannot draw 3D. `crash`: the page did not load, or the system ended its process. */
export type TerrainFailure = 'webgl' | 'crash';

export interface TerrainPin extends LatLon {
  name: string;
}

/** From the app to the 3D page. The first one is `start`. */
export type TerrainCommand =
  | { type: 'start'; camera: MapCamera; elevation: { tileSize: number; maxZoom: number } }
  /** Discards the draped tiles and requests them again. */
  | { type: 'setMapTiles'; maxZoom: number }
  /** `lineIds` lists all lines, bottom first. The page keeps those that are not in `changedLines`. */
  | { type: 'setLines'; lineIds: string[]; changedLines: MapLine[] }
  | { type: 'setPins'; pins: TerrainPin[] }
  | { type: 'setPosition'; position: LatLon | null }
  | { type: 'moveCamera'; command: TerrainCameraCommand }
  | { type: 'startFlight'; segments: Coordinate[][] }
  | { type: 'stopFlight' }
  | { type: 'resolveTile'; requestId: string; base64: string | null };

/** From the 3D page to the app. */
export type TerrainEvent =
  /** The page accepts commands. */
  | { type: 'ready' }
  /** The first view is drawn. */
  | { type: 'drawn' }
  | { type: 'failed'; failure: TerrainFailure }
  | { type: 'tileRequested'; requestId: string; kind: TerrainTileKind; tile: TileAddress }
  /** `fraction` is null once the flight has ended or the user has interrupted it. */
  | { type: 'flightProgressed'; fraction: number | null };

export interface TerrainViewHandle {
  sendCommand(command: TerrainCommand): void;
}

/** Hosts the bundled 3D page, and passes JSON messages to and from it. It fills its parent. */
export interface TerrainViewProps {
  ref: Ref<TerrainViewHandle>;
  /** The accessible name. */
  label: string;
  onEvent(event: TerrainEvent): void;
}
