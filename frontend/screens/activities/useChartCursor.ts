import { findTimelinePosition, type TimelinePosition } from '@tarnway/core/track/timeline';
import { useState } from 'react';
import type { ActivityDetail } from '../../features/activities/types';
import { getMaxX } from './chart-definitions';

/** The one scrubber position that the charts and the map of a screen share. */
export interface ChartCursor {
  /** Undefined until the user scrubs. */
  x: number | undefined;
  /** Also null for an activity without points. */
  position: TimelinePosition | null;
  setX(x: number): void;
}

export function useChartCursor(activity: ActivityDetail): ChartCursor {
  const [storedX, setX] = useState<number>();
  if (storedX === undefined) return { x: undefined, position: null, setX };
  // A trim can shorten the activity while its screen is open.
  const x = Math.min(storedX, getMaxX(activity));
  return { x, position: findTimelinePosition(activity.summary.timeline, activity.summary.axis, x), setX };
}
