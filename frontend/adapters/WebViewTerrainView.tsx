// SKELETON
export function WebViewTerrainView() {
  return null;
}
