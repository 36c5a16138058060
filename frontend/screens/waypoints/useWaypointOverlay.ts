// SKELETON
import type { MapOverlay } from '../../services/map-view';

const OVERLAY = {};

export function useWaypointOverlay(): MapOverlay {
  return OVERLAY;
}
