// SKELETON
export function AlertSettingsCard() {
  return null;
}
