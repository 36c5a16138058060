import { createCanvas, loadImage } from '@napi-rs/canvas';
import { TILE_CATALOG } from '@tarnway/core/tiles/catalog';
import { getTileAt } from '@tarnway/core/tiles/tile-range';
import { expect, it } from 'vitest';
import { getTerrainElevationM, sampleElevationM } from '../terrain/elevation';
import { TRAILHEAD } from '../terrain/sample-trails';
import { RasterField } from './raster-field';
import { renderTile } from './render-tile';
import { createTileFrame, projectToPixel } from './tile-frame';
import { TILE_STYLES } from './tile-styles';

it('has a distinct style for each catalog source', () => {
  const styles = TILE_CATALOG.sources.map((source) => JSON.stringify(TILE_STYLES.get(source.id)));

  expect(styles).not.toContain(undefined);
  expect(new Set(styles).size).toBe(styles.length);
});

it.each([4, 12, 17])('continues a tile of zoom %d in its east and south neighbors', (z) => {
  const { x, y } = getTileAt(TRAILHEAD, z);
  const [field, east, south] = [
    { x, y },
    { x: x + 1, y },
    { x, y: y + 1 },
  ].map((tile) => new RasterField(createTileFrame({ z, ...tile }, 256), sampleElevationM));

  for (let index = 0; index < 256; index++) {
    expect(field.getValue(256, index)).toBeCloseTo(east.getValue(0, index), 2);
    expect(field.getValue(index, 255)).toBeCloseTo(south.getValue(index, -1), 2);
  }
});

it.each([11, 12])('encodes the terrain elevation in a terrarium tile of zoom %d', async (z) => {
  const request = { sourceId: 'elevation', ...getTileAt(TRAILHEAD, z) };
  const context = createCanvas(512, 512).getContext('2d');
  context.drawImage(await loadImage(renderTile(request)), 0, 0);

  const [x, y] = projectToPixel(createTileFrame(request, 512), TRAILHEAD).map(Math.floor);
  const [red, green, blue] = context.getImageData(x, y, 1, 1).data;

  expect(Math.abs(red * 256 + green + blue / 256 - 32768 - getTerrainElevationM(TRAILHEAD))).toBeLessThan(3);
});
