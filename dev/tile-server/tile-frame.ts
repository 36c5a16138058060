import { projectMercator } from '@tarnway/core/geo/mercator';
import type { LatLon } from '@tarnway/core/geo/types';
import { convertMercatorToTerrain, TERRAIN_WIDTH_M } from '../terrain/projection';

/** Below this zoom the mountains are smaller than a few pixels, so the terrain is drawn enlarged. */
const MIN_TRUE_SCALE_ZOOM = 9;

export interface TileRequest {
  sourceId: string;
  z: number;
  x: number;
  y: number;
}

/** The square of terrain that a tile shows. */
export interface TileFrame {
  z: number;
  left: number;
  top: number;
  sizePx: number;
  metersPerPixel: number;
}

export function createTileFrame({ z, x, y }: TileRequest, sizePx: number): TileFrame {
  const scale = 2 ** Math.min(0, z - MIN_TRUE_SCALE_ZOOM);
  const [left, top] = convertMercatorToTerrain({ x: x / 2 ** z, y: y / 2 ** z });
  return {
    z,
    left: left * scale,
    top: top * scale,
    sizePx,
    metersPerPixel: (scale * TERRAIN_WIDTH_M) / 2 ** z / sizePx,
  };
}

export function projectToPixel({ left, top, metersPerPixel }: TileFrame, position: LatLon): [x: number, y: number] {
  const [x, y] = convertMercatorToTerrain(projectMercator(position));
  return [(x - left) / metersPerPixel, (y - top) / metersPerPixel];
}
