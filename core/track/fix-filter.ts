import { computeDistanceM } from '../geo/sphere';
import { isAccurateFix } from './fix-accuracy';
import { createFixSmoother, type FixSmoother, type SmoothedFix } from './fix-smoother';
import type { Fix } from './types';

/** A fix that implies this much more than the current speed is a jump. */
const MAX_SPEED_GAIN_MPS = 30;
/** Rejected fixes agree with each other up to the speed of an airliner. */
const MAX_RELOCATION_SPEED_MPS = 300;
const RELOCATION_FIX_COUNT = 5;
/** A fix that is this many times nearer to the rejected fixes than to the track belongs to them. */
const CANDIDATE_PROXIMITY_RATIO = 3;

interface FilteredFix extends SmoothedFix {
  /** True if the earlier fixes were proven wrong, so that no line may connect them to this one. */
  isRelocated: boolean;
}

function isReachable(start: Fix, end: Fix, speedMps: number): boolean {
  const rangeM = (speedMps * (end.timeMs - start.timeMs)) / 1000 + start.accuracyM + end.accuracyM;
  return computeDistanceM(start, end) <= rangeM;
}

/** Drops inaccurate fixes and impossible jumps, and smooths the rest. Use a new filter after each pause. */
export function createFixFilter() {
  let smoother: FixSmoother | null = null;
  /** The consecutive rejected fixes that agree with each other. */
  let candidate: { smoother: FixSmoother; fixCount: number } | null = null;
  let lastTimeMs = -Infinity;

  function isJump({ raw, speedMps }: SmoothedFix, fix: Fix): boolean {
    const candidateDistanceM = candidate ? computeDistanceM(candidate.smoother.getOutput().raw, fix) : Infinity;
    if (CANDIDATE_PROXIMITY_RATIO * candidateDistanceM < computeDistanceM(raw, fix)) return true;
    return !isReachable(raw, fix, 2 * Math.max(speedMps, raw.speedMps ?? 0) + MAX_SPEED_GAIN_MPS);
  }

  function addJump(fix: Fix): FilteredFix | null {
    if (candidate && isReachable(candidate.smoother.getOutput().raw, fix, MAX_RELOCATION_SPEED_MPS)) {
      candidate.smoother.addFix(fix);
      candidate.fixCount++;
    } else {
      candidate = { smoother: createFixSmoother(fix), fixCount: 1 };
    }
    if (candidate.fixCount < RELOCATION_FIX_COUNT) return null;
    smoother = candidate.smoother;
    candidate = null;
    return { ...smoother.getOutput(), isRelocated: true };
  }

  /** Returns null if `fix` is dropped. */
  function filterFix(fix: Fix): FilteredFix | null {
    if (!isAccurateFix(fix) || fix.timeMs <= lastTimeMs) return null;
    lastTimeMs = fix.timeMs;
    if (smoother) {
      if (isJump(smoother.getOutput(), fix)) return addJump(fix);
      smoother.addFix(fix);
    }
    smoother ??= createFixSmoother(fix);
    candidate = null;
    return { ...smoother.getOutput(), isRelocated: false };
  }

  /** The point that ends a segment where the user is. It has the time of the last kept fix. */
  function getClosingFix(): SmoothedFix | null {
    return smoother?.getClosingOutput() ?? null;
  }

  return { filterFix, getClosingFix };
}
