import type { CorpusResult } from './corpus-set';

export interface Comparison {
  label: string;
  actual: number | null;
  expected: number;
  /** A fraction of `expected`. The default is 0. */
  tolerance?: number;
}

/** Reference lengths are rounded to centimeters. */
const ROUNDING_ERROR = 0.01;

export function compareValues(name: string, comparisons: Comparison[]): CorpusResult {
  const mismatches = comparisons
    .filter(
      ({ actual, expected, tolerance = 0 }) =>
        actual === null || Math.abs(actual - expected) > expected * tolerance + ROUNDING_ERROR,
    )
    .map(({ label, actual, expected }) => `${label} is ${actual}, expected ${expected}`);
  return { name, isMatch: mismatches.length === 0, detail: mismatches.join('; ') };
}
