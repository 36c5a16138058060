// SKELETON
import type { MapOverlay } from '../../services/map-view';

const OVERLAY = {};

export function useRecordingOverlay(): MapOverlay {
  return OVERLAY;
}
