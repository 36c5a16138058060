import { fromBase64 } from '@exodus/bytes/base64.js';
import { File, Paths } from 'expo-file-system';

/** An opaque 256 px PNG with a line every 32 px. An image asset would be a drawable on Android, which has no file URI. */
const GRID_TILE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAQMAAABmvDolAAAABlBMVEXw7ejd2NA5GfHPAAAAPUlEQVR42u3UMREAAAjEMKTjHCT8DJfOmVsTqg4BAPAW+AMAAP4AAIA/AADgDwAA+AMAAP4AAIA/AABwBCxkE3/xEbV+mAAAAABJRU5ErkJggg==';

/** Writes the tile of the blank grid unless it is already complete. Returns its `file://` URI, or null on a full disk. */
export function ensureGridTile(): string | null {
  const file = new File(Paths.cache, 'grid-tile.png');
  const bytes = fromBase64(GRID_TILE_BASE64);
  try {
    if (!file.exists || file.size !== bytes.length) file.write(bytes);
    return file.uri;
  } catch (error) {
    console.error(`writing the grid tile to ${file.uri} failed`, error);
    return null;
  }
}
