import { useFocusEffect } from '@react-navigation/native';
import { normalizeSignedDeg } from '@tarnway/core/geo/angle';
import { useCallback, useState } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { selectHeadingDeg, type OrientationState } from '../features/orientation/orientation-state';

const MIN_HEADING_CHANGE_DEG = 2;

/**
 * The direction in which the phone points, in whole degrees from true north, or null without a compass.
 * The sensors run only while the screen is focused and `isEnabled` is true.
 */
export function useCompassHeading(isEnabled = true): number | null {
  const { orientation } = useRuntime();
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      let publishedDeg: number | null = null;

      function publishHeading(state: OrientationState) {
        const nextDeg = selectHeadingDeg(state, 'true');
        if (nextDeg === null) return;
        if (publishedDeg !== null && Math.abs(normalizeSignedDeg(nextDeg - publishedDeg)) < MIN_HEADING_CHANGE_DEG)
          return;
        publishedDeg = nextDeg;
        setHeadingDeg(Math.round(nextDeg) % 360);
      }

      const releaseSensors = orientation.acquireSensors();
      const unsubscribe = orientation.store.subscribe(publishHeading);
      publishHeading(orientation.store.getState());
      return () => {
        unsubscribe();
        releaseSensors();
      };
    }, [orientation, isEnabled]),
  );

  return isEnabled ? headingDeg : null;
}
