import { projectMercator } from '../geo/mercator';
import { TILE_SIZE, type MapCamera, type MapSize } from './camera';

export interface VisibleTile {
  z: number;
  x: number;
  y: number;
  /** In whole points, so that adjacent tiles leave no gap. */
  frame: MapSize & { left: number; top: number };
}

/** Lists the tiles of zoom `z` that cover a north-up map, with their positions on it. */
export function listVisibleTiles(camera: MapCamera, size: MapSize, z: number): VisibleTile[] {
  const tileCount = 2 ** z;
  const tileSize = TILE_SIZE * 2 ** (camera.zoom - z);
  const center = projectMercator(camera.center);
  const originX = center.x * tileCount * tileSize - size.width / 2;
  const originY = center.y * tileCount * tileSize - size.height / 2;
  const endRow = Math.min(tileCount, (originY + size.height) / tileSize);
  const tiles: VisibleTile[] = [];
  for (let row = Math.max(0, Math.floor(originY / tileSize)); row < endRow; row++) {
    for (let column = Math.floor(originX / tileSize); column * tileSize < originX + size.width; column++) {
      const left = Math.round(column * tileSize - originX);
      const top = Math.round(row * tileSize - originY);
      const width = Math.round((column + 1) * tileSize - originX) - left;
      const height = Math.round((row + 1) * tileSize - originY) - top;
      tiles.push({ z, x: ((column % tileCount) + tileCount) % tileCount, y: row, frame: { left, top, width, height } });
    }
  }
  return tiles;
}
