// SKELETON
import type { MbtilesReader } from '@tarnway/frontend/services/mbtiles-reader';

export function createSqlJsMbtilesReader(): MbtilesReader {
  return {} as MbtilesReader;
}
