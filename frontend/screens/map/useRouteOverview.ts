import { computeBoundingBox } from '@tarnway/core/geo/bounding-box';
import { computeDistanceM } from '@tarnway/core/geo/sphere';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { MapOverlay } from '../../services/map-view';

const OVERVIEW_DISTANCE_M = 30;

/** Frames the route when guidance starts. Follow mode resumes once the user sets off, unless they have panned. */
export function useRouteOverview({ lines = [] }: MapOverlay): void {
  const { guidance, location, mapViewport } = useRuntime();
  const guidanceKey = useStoreValue(guidance.store, (state) =>
    state.status === 'idle' ? null : (state.routeId ?? 'backtrack'),
  );
  const isLoading = guidanceKey !== null && lines.length === 0;
  // Guidance that is restored at start-up is under way, so it is not framed.
  const lastKeyRef = useRef(guidanceKey);

  const showOverview = useEffectEvent(() => {
    const bounds = computeBoundingBox(lines.flatMap((line) => line.coordinates));
    let origin = location.store.getState().fix;
    mapViewport.showBounds(bounds);
    return location.store.subscribe(({ fix }) => {
      origin ??= fix;
      if (!fix || !origin || mapViewport.store.getState().framedBounds !== bounds) return;
      if (computeDistanceM(origin, fix) > OVERVIEW_DISTANCE_M) mapViewport.setFollowing(true);
    });
  });

  useEffect(() => {
    if (isLoading) return undefined;
    const isNewRoute = guidanceKey !== null && guidanceKey !== lastKeyRef.current;
    lastKeyRef.current = guidanceKey;
    return isNewRoute ? showOverview() : undefined;
  }, [guidanceKey, isLoading]);
}
