import { createCanvas, ImageData } from '@napi-rs/canvas';
import { TILE_SIZE } from '@tarnway/core/map/camera';
import { TILE_CATALOG } from '@tarnway/core/tiles/catalog';
import { drawFeatures } from './draw-features';
import { renderElevation } from './render-elevation';
import { renderGround } from './render-ground';
import { createTileFrame, type TileRequest } from './tile-frame';
import { TILE_STYLES } from './tile-styles';

const JPEG_QUALITY = 94;

/** Returns a JPEG map tile if `sourceId` has a style, and otherwise a PNG elevation tile. */
export function renderTile(request: TileRequest): Uint8Array {
  const style = TILE_STYLES.get(request.sourceId);
  const frame = createTileFrame(request, style ? TILE_SIZE : TILE_CATALOG.elevation.tileSize);
  const canvas = createCanvas(frame.sizePx, frame.sizePx);
  const context = canvas.getContext('2d');
  context.putImageData(new ImageData(style ? renderGround(frame, style) : renderElevation(frame), frame.sizePx), 0, 0);
  if (style?.paths) drawFeatures(context, frame, style.paths);
  return style ? canvas.encodeSync('jpeg', JPEG_QUALITY) : canvas.encodeSync('png');
}
