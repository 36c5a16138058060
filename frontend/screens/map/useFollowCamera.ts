import { useEffect, useRef, type RefObject } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useSetting } from '../../hooks/useSetting';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { MapViewHandle } from '../../services/map-view';

/** When follow mode starts, a map that is farther out zooms in to this. */
const FOLLOW_ZOOMS = { default: 14, guidance: 15 };

/** Keeps the map centered on the user while follow mode is on, and in course-up mode turns it with the course. */
export function useFollowCamera(mapRef: RefObject<MapViewHandle | null>, isMapReady: boolean): void {
  const { guidance, location, mapViewport } = useRuntime();
  const [orientation] = useSetting('mapOrientation');
  const isFollowing = useStoreValue(mapViewport.store, (state) => state.isFollowing);
  const fix = useCurrentFix();
  const courseDeg = useStoreValue(location.store, (state) => state.headingDeg);
  const hasCenteredRef = useRef(false);

  useEffect(() => {
    if (orientation !== 'northUp' || mapViewport.store.getState().headingDeg === 0) return;
    mapRef.current?.moveCamera({ headingDeg: 0 });
    mapViewport.setHeading(0);
  }, [mapRef, mapViewport, orientation]);

  useEffect(() => {
    if (!isFollowing || !fix || !isMapReady) {
      hasCenteredRef.current = false;
      return;
    }
    const zoom = FOLLOW_ZOOMS[guidance.store.getState().status === 'idle' ? 'default' : 'guidance'];
    const needsZoom = !hasCenteredRef.current && Math.round(mapViewport.store.getState().camera.zoom) < zoom;
    hasCenteredRef.current = true;
    const headingDeg = orientation === 'courseUp' && !needsZoom ? (courseDeg ?? 0) : 0;
    const center = { lat: fix.lat, lon: fix.lon };
    mapRef.current?.moveCamera(needsZoom ? { center, zoom } : { center, headingDeg });
    mapViewport.setHeading(headingDeg);
  }, [mapRef, guidance, mapViewport, isMapReady, isFollowing, fix, courseDeg, orientation]);
}
