// SKELETON
export function NativeMapView() {
  return null;
}
