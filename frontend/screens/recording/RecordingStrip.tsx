// SKELETON
export function RecordingStrip() {
  return null;
}
