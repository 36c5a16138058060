// SKELETON
export function LiveShareBadge() {
  return null;
}
