import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../contexts/RuntimeContext';
import { useStoreValue } from './useStoreValue';

export function useRouteList() {
  const { routes, waypoints } = useRuntime();
  // The list counts waypoints. Their revision also grows with each change to a route.
  const revision = useStoreValue(waypoints.store, (state) => state.revision);
  return useQuery({ queryKey: ['routeList', revision], queryFn: routes.listRoutes, placeholderData: keepPreviousData });
}

/** `data` is null for a route that does not exist. */
export function useRouteOverview(routeId: string) {
  const { routes } = useRuntime();
  const revision = useStoreValue(routes.store, (state) => state.revision);
  return useQuery({
    queryKey: ['routeOverview', routeId, revision],
    queryFn: () => routes.readRouteOverview(routeId),
    placeholderData: keepPreviousData,
  });
}
