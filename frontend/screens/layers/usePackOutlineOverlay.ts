// SKELETON
import type { MapOverlay } from '../../services/map-view';

const OVERLAY = {};

export function usePackOutlineOverlay(): MapOverlay {
  return OVERLAY;
}
