import { useRef, useState, type ReactNode } from 'react';
import { AppMap } from '../../components/map/AppMap';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { MapViewHandle, MapViewport } from '../../services/map-view';
import { useGuidanceOverlay } from '../guidance/useGuidanceOverlay';
import { usePackOutlineOverlay } from '../layers/usePackOutlineOverlay';
import { useRecordingOverlays } from '../recording/useRecordingOverlays';
import { useWaypointOverlay } from '../waypoints/useWaypointOverlay';
import { useFollowCamera } from './useFollowCamera';
import { useRouteOverview } from './useRouteOverview';

/** The part of the home screen that renders with each fix. Its `children` do not. */
export function HomeMap({ topInset, children }: { topInset: number; children: ReactNode }) {
  const { mapViewport } = useRuntime();
  const navigation = useAppNavigation();
  const mapRef = useRef<MapViewHandle>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const framedBounds = useStoreValue(mapViewport.store, (state) => state.framedBounds);
  const guidanceOverlay = useGuidanceOverlay();
  const overlays = [usePackOutlineOverlay(), useWaypointOverlay(), guidanceOverlay, ...useRecordingOverlays()];
  useFollowCamera(mapRef, isMapReady);
  useRouteOverview(guidanceOverlay);

  function handleViewportChange(viewport: MapViewport): void {
    mapViewport.setCamera(viewport);
    setIsMapReady(true);
  }

  return (
    <AppMap
      ref={mapRef}
      isFullScreen
      topInset={topInset}
      hasPosition
      hasScaleBar
      fitBounds={framedBounds ?? undefined}
      overlays={overlays}
      onViewportChange={handleViewportChange}
      onUserPan={() => mapViewport.setFollowing(false)}
      onLongPress={(position) => navigation.navigate('WaypointEdit', { position })}
    >
      {children}
    </AppMap>
  );
}
