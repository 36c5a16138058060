import { sampleElevationM } from '../terrain/elevation';
import { RasterField } from './raster-field';
import type { TileFrame } from './tile-frame';

const TERRARIUM_OFFSET_M = 32768;

/** Returns RGBA pixels in the terrarium encoding, in whole meters. */
export function renderElevation(frame: TileFrame): Uint8ClampedArray {
  const elevation = new RasterField(frame, sampleElevationM);
  const pixels = new Uint8ClampedArray(4 * frame.sizePx ** 2);
  for (let row = 0, offset = 0; row < frame.sizePx; row++) {
    for (let column = 0; column < frame.sizePx; column++, offset += 4) {
      const value = Math.round(elevation.getValue(column, row)) + TERRARIUM_OFFSET_M;
      pixels[offset] = value >> 8;
      pixels[offset + 1] = value & 255;
      pixels[offset + 3] = 255;
    }
  }
  return pixels;
}
