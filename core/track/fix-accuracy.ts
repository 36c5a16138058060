import type { Fix } from './types';

const MAX_ACCURACY_M = 50;

export function isAccurateFix(fix: Fix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}
