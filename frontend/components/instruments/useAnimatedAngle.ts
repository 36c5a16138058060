import { unwrapAngleDeg } from '@tarnway/core/geo/angle';
import { useEffect } from 'react';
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
  const angleDeg = useSharedValue(selectAngleDeg(store.getState()) ?? 0);

  useEffect(() => {
    function animateAngle(state: OrientationState) {
      const targetDeg = selectAngleDeg(state);
      if (targetDeg !== null) angleDeg.set(withTiming(unwrapAngleDeg(targetDeg, angleDeg.get()), TIMING));
    }

    animateAngle(store.getState());
    return store.subscribe(animateAngle);
  }, [store, selectAngleDeg, angleDeg]);

  return angleDeg;
}
