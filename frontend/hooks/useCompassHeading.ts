/**
 * The direction in which the phone points, in whole degrees from true north, or null without a compass.
 * The sensors run only while the screen is focused and `isEnabled` is true.
 */
// SKELETON
export function useCompassHeading(isEnabled = true): number | null {
  return null;
}
