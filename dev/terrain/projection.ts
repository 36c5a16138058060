import { projectMercator, unprojectMercator, type MercatorPoint } from '@tarnway/core/geo/mercator';
import type { LatLon } from '@tarnway/core/geo/types';
import { computeWorldWidthM } from '@tarnway/core/map/camera';

/** Web Mercator scaled to meters near the sample area: `x` grows to the east and `y` to the south. */
export type TerrainPoint = readonly [x: number, y: number];

const ANCHOR_POSITION: LatLon = { lat: 46.56, lon: 8.34 };
const ANCHOR_MERCATOR = projectMercator(ANCHOR_POSITION);
const ANCHOR_POINT: TerrainPoint = [7220, 7300];

export const TERRAIN_WIDTH_M = computeWorldWidthM(ANCHOR_POSITION.lat);

export function convertMercatorToTerrain({ x, y }: MercatorPoint): TerrainPoint {
  return [
    ANCHOR_POINT[0] + (x - ANCHOR_MERCATOR.x) * TERRAIN_WIDTH_M,
    ANCHOR_POINT[1] + (y - ANCHOR_MERCATOR.y) * TERRAIN_WIDTH_M,
  ];
}

export function convertTerrainToLatLon([x, y]: TerrainPoint): LatLon {
  return unprojectMercator({
    x: ANCHOR_MERCATOR.x + (x - ANCHOR_POINT[0]) / TERRAIN_WIDTH_M,
    y: ANCHOR_MERCATOR.y + (y - ANCHOR_POINT[1]) / TERRAIN_WIDTH_M,
  });
}
