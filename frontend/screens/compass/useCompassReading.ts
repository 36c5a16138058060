import { normalizeBearingDeg } from '@tarnway/core/geo/angle';
import { useCallback } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { selectHeadingDeg, type OrientationState } from '../../features/orientation/orientation-state';
import { useSetting } from '../../hooks/useSetting';
import { useStoreValue } from '../../hooks/useStoreValue';

export function useDeclinationDeg(): number | null {
  return useStoreValue(useRuntime().orientation.store, (state) => state.geomagneticField?.declinationDeg ?? null);
}

/** Converts `trueBearingDeg` to the north reference that the user has chosen. */
export function useDialBearingDeg(trueBearingDeg: number | null): number | null {
  const [northReference] = useSetting('northReference');
  const declinationDeg = useDeclinationDeg() ?? 0;
  if (trueBearingDeg === null || northReference === 'true') return trueBearingDeg;
  return normalizeBearingDeg(trueBearingDeg - declinationDeg);
}

/** Returns the selector of the dial's heading. A phone without a magnetometer shows its GPS course. */
export function useHeadingSelector(): (state: OrientationState) => number | null {
  const { location, orientation } = useRuntime();
  const [northReference] = useSetting('northReference');
  const hasCompass = useStoreValue(orientation.store, (state) => state.hasCompass);
  const courseDeg = useDialBearingDeg(useStoreValue(location.store, (state) => (hasCompass ? null : state.headingDeg)));
  return useCallback((state) => selectHeadingDeg(state, northReference) ?? courseDeg, [northReference, courseDeg]);
}

/** Renders its caller for each whole degree, so only a small component should use it. */
export function useRoundedHeadingDeg(): number | null {
  const selectDialHeadingDeg = useHeadingSelector();
  return useStoreValue(useRuntime().orientation.store, (state) => {
    const headingDeg = selectDialHeadingDeg(state);
    return headingDeg === null ? null : Math.round(headingDeg);
  });
}
