// SKELETON
export function GpsPill() {
  return null;
}
