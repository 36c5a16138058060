// SKELETON
import type { MapOverlay } from '../../services/map-view';

const EMPTY_OVERLAY: MapOverlay = {};

/** `fraction` is null while loading. `overlay` marks the parts without stored tiles; draw it above the route. */
export function useRouteCoverage(routeId: string | null): { fraction: number | null; overlay: MapOverlay } {
  return { fraction: null, overlay: EMPTY_OVERLAY };
}
