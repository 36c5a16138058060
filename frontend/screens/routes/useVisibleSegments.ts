import { useQuery } from '@tanstack/react-query';
import type { Coordinate } from '@tarnway/core/geo/types';
import type { MapCamera } from '@tarnway/core/map/camera';
import { buildRoutePieces } from '@tarnway/core/route/route-pieces';
import { buildSegmentIndex } from '@tarnway/core/route/segment-index';
import type { RouteOverview } from '@tarnway/core/route/types';
import { useMemo } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';

/** From this zoom on, a simplified line visibly leaves the trail. */
const MIN_DETAIL_ZOOM = 13;

/** The outline of a route or, once the user zooms in on a long one, its exact line around the camera. */
export function useVisibleSegments({ id, outline }: RouteOverview, camera: MapCamera | null): Coordinate[][] {
  const { routes } = useRuntime();
  const focus = outline.isSimplified && camera && camera.zoom >= MIN_DETAIL_ZOOM ? camera.center : null;
  const { data: index } = useQuery({
    queryKey: ['routeSegmentIndex', id],
    enabled: focus !== null,
    async queryFn() {
      const route = await routes.readRoute(id);
      return route && buildSegmentIndex(route);
    },
  });
  return useMemo(
    () => (index && focus ? buildRoutePieces(index, focus).map((piece) => piece.coordinates) : outline.segments),
    [index, focus, outline],
  );
}
