// SKELETON
export function UploadSitesRow() {
  return null;
}
