import { expect, it } from 'vitest';
import { createFix, toPosition } from '../../dev/testing/route-fixtures';
import { createCourseTracker } from './course-tracker';

const EASTWARD_FIX = createFix(toPosition([0, 0]), 0, { speedMps: 1.4, courseDeg: 90 });

function generateSlowFixes(length: number) {
  return Array.from({ length }, (_, index) =>
    createFix(toPosition([index % 3, index % 2]), (index + 1) * 1000, {
      speedMps: 0.2,
      courseDeg: (index * 137) % 360,
    }),
  );
}

it('keeps the heading at 0.2 m/s with a random course', () => {
  const courses = [EASTWARD_FIX, ...generateSlowFixes(60)].map(createCourseTracker());
  expect(new Set(courses.map(({ headingDeg }) => headingDeg))).toEqual(new Set([90]));
});

it('reports rest after the user has stopped', () => {
  expect([EASTWARD_FIX, ...generateSlowFixes(30)].map(createCourseTracker()).at(-1)?.isMoving).toBe(false);
});

it('derives the heading from positions if the receiver reports no course', () => {
  const fixes = Array.from({ length: 20 }, (_, timeS) => createFix(toPosition([-1.4 * timeS, 0]), timeS * 1000));
  expect(fixes.map(createCourseTracker()).at(-1)).toEqual({ headingDeg: expect.closeTo(270), isMoving: true });
});
