import { computeBearingDeg, computeDistanceM } from '../geo/sphere';
import { isAccurateFix } from './fix-accuracy';
import type { Fix } from './types';

/** Below this speed, a receiver's course is noise. */
const MIN_COURSE_SPEED_MPS = 0.7;
const MIN_BASELINE_M = 10;

export interface Course {
  /** The last reliable direction of travel, clockwise from true north. It does not change at rest. */
  headingDeg: number | null;
  isMoving: boolean;
}

export const UNKNOWN_COURSE: Course = { headingDeg: null, isMoving: false };

/** Uses the receiver's course when it is reliable, and otherwise the bearing over a baseline of 10 m or more. */
export function createCourseTracker(): (fix: Fix) => Course {
  let course = UNKNOWN_COURSE;
  let baselineStart: Fix | null = null;

  return function updateCourse(fix) {
    if (!isAccurateFix(fix)) return course;
    baselineStart ??= fix;
    const baselineM = computeDistanceM(baselineStart, fix);
    const requiredBaselineM = Math.max(MIN_BASELINE_M, 3 * fix.accuracyM);
    const minimumTravelM = (MIN_COURSE_SPEED_MPS * (fix.timeMs - baselineStart.timeMs)) / 1000;

    if (fix.courseDeg !== null && (fix.speedMps ?? 0) >= MIN_COURSE_SPEED_MPS) {
      course = { headingDeg: fix.courseDeg, isMoving: true };
      baselineStart = fix;
    } else if (baselineM >= requiredBaselineM) {
      course = { headingDeg: computeBearingDeg(baselineStart, fix), isMoving: baselineM >= minimumTravelM };
      baselineStart = fix;
    } else if (course.isMoving && minimumTravelM > requiredBaselineM) {
      course = { ...course, isMoving: false };
    }
    return course;
  };
}
