import type { BoundingBox } from '@tarnway/core/geo/types';
import { unprojectFromScreen, type MapCamera, type MapSize, type ScreenPoint } from '@tarnway/core/map/camera';
import { clampNumber } from '@tarnway/core/math/number';

/** In points, from the top left corner of the map. */
export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Keeps the touch targets of the corners apart. */
export const MIN_SELECTION_SIZE = 56;

export const CORNERS = [
  { name: 'topLeft', xEdge: 'left', yEdge: 'top' },
  { name: 'topRight', xEdge: 'right', yEdge: 'top' },
  { name: 'bottomLeft', xEdge: 'left', yEdge: 'bottom' },
  { name: 'bottomRight', xEdge: 'right', yEdge: 'bottom' },
] as const;

export type Corner = (typeof CORNERS)[number];

export function moveSelection(start: Rectangle, translation: ScreenPoint, limits: Rectangle): Rectangle {
  const x = clampNumber(translation.x, limits.left - start.left, limits.right - start.right);
  const y = clampNumber(translation.y, limits.top - start.top, limits.bottom - start.bottom);
  return { left: start.left + x, top: start.top + y, right: start.right + x, bottom: start.bottom + y };
}

export function moveCorner(
  start: Rectangle,
  { xEdge, yEdge }: Corner,
  { x, y }: ScreenPoint,
  limits: Rectangle,
): Rectangle {
  const movedEdges: Rectangle = {
    left: clampNumber(start.left + x, limits.left, start.right - MIN_SELECTION_SIZE),
    top: clampNumber(start.top + y, limits.top, start.bottom - MIN_SELECTION_SIZE),
    right: clampNumber(start.right + x, start.left + MIN_SELECTION_SIZE, limits.right),
    bottom: clampNumber(start.bottom + y, start.top + MIN_SELECTION_SIZE, limits.bottom),
  };
  return { ...start, [xEdge]: movedEdges[xEdge], [yEdge]: movedEdges[yEdge] };
}

export function computeSelectionBounds(selection: Rectangle, camera: MapCamera, size: MapSize): BoundingBox {
  const northWest = unprojectFromScreen({ x: selection.left, y: selection.top }, camera, size);
  const southEast = unprojectFromScreen({ x: selection.right, y: selection.bottom }, camera, size);
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}
