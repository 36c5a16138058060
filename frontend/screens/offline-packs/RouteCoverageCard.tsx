// SKELETON
export function RouteCoverageCard({ routeId }: { routeId: string }) {
  return null;
}
