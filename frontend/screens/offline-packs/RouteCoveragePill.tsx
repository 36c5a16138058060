// SKELETON
export function RouteCoveragePill({ routeId }: { routeId: string }) {
  return null;
}
