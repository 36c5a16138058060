import type { PointLetter } from '../../features/gis-tool/gis-result';
import type { Tone } from '../../styles/theme';

export const POINT_TONES: Record<PointLetter, Tone> = {
  A: 'action',
  B: 'route',
  C: 'success',
  D: 'premium',
  X: 'record',
};
