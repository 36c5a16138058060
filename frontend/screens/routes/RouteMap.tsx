import { getCameraTile, type CameraTile } from '@tarnway/core/map/select-markers';
import type { Coordinate } from '@tarnway/core/geo/types';
import type { WaypointFields } from '@tarnway/core/route/types';
import { useMemo, useState } from 'react';
import { AppMap, type AppMapProps } from '../../components/map/AppMap';
import { createDirectionArrows, createLineOverlay } from '../../components/map/lines';
import type { MapViewport } from '../../services/map-view';
import { mapColors } from '../../styles/theme';
import { useWaypointMarkers } from '../waypoints/useWaypointOverlay';

interface RouteMapProps extends AppMapProps {
  /** Simplified lines. */
  segments: readonly Coordinate[][];
  waypoints: readonly (WaypointFields & { id: string })[] | undefined;
}

/** A map with a route and its waypoints. `overlays` are drawn on top. */
export function RouteMap({ segments, waypoints, overlays = [], onViewportChange, ...mapProps }: RouteMapProps) {
  const { isInteractive = true } = mapProps;
  const [cameraTile, setCameraTile] = useState<CameraTile | null>(null);
  const waypointOverlay = useWaypointMarkers(waypoints, cameraTile, isInteractive ? 'interactive' : 'static');
  const routeOverlays = useMemo(
    () => [
      { markers: createDirectionArrows('route', segments, mapColors.route, isInteractive ? 10 : 3) },
      createLineOverlay('route', segments, { color: mapColors.route }),
    ],
    [segments, isInteractive],
  );

  function handleViewportChange(viewport: MapViewport): void {
    setCameraTile(getCameraTile(viewport));
    onViewportChange?.(viewport);
  }

  return (
    <AppMap
      {...mapProps}
      overlays={[...routeOverlays, waypointOverlay, ...overlays]}
      onViewportChange={handleViewportChange}
    />
  );
}
