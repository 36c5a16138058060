import { toCoordinate } from '@tarnway/core/geo/coordinate';
import { computeMetersPerPoint } from '@tarnway/core/map/camera';
import { listDirectionArrows } from '@tarnway/core/route/direction-arrows';
import type { GuidanceTarget } from '@tarnway/core/route/route-follower';
import { isDrawnInFull } from '@tarnway/core/route/route-pieces';
import { getRoutePosition, type RoutePosition, type SegmentIndex } from '@tarnway/core/route/segment-index';
import { useMemo } from 'react';
import { createArrowMarker, createDotMarker, createIconMarker } from '../../components/map/markers';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { MapLine, MapMarker, MapOverlay } from '../../services/map-view';
import { mapColors } from '../../styles/theme';
import { createRouteLineBuilder } from './route-lines';
import { useGuidanceState } from './useGuidanceState';

/** A long route is redrawn in full detail around the camera each time it enters another cell of about 500 m. */
const FOCUS_GRID_DEG = 0.005;
/** In points. */
const MIN_ARROW_SPACING = 60;

function useRouteLines(index: SegmentIndex | null, position: RoutePosition | null): MapLine[] {
  const focus = useStoreValue(useRuntime().mapViewport.store, ({ camera: { center } }) => {
    const snapToGrid = (valueDeg: number) => Math.round(valueDeg / FOCUS_GRID_DEG) * FOCUS_GRID_DEG;
    return index && !isDrawnInFull(index) ? { lat: snapToGrid(center.lat), lon: snapToGrid(center.lon) } : null;
  });
  const buildRouteLines = useMemo(
    () => index && createRouteLineBuilder(index, focus ?? getRoutePosition(index, 0)),
    [index, focus],
  );
  return useMemo(() => (buildRouteLines && position ? buildRouteLines(position) : []), [buildRouteLines, position]);
}

/** The direction arrows ahead of the user, and the flag at the end. */
function useRouteMarkers(index: SegmentIndex | null, distanceAlongM: number): MapMarker[] {
  // A power of two, so that the arrows stay in place while the camera moves.
  const spacingM = useStoreValue(useRuntime().mapViewport.store, ({ camera }) =>
    index ? 2 ** Math.ceil(Math.log2(MIN_ARROW_SPACING * computeMetersPerPoint(camera))) : 1,
  );
  const startM = (Math.floor(distanceAlongM / spacingM) + 1) * spacingM;
  return useMemo(() => {
    if (!index) return [];
    const arrows = listDirectionArrows(index, startM, spacingM).map((arrow) =>
      createArrowMarker({ ...arrow, id: `route:arrow:${arrow.position.distanceAlongM}`, color: mapColors.route }),
    );
    const position = getRoutePosition(index, index.lengthM);
    return [...arrows, createIconMarker({ id: 'route:end', position, icon: 'golf', color: mapColors.route })];
  }, [index, startM, spacingM]);
}

/** Only the way back gets a line: across a gap, or on the way to the route, a straight line is no path. */
function createTargetLines({ reason, origin, position }: GuidanceTarget): MapLine[] {
  if (reason !== 'rejoin') return [];
  const coordinates = [toCoordinate(origin), toCoordinate(position)];
  return [{ id: 'route:rejoin', coordinates, color: mapColors.danger, width: 3, style: 'dashed' }];
}

export function useGuidanceOverlay(): MapOverlay {
  const { index, position, target } = useGuidanceState((state) => ({
    index: state.route?.index ?? null,
    position: state.position,
    target: state.target,
  }));
  const lines = useRouteLines(index, position);
  const markers = useRouteMarkers(index, position?.distanceAlongM ?? 0);
  return useMemo(() => {
    if (!target) return { lines, markers };
    const targetMarker = createDotMarker({ id: 'route:target', position: target.position, color: mapColors.route });
    return { lines: lines.concat(createTargetLines(target)), markers: [...markers, targetMarker] };
  }, [lines, markers, target]);
}
