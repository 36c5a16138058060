// SKELETON
export function LocationPermissionHost() {
  return null;
}
