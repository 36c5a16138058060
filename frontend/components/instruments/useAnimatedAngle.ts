import { unwrapAngleDeg } from '@tarnway/core/geo/angle';
import { useEffect, useRef } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { OrientationState } from '../../features/orientation/orientation-state';

/** Bridges the longest gap between two samples, which is 200 ms on Android. */
const TIMING = { duration: 200, easing: Easing.linear };

/**
 * Follows an angle of the orientation store on the UI thread, without rendering. The value is not limited to one turn,
 * so that it takes the short way from 359° to 0°. `selectAngleDeg` must have a stable identity.
 */
export function useAnimatedAngle(selectAngleDeg: (state: OrientationState) => number | null): SharedValue<number> {
  const { store } = useRuntime().orientation;
  const initialDeg = selectAngleDeg(store.getState()) ?? 0;
  const angleDeg = useSharedValue(initialDeg);
  // Reading a shared value would block on the UI thread.
  const targetDegRef = useRef(initialDeg);

  useEffect(() => {
    function animateAngle(state: OrientationState) {
      const sampleDeg = selectAngleDeg(state);
      if (sampleDeg === null) return;
      targetDegRef.current = unwrapAngleDeg(sampleDeg, targetDegRef.current);
      angleDeg.set(withTiming(targetDegRef.current, TIMING));
    }

    animateAngle(store.getState());
    return store.subscribe(animateAngle);
  }, [store, selectAngleDeg, angleDeg]);

  return angleDeg;
}
