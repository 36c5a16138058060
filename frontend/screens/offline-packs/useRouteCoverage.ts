import { skipToken, useQuery } from '@tanstack/react-query';
import { simplifySegments } from '@tarnway/core/geo/simplify';
import { createSegmentLines } from '../../components/map/lines';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSetting } from '../../hooks/useSetting';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { MapOverlay } from '../../services/map-view';
import { packColors } from '../../styles/pack-colors';

const MAX_OVERLAY_COORDINATE_COUNT = 2000;
const UNCOVERED_LINE_STYLE = { color: packColors.uncoveredRoute, width: 3, style: 'dashed' } as const;

interface RouteCoverageState {
  /** The share of the route with stored, unlocked tiles. Null while it loads. */
  fraction: number | null;
  /** Marks the rest of a partly covered route. Draw it above the route. */
  overlay: MapOverlay;
}

const LOADING_STATE: RouteCoverageState = { fraction: null, overlay: {} };

export function useRouteCoverage(routeId: string | null): RouteCoverageState {
  const { offlinePacks } = useRuntime();
  const revision = useStoreValue(offlinePacks.store, (state) => state.revision);
  const [subscriptionActive] = useSetting('subscriptionActive');

  async function loadCoverage(id: string): Promise<RouteCoverageState> {
    const coverage = await offlinePacks.readRouteCoverage(id);
    const segments = simplifySegments(coverage?.uncoveredLines ?? [], MAX_OVERLAY_COORDINATE_COUNT);
    return {
      fraction: coverage?.fraction ?? 0,
      overlay: { lines: createSegmentLines('uncovered', segments, UNCOVERED_LINE_STYLE) },
    };
  }

  const { data } = useQuery({
    queryKey: ['routeCoverage', routeId, revision, subscriptionActive],
    queryFn: routeId === null ? skipToken : () => loadCoverage(routeId),
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === routeId ? previousData : undefined,
  });
  return data ?? LOADING_STATE;
}
