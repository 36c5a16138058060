// SKELETON
export function RecordingBanners() {
  return null;
}
