// SKELETON
import type { MbtilesReader } from '../services/mbtiles-reader';

export function createExpoMbtilesReader(): MbtilesReader {
  return {} as MbtilesReader;
}
