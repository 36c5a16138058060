// SKELETON
export function GuidanceKeepAwake() {
  return null;
}
