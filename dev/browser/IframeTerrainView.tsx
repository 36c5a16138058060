// SKELETON
export function IframeTerrainView() {
  return null;
}
