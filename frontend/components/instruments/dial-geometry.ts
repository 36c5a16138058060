/** Instruments are drawn in a square of this many units, with the origin at its center. */
export const DIAL_UNIT_COUNT = 350;
export const DIAL_VIEW_BOX = '-175 -175 350 350';
export const BEZEL_RADIUS = 160;
export const BEZEL_WIDTH = 12;

/** The angles from `startDeg` to `endDeg`, both included. */
export function createAngleRange(startDeg: number, endDeg: number, stepDeg: number): number[] {
  return Array.from({ length: (endDeg - startDeg) / stepDeg + 1 }, (_, index) => startDeg + index * stepDeg);
}
