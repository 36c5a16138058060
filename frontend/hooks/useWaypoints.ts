import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../contexts/RuntimeContext';
import { useStoreValue } from './useStoreValue';

/** Loads the waypoints of one route, or without `routeId` all waypoints. */
export function useWaypoints(routeId?: string) {
  const { waypoints } = useRuntime();
  const revision = useStoreValue(waypoints.store, (state) => state.revision);
  return useQuery({
    queryKey: ['waypointList', routeId, revision],
    queryFn: () => (routeId ? waypoints.listRouteWaypoints(routeId) : waypoints.listWaypoints()),
    placeholderData: keepPreviousData,
  });
}
