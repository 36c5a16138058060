import { projectMercator, type MercatorPoint } from '../geo/mercator';
import type { LatLon } from '../geo/types';
import { TILE_SIZE, type MapCamera } from './camera';

/** Reaches past the edges of a phone's screen, wherever in its tile the camera's center is. */
const MAX_CENTER_DISTANCE = 1100;
/** Each marker is a native view. */
export const MAX_MARKER_COUNT = 120;

/** The tile under the center of a camera. It stays the same during small movements. */
export interface CameraTile extends MercatorPoint {
  zoom: number;
}

export function getCameraTile(camera: MapCamera): CameraTile {
  const zoom = Math.round(camera.zoom);
  const { x, y } = projectMercator(camera.center);
  return { zoom, x: Math.floor(x * 2 ** zoom), y: Math.floor(y * 2 ** zoom) };
}

/** Returns the items to draw around `tile`, at least `minSpacing` points apart. Of two close items the later is kept. */
export function selectMarkers<Item extends LatLon>(
  items: readonly Item[],
  tile: CameraTile,
  minSpacing: number,
): Item[] {
  const tileCount = 2 ** tile.zoom;
  // One item per grid cell bounds the pairwise comparison below.
  const cells = new Map<string, MercatorPoint & { item: Item; index: number }>();
  items.forEach((item, index) => {
    const point = projectMercator(item);
    const worldOffsetX = point.x - (tile.x + 0.5) / tileCount;
    // Subtracting whole worlds takes the short way across the antimeridian.
    const x = (worldOffsetX - Math.round(worldOffsetX)) * tileCount * TILE_SIZE;
    const y = (point.y * tileCount - tile.y - 0.5) * TILE_SIZE;
    if (Math.hypot(x, y) > MAX_CENTER_DISTANCE) return;
    cells.set(`${Math.floor(x / minSpacing)}/${Math.floor(y / minSpacing)}`, { x, y, item, index });
  });
  const candidates = [...cells.values()]
    .sort((first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y))
    .slice(0, MAX_MARKER_COUNT)
    .sort((first, second) => second.index - first.index);
  const selected: typeof candidates = [];
  for (const candidate of candidates) {
    if (selected.every(({ x, y }) => Math.hypot(x - candidate.x, y - candidate.y) >= minSpacing))
      selected.push(candidate);
  }
  return selected.map(({ item }) => item);
}
