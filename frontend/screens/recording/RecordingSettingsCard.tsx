// SKELETON
export function RecordingSettingsCard() {
  return null;
}
