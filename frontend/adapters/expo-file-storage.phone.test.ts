import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { fillUrlTemplate } from '@tarnway/core/tiles/url-template';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { isDiskFullError } from '../features/errors/user-error';
import { createPackTileSource, getTilePath } from '../features/offline-packs/pack-tile-source';
import { createExpoFileStorage } from './expo-file-storage';

// expo-file-system runs its own JavaScript over the in-memory native module that it ships for Jest.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const storage = createExpoFileStorage();
const PATH = 'documents/tiles/style/14/8570/5790';

beforeEach(async () => {
  jest.restoreAllMocks();
  await storage.deleteDirectory('documents/tiles');
});

it('creates parent directories and replaces an existing file', async () => {
  await storage.writeFile(PATH, Uint8Array.of(1, 2, 3));
  await storage.writeFile(PATH, Uint8Array.of(4));

  expect(await storage.readFile(PATH)).toEqual(Uint8Array.of(4));
});

it('creates a parent directory again after its deletion', async () => {
  await storage.writeFile(PATH, Uint8Array.of(1));
  await storage.deleteDirectory('documents/tiles');

  await storage.writeFile(PATH, Uint8Array.of(2));

  expect(await storage.readFile(PATH)).toEqual(Uint8Array.of(2));
});

it('reports a full disk and leaves no file after a short write', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File, content) {
    write.call(this, content.slice(0, 1));
  });

  const error = await storage.writeFile(PATH, Uint8Array.of(1, 2, 3)).catch((reason) => reason);

  expect(isDiskFullError(error)).toBe(true);
  expect(await storage.readFile(PATH)).toBeNull();
});

it('appends chunks to a new file', async () => {
  await storage.appendToFile(PATH, Uint8Array.of(1, 2));
  await storage.appendToFile(PATH, Uint8Array.of(3));

  expect(await storage.readFile(PATH)).toEqual(Uint8Array.of(1, 2, 3));
});

it('lists directory names and file sizes', async () => {
  await storage.writeFile(PATH, Uint8Array.of(1, 2, 3));

  expect(await storage.listDirectory('documents/tiles/style')).toEqual(['14']);
  expect(await storage.listFileSizes('documents/tiles/style/14/8570')).toEqual(new Map([['5790', 3]]));
});

it('treats a missing path as empty', async () => {
  await storage.deleteFile(PATH);

  expect(await storage.getByteCount(PATH)).toBeNull();
  expect(await storage.listDirectory(PATH)).toEqual([]);
  expect(await storage.listFileSizes(PATH)).toEqual(new Map());
});

it('shares a file by its URI', async () => {
  await storage.shareFile('cache/exports/Day 1.gpx', 'application/gpx+xml');

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/exports/Day%201.gpx', {
    mimeType: 'application/gpx+xml',
  });
});

describe('the native overlay of a pack', () => {
  const tile = { z: 14, x: 8570, y: 5790 };
  const tileBytes = Uint8Array.of(7, 8, 9);
  const source = createPackTileSource(storage, 'style');

  /** As `getTileFilename` in MapTileProvider.java, and as AIRMapUrlTile.m with AIRMapUrlTileCachedOverlay.m. */
  function resolveNativeTileUri(tileCachePath: string, { z, x, y }: typeof tile) {
    if (Platform.OS === 'android') return `file://${tileCachePath}/${z}/${x}/${y}`;
    return new URL(`${z}/${x}/${y}`, `file://${tileCachePath}/`).href;
  }

  beforeEach(() => storage.writeFile(getTilePath('style', tile), tileBytes));

  it('resolves to the same file as getTile', async () => {
    const nativeFile = new File(resolveNativeTileUri(source.getNativeOverlayProps().tileCachePath!, tile));
    expect(await nativeFile.bytes()).toEqual(tileBytes);
    expect(await source.getTile(tile.z, tile.x, tile.y)).toEqual(tileBytes);

    nativeFile.delete();
    expect(await source.getTile(tile.z, tile.x, tile.y)).toBeNull();
  });

  it('never uses the network', async () => {
    const { urlTemplate, offlineMode } = source.getNativeOverlayProps();

    expect(offlineMode).toBe(true);
    expect(await new File(fillUrlTemplate(urlTemplate, tile)).bytes()).toEqual(tileBytes);
  });
});
