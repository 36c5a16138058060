import { createCanvas } from '@napi-rs/canvas';
import type { TileAddress } from '@tarnway/core/tiles/types';

/** A PNG whose color differs from that of every nearby tile. */
export function createTestTileImage({ z, x, y }: TileAddress, tileSize = 256): Uint8Array {
  const canvas = createCanvas(tileSize, tileSize);
  const context = canvas.getContext('2d');
  context.fillStyle = `rgb(${(x * 37) % 256}, ${(y * 37) % 256}, ${z * 10})`;
  context.fillRect(0, 0, tileSize, tileSize);
  return new Uint8Array(canvas.encodeSync('png'));
}
