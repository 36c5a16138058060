import type { MapCamera } from '@tarnway/core/map/camera';
import { createBoxArea } from '@tarnway/core/tiles/pack-plan';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { computeSelectionBounds, type Rectangle } from './selection';

/** About 8 km across the initial rectangle in the Alps: a day's hike. */
const MAX_INITIAL_ZOOM = 12;

/** Points that keep the corners clear of the top bar, the attribution and the system's edge gestures. */
const LIMIT_MARGINS = { top: 84, side: 24, bottom: 48 };

/** Leaves a strip of map on each side for panning, and for the zoom buttons. */
const INITIAL_SIDE_MARGIN = 72;

export type AreaSelection = ReturnType<typeof useAreaSelection>;

/** The rectangle is fixed to the screen, so moving either it or the map changes the area. */
export function useAreaSelection() {
  const { mapViewport } = useRuntime();
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const [camera, setCamera] = useState<MapCamera>(() => {
    const { center, zoom } = mapViewport.store.getState().camera;
    return { center, zoom: Math.min(zoom, MAX_INITIAL_ZOOM) };
  });
  const [draggedSelection, setSelection] = useState<Rectangle | null>(null);
  const limits: Rectangle = {
    left: LIMIT_MARGINS.side,
    top: insets.top + LIMIT_MARGINS.top,
    right: size.width - LIMIT_MARGINS.side,
    bottom: size.height - LIMIT_MARGINS.bottom,
  };
  const isMeasured = size.width > 0;
  const selection = draggedSelection ?? {
    ...limits,
    left: INITIAL_SIDE_MARGIN,
    right: size.width - INITIAL_SIDE_MARGIN,
  };
  const { lat, lon } = camera.center;
  const area = createBoxArea(isMeasured ? computeSelectionBounds(selection, camera, size) : [lon, lat, lon, lat]);
  return { area, camera, selection, limits, isMeasured, setCamera, setSelection, handleLayout };
}
