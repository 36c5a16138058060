// SKELETON
export function BacktrackButton() {
  return null;
}
