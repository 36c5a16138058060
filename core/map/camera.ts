import { normalizeSignedDeg, RADIANS_PER_DEGREE } from '../geo/angle';
import { projectMercator, unprojectMercator } from '../geo/mercator';
import { METERS_PER_DEGREE } from '../geo/sphere';
import type { BoundingBox, LatLon } from '../geo/types';
import { clampNumber } from '../math/number';

export const TILE_SIZE = 256;
export const MIN_CAMERA_ZOOM = 2;
export const MAX_CAMERA_ZOOM = 19;
/** A short line or a single position is framed at this zoom. */
const MAX_FIT_ZOOM = 16;

export interface MapCamera {
  center: LatLon;
  /** Fractional Web Mercator zoom: the world is 256 * 2^zoom points wide. */
  zoom: number;
}

/** In points. */
export interface MapSize {
  width: number;
  height: number;
}

/** In points, from the top left corner of a north-up map. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** The length of the parallel at `lat`, which Web Mercator stretches to the width of the world. */
export function computeWorldWidthM(lat: number): number {
  return 360 * METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function computeMetersPerPoint({ center, zoom }: MapCamera): number {
  return computeWorldWidthM(center.lat) / getWorldSize(zoom);
}

/** Of the repeated copies of the world, it uses the one that is nearest to the camera. */
export function projectToScreen(position: LatLon, { center, zoom }: MapCamera, size: MapSize): ScreenPoint {
  return {
    x: size.width / 2 + (normalizeSignedDeg(position.lon - center.lon) / 360) * getWorldSize(zoom),
    y: size.height / 2 + (projectMercator(position).y - projectMercator(center).y) * getWorldSize(zoom),
  };
}

export function unprojectFromScreen(point: ScreenPoint, camera: MapCamera, size: MapSize): LatLon {
  const center = projectMercator(camera.center);
  const { lat, lon } = unprojectMercator({
    x: center.x + (point.x - size.width / 2) / getWorldSize(camera.zoom),
    y: clampNumber(center.y + (point.y - size.height / 2) / getWorldSize(camera.zoom), 0, 1),
  });
  return { lat, lon: normalizeSignedDeg(lon) };
}

/** The area that a north-up map of `size` shows. */
export function computeCameraBounds(camera: MapCamera, size: MapSize): BoundingBox {
  const northWest = unprojectFromScreen({ x: 0, y: 0 }, camera, size);
  const southEast = unprojectFromScreen({ x: size.width, y: size.height }, camera, size);
  if (size.width >= getWorldSize(camera.zoom)) return [-180, southEast.lat, 180, northWest.lat];
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

/** The closest camera that shows `bounds` with a margin of at least `padding` points. */
export function fitCamera([west, south, east, north]: BoundingBox, size: MapSize, padding: number): MapCamera {
  const northWest = projectMercator({ lat: north, lon: west });
  const southEast = projectMercator({ lat: south, lon: east < west ? east + 360 : east });
  const worldSize = Math.min(
    Math.max(1, size.width - 2 * padding) / (southEast.x - northWest.x),
    Math.max(1, size.height - 2 * padding) / (southEast.y - northWest.y),
  );
  const { lat, lon } = unprojectMercator({ x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 });
  return {
    center: { lat, lon: normalizeSignedDeg(lon) },
    zoom: clampNumber(Math.log2(worldSize / TILE_SIZE), MIN_CAMERA_ZOOM, MAX_FIT_ZOOM),
  };
}
