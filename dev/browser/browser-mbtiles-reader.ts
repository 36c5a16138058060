// SKELETON
import type { MbtilesReader } from '@tarnway/frontend/services/mbtiles-reader';

export function createBrowserMbtilesReader(): MbtilesReader {
  return {} as MbtilesReader;
}
