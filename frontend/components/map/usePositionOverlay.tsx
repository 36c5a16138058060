import { toCoordinate } from '@tarnway/core/geo/coordinate';
import { computeDestination } from '@tarnway/core/geo/sphere';
import type { Fix } from '@tarnway/core/track/types';
import { useMemo } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { selectCurrentFix } from '../../features/location/location-state';
import { useCompassHeading } from '../../hooks/useCompassHeading';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { MapMarker, MapPolygon } from '../../services/map-view';
import { useTranslation } from 'react-i18next';
import { mapChromeColors } from '../../styles/map-chrome-colors';
import { mapColors } from '../../styles/theme';
import { POSITION_DOT_SIZE, POSITION_SYMBOL_SIZE, PositionDot, PositionSymbol } from './PositionSymbol';

const CIRCLE_VERTEX_COUNT = 36;

function createAccuracyPolygon(fix: Fix): MapPolygon {
  const coordinates = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) =>
    toCoordinate(computeDestination(fix, (360 * index) / CIRCLE_VERTEX_COUNT, fix.accuracyM)),
  );
  return {
    id: 'accuracy',
    coordinates,
    fillColor: mapChromeColors.accuracyFill,
    strokeColor: mapChromeColors.accuracyStroke,
  };
}

/** The user's position. Its heading is the direction of travel while moving, and the compass heading at rest. */
export function usePositionOverlay(): { polygons: MapPolygon[]; markers: MapMarker[] } {
  const { t } = useTranslation();
  const fix = useCurrentFix();
  const { isCurrent, isMoving, courseDeg } = useStoreValue(useRuntime().location.store, (state) => ({
    isCurrent: selectCurrentFix(state) !== null,
    isMoving: state.isMoving,
    courseDeg: state.headingDeg,
  }));
  const compassHeadingDeg = useCompassHeading(isCurrent && !isMoving);
  const polygons = useMemo(() => (fix && isCurrent ? [createAccuracyPolygon(fix)] : []), [fix, isCurrent]);
  if (!fix) return { polygons, markers: [] };

  const headingDeg = isMoving ? courseDeg : (compassHeadingDeg ?? courseDeg);
  const hasCone = isCurrent && headingDeg !== null;
  const color = isCurrent ? mapColors.position : mapColors.stale;
  const symbolMarker: MapMarker = {
    id: `position:${color}:${hasCone}`,
    position: fix,
    size: POSITION_SYMBOL_SIZE,
    rotationDeg: headingDeg ?? 0,
    label: t(isCurrent ? 'map.position' : 'map.stalePosition'),
    content: <PositionSymbol color={color} hasCone={hasCone} />,
  };
  // Only the dot is on top, because the large symbol would take the taps on nearby waypoints.
  const dotMarker: MapMarker = {
    id: `position-dot:${color}`,
    position: fix,
    size: POSITION_DOT_SIZE,
    isOnTop: true,
    content: <PositionDot color={color} />,
  };
  return { polygons, markers: [symbolMarker, dotMarker] };
}
