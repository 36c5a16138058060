// SKELETON
export function DownloadKeepAwake() {
  return null;
}
