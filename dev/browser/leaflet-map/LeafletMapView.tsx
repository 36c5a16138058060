// SKELETON
export function LeafletMapView() {
  return null;
}
