import type { SmoothedFix } from './fix-smoother';

/** Long enough to use the raw altitude. The smoothed one would overstate the rate while it catches up. */
const CLIMB_WINDOW_MS = 120_000;
const MIN_CLIMB_DURATION_S = 15;
const MIN_GRADIENT_DISTANCE_M = 15;

export interface LiveMotion {
  speedMps: number | null;
  /** Rise over run in the last 2 minutes: 0.1 is a 10% climb. */
  gradient: number | null;
  verticalSpeedMps: number | null;
}

export const UNKNOWN_MOTION: LiveMotion = { speedMps: null, gradient: null, verticalSpeedMps: null };

/** Derives the current values for display from the kept fixes of one segment. */
export function createLiveMotionTracker(): (fix: SmoothedFix) => LiveMotion {
  const recentFixes: { timeMs: number; ele: number; distanceM: number }[] = [];
  let hasReportedSpeed = false;
  let previousTimeMs: number | null = null;
  let distanceM = 0;

  return function updateMotion({ raw, speedMps: estimatedSpeedMps }) {
    const { timeMs, ele } = raw;
    // The receiver's speed reacts sooner than the estimate, unless it is stuck at 0.
    hasReportedSpeed ||= Boolean(raw.speedMps);
    const speedMps =
      hasReportedSpeed && estimatedSpeedMps > 0 ? (raw.speedMps ?? estimatedSpeedMps) : estimatedSpeedMps;
    distanceM += (speedMps * (timeMs - (previousTimeMs ?? timeMs))) / 1000;
    previousTimeMs = timeMs;
    if (ele === null) return { ...UNKNOWN_MOTION, speedMps };

    const end = { timeMs, ele, distanceM };
    recentFixes.push(end);
    while ((recentFixes[1]?.timeMs ?? Infinity) <= timeMs - CLIMB_WINDOW_MS) recentFixes.shift();
    const [start = end] = recentFixes;
    const runM = distanceM - start.distanceM;
    const riseM = runM > 0 ? ele - start.ele : 0;
    const durationS = (timeMs - start.timeMs) / 1000;
    return {
      speedMps,
      gradient: runM >= MIN_GRADIENT_DISTANCE_M ? riseM / runM : null,
      verticalSpeedMps: durationS >= MIN_CLIMB_DURATION_S ? riseM / durationS : null,
    };
  };
}
