// SKELETON
export function GuidanceBanners() {
  return null;
}
