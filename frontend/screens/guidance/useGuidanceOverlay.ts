// SKELETON
import type { MapOverlay } from '../../services/map-view';

const OVERLAY = {};

export function useGuidanceOverlay(): MapOverlay {
  return OVERLAY;
}
