import { getCameraTile, selectMarkers, type CameraTile } from '@tarnway/core/map/select-markers';
import type { WaypointFields } from '@tarnway/core/route/types';
import { useMemo } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useWaypoints } from '../../hooks/useWaypoints';
import type { MapOverlay } from '../../services/map-view';
import { buildWaypointMarker } from './waypoint-markers';

/** In points. A static map cannot be zoomed, so its markers leave more of the line visible. */
const MIN_MARKER_SPACINGS = { interactive: 24, static: 40 };
/** Below this zoom the map shows days of walking, whose markers would bury the line. */
const MIN_DENSE_ZOOM = 11;
const SPARSE_MARKER_SPACING = 56;

/** Draws the waypoints around `cameraTile` that do not cover each other. An interactive marker opens its waypoint. */
export function useWaypointMarkers(
  waypoints: readonly (WaypointFields & { id: string })[] | undefined,
  cameraTile: CameraTile | null,
  mode: keyof typeof MIN_MARKER_SPACINGS,
): MapOverlay {
  const navigation = useAppNavigation();
  return useMemo(() => {
    if (!waypoints || !cameraTile) return {};
    const minSpacing = cameraTile.zoom < MIN_DENSE_ZOOM ? SPARSE_MARKER_SPACING : MIN_MARKER_SPACINGS[mode];
    const markers = selectMarkers(waypoints, cameraTile, minSpacing).map((waypoint) => {
      const openWaypoint = () => navigation.navigate('WaypointEdit', { waypointId: waypoint.id });
      return buildWaypointMarker(waypoint, mode === 'interactive' ? openWaypoint : undefined);
    });
    return { markers };
  }, [waypoints, cameraTile, mode, navigation]);
}

/** The waypoints of the home map. */
export function useWaypointOverlay(): MapOverlay {
  const cameraTile = useStoreValue(useRuntime().mapViewport.store, (state) => getCameraTile(state.camera));
  return useWaypointMarkers(useWaypoints().data, cameraTile, 'interactive');
}
